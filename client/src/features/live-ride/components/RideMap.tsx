import type { PropsWithChildren, ReactNode } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { TourMemberResponse } from "../../../api/generated";
import { MapView } from "../../../components/map/MapView";
import { RouteLine } from "../../../components/map/RouteLine";
import { WaypointPins } from "../../../components/map/WaypointPins";
import type { MapPadding } from "../../../ports/Map";
import { useAccount } from "../../../services/useAccount";
import type { ActiveRide } from "../activeRide";
import type { MapFocus } from "../core/mapFocus";
import { selectLabeledUserIds, selectMarkerUserIds } from "../core/markerSelection";
import { useRideCamera } from "../hooks/useRideCamera";
import { MemberMarker } from "./MemberMarker";
import { OwnMarker } from "./OwnMarker";
import { SignalPin } from "./SignalPin";

// One object, since a drag reports many times and each new one would render the screen.
const FREE_FOCUS: MapFocus = { kind: "free" };

interface RideMapProps {
  ride: ActiveRide;
  members: readonly TourMemberResponse[];
  focus: MapFocus;
  padding: MapPadding;
  onFocusChange: (focus: MapFocus) => void;
}

/** Takes the layers as children, so that moving the camera does not render them. */
function FocusedMapView({
  ride,
  focus,
  padding,
  onFocusChange,
  children,
}: PropsWithChildren<RideMapProps>): ReactNode {
  const camera = useRideCamera(ride.tracker, focus);
  return (
    <MapView camera={camera} padding={padding} onPan={() => onFocusChange(FREE_FOCUS)}>
      {children}
    </MapView>
  );
}

function MemberMarkers({
  ride: { tracker },
  members,
  focus,
  onFocusChange,
}: RideMapProps): ReactNode {
  const { userId: ownUserId } = useAccount();
  const focusedUserId = focus.kind === "rider" ? focus.userId : ownUserId;
  const userIds = useStore(
    tracker.store,
    useShallow(({ riders }) =>
      selectMarkerUserIds(riders, focusedUserId).filter((userId) => userId !== ownUserId),
    ),
  );
  const labeledUserIds = useStore(
    tracker.store,
    useShallow(({ riders, now }) => {
      const markerRiders = userIds.flatMap((userId) => riders.get(userId) ?? []);
      return selectLabeledUserIds(markerRiders, focus, now);
    }),
  );
  return members
    .filter(({ userId }) => userIds.includes(userId))
    .map((member) => (
      <MemberMarker
        key={member.userId}
        tracker={tracker}
        member={member}
        hasRoomForLabel={labeledUserIds.includes(member.userId)}
        signalCoordinate={focus.kind === "signal" ? focus.coordinate : null}
        onFocusChange={onFocusChange}
      />
    ));
}

export function RideMap(props: RideMapProps): ReactNode {
  const { ride, focus } = props;
  return (
    <FocusedMapView {...props}>
      <RouteLine path={ride.tracker.route.path} />
      <WaypointPins waypoints={ride.tour.waypoints} />
      <MemberMarkers {...props} />
      <OwnMarker tracker={ride.tracker} />
      {focus.kind === "signal" && <SignalPin coordinate={focus.coordinate} />}
    </FocusedMapView>
  );
}
