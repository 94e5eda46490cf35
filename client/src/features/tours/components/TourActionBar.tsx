import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Motorbike from "lucide-react-native/icons/motorbike";
import Repeat from "lucide-react-native/icons/repeat";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourOrPreviewResponse } from "../../../api/generated";
import { Button, type ButtonProps } from "../../../components/Button";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { REDUCED_MAX_FONT_SCALE, Text } from "../../../components/Text";
import { useActionButtonProps } from "../../../hooks/useActionButtonProps";
import { useIsOnline } from "../../../services/useServices";
import { useRideControls } from "../../live-ride/hooks/useRide";
import { getActionHint, getOfflineDetail } from "../core/labels";
import type { PrimaryAction } from "../core/primaryAction";
import { usePrimaryAction } from "../hooks/usePrimaryAction";
import { useTourMutation } from "../queries";

export function TourActionBar({ tour }: { tour: TourOrPreviewResponse }): ReactNode {
  const isOnline = useIsOnline();
  const mutation = useTourMutation(tour.id);
  const getActionProps = useActionButtonProps(mutation);
  const { isRiding, joinRide } = useRideControls(tour.id);
  const action = usePrimaryAction(tour);
  const hint = getActionHint(tour, action, isRiding);

  function openRide(liveTour: TourOrPreviewResponse): void {
    if (liveTour.access === "full") joinRide(liveTour);
  }

  const buttons: Record<PrimaryAction, ButtonProps> = {
    join: { label: "Join tour", ...getActionProps("join") },
    requestToJoin: { label: "Request to join", ...getActionProps("join") },
    withdrawRequest: {
      label: "Withdraw request",
      variant: "secondary",
      ...getActionProps("leave"),
    },
    acceptInvitation: { label: "Accept", ...getActionProps("join") },
    startRide: {
      label: "Start Ride",
      icon: Motorbike,
      ...getActionProps("start"),
      onPress: () => mutation.mutate("start", { onSuccess: openRide }),
    },
    joinRide: {
      label: isRiding ? "Back to ride" : "Join ride",
      icon: Motorbike,
      onPress: () => openRide(tour),
    },
    openChat: {
      label: "Chat",
      icon: MessageCircle,
      onPress: () => router.navigate(`/tours/${tour.id}/chat`),
    },
    inviteFriends: {
      label: "Invite friends",
      icon: UserPlus,
      onPress: () => router.navigate(`/tours/${tour.id}/invite`),
    },
    rideAgain: {
      label: tour.status === "cancelled" ? "Plan it again" : "Ride again",
      icon: Repeat,
      isDisabled: !isOnline,
      onPress: () => router.navigate(`/tours/new?copyTourId=${tour.id}`),
    },
  };

  return (
    <View className="gap-2 border-t border-border bg-background px-4 py-3">
      <OfflineBanner detail={getOfflineDetail(action)} className="rounded-control" />
      {hint !== null && (
        <Text
          variant="secondary"
          color="muted"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          aria-live="polite"
          className="text-center"
        >
          {hint}
        </Text>
      )}
      {action !== null && (
        <View className="flex-row gap-2">
          {tour.viewerStatus === "joined" && action !== "openChat" && (
            <Button {...buttons.openChat} variant="secondary" />
          )}
          {action === "acceptInvitation" && (
            <Button label="Decline" variant="secondary" {...getActionProps("leave")} />
          )}
          <Button {...buttons[action]} className="flex-1" />
        </View>
      )}
    </View>
  );
}
