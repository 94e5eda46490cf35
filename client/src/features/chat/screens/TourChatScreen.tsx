import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { Badge } from "../../../components/Badge";
import { KeyboardAvoidingArea } from "../../../components/form/KeyboardAvoidingArea";
import { suppressToasts } from "../../../components/overlays/toasts";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { formatCount } from "../../../core/quantities";
import { useTourQuery } from "../../tours/queries";
import { Conversation } from "../components/Conversation";

export function TourChatScreen(): ReactNode {
  const { tourId } = useLocalSearchParams<{ tourId: string }>();
  const tour = useTourQuery(tourId).data;
  const isLive = tour?.status === "live";
  useFocusEffect(useCallback(() => suppressToasts(`chat/${tourId}`), [tourId]));

  return (
    <Screen>
      <ScreenHeader
        title={tour?.title ?? "Chat"}
        subtitle={tour?.access === "full" ? formatCount(tour.memberCount, "rider") : undefined}
        trailing={isLive && <Badge label="Live" />}
      />
      <KeyboardAvoidingArea>
        <Conversation
          tourId={tourId}
          isLive={isLive}
          onShowSignal={({ kind, coordinate: { lat, lon } }) =>
            router.navigate(`/tours/${tourId}/ride?signal=${kind}&lat=${lat}&lon=${lon}`)
          }
          onShowRider={(riderId) => router.navigate(`/riders/${riderId}`)}
        />
      </KeyboardAvoidingArea>
    </Screen>
  );
}
