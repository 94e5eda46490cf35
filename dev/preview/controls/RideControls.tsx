import { useQuery } from "@tanstack/react-query";
import axios from "axios";
import { type ReactNode, use, useEffect, useState } from "react";

import type { TourResponse } from "../../../client/src/api/generated";
import {
  getTourOptions,
  listUpcomingToursOptions,
} from "../../../client/src/api/generated/@tanstack/react-query.gen";
import { decodePolyline } from "../../../client/src/core/geometry";
import { runDetached } from "../../../client/src/core/logging";
import { SignedInContext, useAccount } from "../../../client/src/services/useAccount";
import { startPathPlayback } from "../simulation/pathPlayback";

const SPEEDS_KMH = [60, 120, 360];

interface PlaybackProps {
  tour: TourResponse;
  speedMps: number;
  hasDemoRiders: boolean;
}

/** Moves this phone along the route for as long as it is mounted. */
function Playback({
  tour: { id, routePolyline },
  speedMps,
  hasDemoRiders,
}: PlaybackProps): ReactNode {
  const { token, device } = useAccount();
  const url = `${device.adapters.apiUrl}/dev/tours/${id}/simulated-ride`;

  useEffect(() => {
    const stopPlayback = startPathPlayback(decodePolyline(routePolyline), speedMps);
    if (!hasDemoRiders) return stopPlayback;
    const headers = { Authorization: `Bearer ${token}` };
    runDetached("startSimulatedRide", axios.put(url, { speedMps }, { headers }));
    return () => {
      stopPlayback();
      runDetached("stopSimulatedRide", axios.delete(url));
    };
  }, [routePolyline, speedMps, hasDemoRiders, token, url]);

  return null;
}

function TourPlaybackControls(): ReactNode {
  const [selectedTourId, setSelectedTourId] = useState<string>();
  const [speedKmh, setSpeedKmh] = useState(0);
  const [hasDemoRiders, setHasDemoRiders] = useState(true);
  const tours = useQuery(listUpcomingToursOptions()).data?.items ?? [];
  const defaultTour = tours.find(({ status }) => status === "live") ?? tours[0];
  const tourId = (tours.find(({ id }) => id === selectedTourId) ?? defaultTour)?.id ?? "";
  const { data: tour } = useQuery({
    ...getTourOptions({ path: { tour_id: tourId } }),
    enabled: tourId !== "",
  });

  if (tours.length === 0) return <p>Create or join a tour first.</p>;
  return (
    <>
      <select
        aria-label="Tour"
        value={tourId}
        onChange={(event) => setSelectedTourId(event.target.value)}
      >
        {tours.map(({ id, title }) => (
          <option key={id} value={id}>
            {title}
          </option>
        ))}
      </select>
      <select
        aria-label="Speed"
        value={speedKmh}
        onChange={(event) => setSpeedKmh(Number(event.target.value))}
      >
        <option value={0}>Parked</option>
        {SPEEDS_KMH.map((speed) => (
          <option key={speed} value={speed}>
            {speed} km/h
          </option>
        ))}
      </select>
      <label>
        <input
          type="checkbox"
          checked={hasDemoRiders}
          onChange={(event) => setHasDemoRiders(event.target.checked)}
        />
        Demo riders join a live tour
      </label>
      <p>Each change starts again from the meeting point.</p>
      {speedKmh > 0 && tour?.access === "full" && (
        <Playback
          tour={tour}
          speedMps={speedKmh / 3.6}
          hasDemoRiders={hasDemoRiders && tour.status === "live"}
        />
      )}
    </>
  );
}

export function RideControls(): ReactNode {
  const user = use(SignedInContext)?.user;
  return (
    <section>
      <h2>Move along a route</h2>
      {user?.nickname ? <TourPlaybackControls key={user.id} /> : <p>Sign in first.</p>}
    </section>
  );
}
