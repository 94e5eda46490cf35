import { FlashList } from "@shopify/flash-list";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { TourMemberResponse } from "../../../api/generated";
import { Banner } from "../../../components/Banner";
import { Sheet } from "../../../components/overlays/Sheet";
import { QueryState } from "../../../components/states/QueryState";
import { RowListSkeleton } from "../../../components/states/Skeleton";
import { useAccount } from "../../../services/useAccount";
import { useMembersQuery } from "../../tours/queries";
import { MicrophoneNotices } from "../../voice/components/MicrophoneNotices";
import { VoiceSwitch } from "../../voice/components/VoiceSwitch";
import type { ActiveRide } from "../activeRide";
import { sortInRouteOrder } from "../core/riders";
import { useLiveCountLabel } from "../hooks/useLiveCountLabel";
import { useIsRideOffline } from "../hooks/useRide";
import { EndRideButton } from "./EndRideButton";
import { RosterRow } from "./RosterRow";
import { SpeechSwitch } from "./SpeechSwitch";

interface RosterListProps {
  ride: ActiveRide;
  members: readonly TourMemberResponse[];
  onShowRider: (userId: string) => void;
}

function RosterList({ ride, members, onShowRider }: RosterListProps): ReactNode {
  const orderedMembers = useStore(
    ride.tracker.store,
    useShallow(({ riders }) => sortInRouteOrder(members, riders)),
  );
  return (
    <FlashList
      data={orderedMembers}
      keyExtractor={({ userId }) => userId}
      // The list would otherwise scroll along with a rider who overtakes.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={MicrophoneNotices}
      renderItem={({ item }) => <RosterRow ride={ride} member={item} onShowRider={onShowRider} />}
    />
  );
}

interface RosterSheetProps extends Omit<RosterListProps, "members"> {
  topOffset: number;
  onClose: () => void;
}

export function RosterSheet({
  ride,
  topOffset,
  onShowRider,
  onClose,
}: RosterSheetProps): ReactNode {
  const { userId } = useAccount();
  const membersQuery = useMembersQuery(ride.tour.id);
  const liveCountLabel = useLiveCountLabel(ride, membersQuery.data ?? []);
  const isOffline = useIsRideOffline(ride);
  return (
    <Sheet
      title={liveCountLabel}
      isTall
      topOffset={topOffset}
      closeButtonSize="glove"
      onClose={onClose}
    >
      {isOffline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message="You’re offline, so these are the last positions you received."
          className="mx-4 mb-2 rounded-control"
        />
      )}
      <View className="flex-1">
        <QueryState query={membersQuery} skeleton={<RowListSkeleton />} subject="tour">
          {(members) => <RosterList ride={ride} members={members} onShowRider={onShowRider} />}
        </QueryState>
      </View>
      <View className="gap-2 border-t border-border px-4 pt-3">
        <View className="flex-row gap-2">
          <SpeechSwitch />
          <VoiceSwitch />
        </View>
        {ride.tour.hostId === userId && <EndRideButton tourId={ride.tour.id} />}
      </View>
    </Sheet>
  );
}
