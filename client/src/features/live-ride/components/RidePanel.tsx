import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Hand from "lucide-react-native/icons/hand";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { TourMemberResponse } from "../../../api/generated";
import { MapPanel } from "../../../components/map/MapPanel";
import { useUnreadMessageCount } from "../../chat/hooks/useUnreadMessageCount";
import { useRecordToggle } from "../../recording/hooks/useRecordToggle";
import { MuteButton } from "../../voice/components/MuteButton";
import { VoiceStatusRow } from "../../voice/components/VoiceStatusRow";
import type { ActiveRide } from "../activeRide";
import { RideActionButton } from "./RideActionButton";
import { RideFigures } from "./RideFigures";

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
  const unreadCount = useUnreadMessageCount(ride.tour.id, isChatOpen);

  return (
    <MapPanel
      handle={{
        accessibilityLabel: "Show the riders",
        pullDirection: "up",
        onActivate: () => onOpenSheet("roster"),
      }}
      header={
        <View className="gap-2.5 px-4">
          <RideFigures tracker={ride.tracker} />
          <View className="px-1">
            <VoiceStatusRow members={members} />
          </View>
        </View>
      }
    >
      <View className="flex-row gap-2 px-4 pt-2.5">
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
    </MapPanel>
  );
}
