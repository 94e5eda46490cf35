import { type PropsWithChildren, type ReactNode, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";

import type { TourMemberResponse } from "../../../api/generated";
import { MapView } from "../../../components/map/MapView";
import { WaypointPins } from "../../../components/map/WaypointPins";
import type { MapPadding, MapViewport } from "../../../ports/Map";
import type { ActiveRide } from "../activeRide";
import type { MapFocus } from "../core/mapFocus";
import { useLabelPlacements } from "../hooks/useLabelPlacements";
import { useMemberMarkerStates } from "../hooks/useMemberMarkerStates";
import { useRideCamera } from "../hooks/useRideCamera";
import { MemberMarker } from "./MemberMarker";
import { OwnMarker } from "./OwnMarker";
import { RideRouteLine } from "./RideRouteLine";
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

interface ViewportProps extends RideMapProps {
  viewportStore: StoreApi<MapViewport | null>;
}

/** Takes the layers as children, so that moving the camera does not render them. */
function FocusedMapView({
  ride,
  focus,
  padding,
  viewportStore,
  onFocusChange,
  children,
}: PropsWithChildren<ViewportProps>): ReactNode {
  const camera = useRideCamera(ride.tracker, focus);
  return (
    <MapView
      camera={camera}
      padding={padding}
      onGesture={() => onFocusChange(FREE_FOCUS)}
      onViewportChange={viewportStore.setState}
    >
      {children}
    </MapView>
  );
}

function MemberMarkers({
  ride,
  members,
  focus,
  viewportStore,
  onFocusChange,
}: ViewportProps): ReactNode {
  const viewport = useStore(viewportStore);
  const markers = useMemberMarkerStates(ride.tracker, members, focus);
  const labelPlacements = useLabelPlacements(ride, markers, focus, viewport);
  return markers.map((marker) => (
    <MemberMarker
      key={marker.member.userId}
      {...marker}
      labelPlacement={labelPlacements.get(marker.member.userId)}
      onFocusChange={onFocusChange}
    />
  ));
}

export function RideMap(props: RideMapProps): ReactNode {
  const { ride, focus } = props;
  // A store, so that a new viewport does not render the route and the waypoints.
  const [viewportStore] = useState(() => createStore<MapViewport | null>(() => null));
  return (
    <FocusedMapView {...props} viewportStore={viewportStore}>
      <RideRouteLine tracker={ride.tracker} />
      <WaypointPins waypoints={ride.tour.waypoints} />
      <MemberMarkers {...props} viewportStore={viewportStore} />
      <OwnMarker tracker={ride.tracker} />
      {focus.kind === "signal" && <SignalPin {...focus.signal} />}
    </FocusedMapView>
  );
}
