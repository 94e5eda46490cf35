import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState } from "react-native";

import { normalizeDegrees } from "../core/geometry";
import { logError } from "../core/logging";
import type { FixListener, LocationFix, LocationProvider } from "../ports/LocationProvider";
import { COLORS_BY_THEME } from "../theme/colors";

const TASK_NAME = "byway-location";

// iOS ignores timeInterval, and Android applies both minimums, so any distanceInterval would
// silence a parked rider. Subscribers do their own sampling.
const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog would loop: dismissing it makes the app active, which restarts the tracking.
  mayShowUserSettingsDialog: false,
};

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  ...FIX_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // iOS defaults to true, and does not resume after a long stop.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Byway is following your ride",
    notificationBody: "Your location is in use until you leave the ride and stop recording.",
    notificationColor: COLORS_BY_THEME.dark.accent,
  },
};

let fixListener: FixListener | null = null;
let foregroundSubscription: Location.LocationSubscription | null = null;

/** iOS reports an unknown speed, course or accuracy as a negative number. */
function discardNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}

function convertLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    ts: Math.round(timestamp),
    accuracyM: discardNegative(coords.accuracy),
    altitudeM: coords.altitude,
    speedMps: discardNegative(coords.speed),
    courseDegrees: discardNegative(coords.heading),
  };
}

// At module scope, because the system can launch the app for this task without rendering it.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, ({ data, error }) => {
  if (error) logError("location task", error.message);
  else fixListener?.(data.locations.map(convertLocation));
  return Promise.resolve();
});

async function setBackgroundTracking(isEnabled: boolean): Promise<void> {
  const isStarted = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
  if (!isEnabled) {
    if (isStarted) await Location.stopLocationUpdatesAsync(TASK_NAME);
    return;
  }
  // A task outlives the process but its foreground service does not, so it is started again.
  // Android allows that only in the foreground.
  if (!isStarted || AppState.currentState !== "background") {
    await Location.startLocationUpdatesAsync(TASK_NAME, BACKGROUND_OPTIONS);
  }
}

export const location: LocationProvider = {
  setFixListener(listener) {
    fixListener = listener;
  },

  async setTrackingMode(mode) {
    foregroundSubscription?.remove();
    foregroundSubscription = null;
    await setBackgroundTracking(mode === "background");
    if (mode === "foreground") {
      foregroundSubscription = await Location.watchPositionAsync(FIX_OPTIONS, (update) =>
        fixListener?.([convertLocation(update)]),
      );
    }
  },

  async watchHeading(listener) {
    const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
      // Only -1 means unavailable. Android reports valid headings below zero.
      listener(normalizeDegrees(trueHeading === -1 ? magHeading : trueHeading)),
    );
    return () => subscription.remove();
  },
};
