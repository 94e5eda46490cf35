import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Hand from "lucide-react-native/icons/hand";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TourMemberResponse } from "../../../api/generated";
import { Touchable } from "../../../components/Touchable";
import { useUnreadMessageCount } from "../../chat/hooks/useUnreadMessageCount";
import { useRecordToggle } from "../../recording/hooks/useRecordToggle";
import { MuteButton } from "../../voice/components/MuteButton";
import { VoiceStatusRow } from "../../voice/components/VoiceStatusRow";
import type { ActiveRide } from "../activeRide";
import { RideActionButton } from "./RideActionButton";
import { RideFigures } from "./RideFigures";

const PULL_UP_DISTANCE = 24;

export type RideSheetName = "roster" | "signal" | "chat";

function RecordButton(): ReactNode {
  const { isRecording, toggleRecording, dialog } = useRecordToggle();
  return (
    <>
      <RideActionButton
        icon={isRecording ? CircleStop : CircleDot}
        label="Record"
        accessibilityLabel={isRecording ? "Stop recording" : "Record"}
        color={isRecording ? "danger-text" : "foreground"}
        onPress={toggleRecording}
      />
      {dialog}
    </>
  );
}

interface RidePanelProps {
  ride: ActiveRide;
  members: readonly TourMemberResponse[];
  isChatOpen: boolean;
  onOpenSheet: (name: RideSheetName) => void;
}

export function RidePanel({ ride, members, isChatOpen, onOpenSheet }: RidePanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadMessageCount(ride.tour.id, isChatOpen);
  const pullUp = Gesture.Pan()
    .activeOffsetY(-PULL_UP_DISTANCE)
    .runOnJS(true)
    .onStart(() => onOpenSheet("roster"));

  return (
    <View
      className="gap-2.5 rounded-t-sheet border border-b-0 border-border bg-surface px-4"
      style={{ paddingBottom: Math.max(insets.bottom, 12) }}
    >
      <GestureDetector gesture={pullUp}>
        <View collapsable={false} className="pt-5">
          <RideFigures tracker={ride.tracker} />
          <View className="mt-2.5 px-1">
            <VoiceStatusRow members={members} />
          </View>
          {/* Last, because its touch target overlaps the figures. */}
          <Touchable
            accessibilityLabel="Show the riders"
            onPress={() => onOpenSheet("roster")}
            className="absolute inset-x-0 top-0 h-11 items-center pt-2"
          >
            <View className="h-[5px] w-10 rounded-full bg-route-dimmed" />
          </Touchable>
        </View>
      </GestureDetector>
      <View className="flex-row gap-2">
        <View className="flex-[3]">
          <MuteButton />
        </View>
        <RideActionButton icon={Hand} label="Signal" onPress={() => onOpenSheet("signal")} />
        <RideActionButton
          icon={MessageCircle}
          label="Chat"
          accessibilityLabel={unreadCount > 0 ? `Chat, ${unreadCount} unread` : "Chat"}
          hasBadge={unreadCount > 0}
          onPress={() => onOpenSheet("chat")}
        />
        <RecordButton />
      </View>
    </View>
  );
}
