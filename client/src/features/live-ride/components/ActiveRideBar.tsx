import { router } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";

import { ActivityBar } from "../../../components/ActivityBar";
import { useActiveRide } from "../hooks/useRide";

export function ActiveRideBar(): ReactNode {
  const ride = useActiveRide();
  if (ride === null) return null;
  return (
    <ActivityBar
      icon={Navigation}
      tone="accent"
      title="Live ride"
      detail={ride.tour.title}
      onPress={() => router.navigate(`/tours/${ride.tour.id}/ride`)}
    />
  );
}
