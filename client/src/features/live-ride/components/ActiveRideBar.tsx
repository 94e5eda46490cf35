import { router } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";

import { ActivityBar } from "../../../components/ActivityBar";
import { useVoiceState } from "../../voice/hooks/useVoice";
import { useActiveRide } from "../hooks/useRide";

export function ActiveRideBar(): ReactNode {
  const ride = useActiveRide();
  const isMuted = useVoiceState((state) => state.isMuted);
  if (ride === null) return null;
  return (
    <ActivityBar
      icon={Navigation}
      tone="accent"
      title={isMuted ? "Live ride" : "Live ride · Mic on"}
      detail={ride.tour.title}
      onPress={() => router.navigate(`/tours/${ride.tour.id}/ride`)}
    />
  );
}
