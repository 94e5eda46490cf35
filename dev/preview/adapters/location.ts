import type { FixListener, LocationProvider } from "../../../client/src/ports/LocationProvider";
import { simulator } from "../simulation/simulator";

// Slightly longer than the playback's interval, so that a moving phone reports each position once.
const PARKED_FIX_INTERVAL_MS = 1050;

export function createSimulatedLocation(): LocationProvider {
  let fixListener: FixListener | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function reportPosition(): void {
    clearTimeout(timer);
    const { position } = simulator.store.getState();
    if (position !== null && simulator.emitFixes([position])) {
      timer = setTimeout(reportPosition, PARKED_FIX_INTERVAL_MS);
    }
  }

  simulator.store.subscribe((state, previousState) => {
    if (state.position !== previousState.position) reportPosition();
  });

  return {
    setFixListener(listener) {
      fixListener = listener;
    },
    setTrackingMode(mode) {
      simulator.setFixListener(mode === "off" ? null : fixListener);
      reportPosition();
      return Promise.resolve();
    },
    watchHeading(listener) {
      listener(simulator.store.getState().headingDegrees);
      return Promise.resolve(simulator.store.subscribe((state) => listener(state.headingDegrees)));
    },
  };
}
