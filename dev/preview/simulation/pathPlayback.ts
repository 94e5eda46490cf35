import {
  calculateBearingDegrees,
  calculateDistanceMeters,
  type Coordinate,
  offsetCoordinate,
} from "../../../client/src/core/geometry";
import { type SimulatedFix, simulator } from "./simulator";

function* generateFixEachSecond(
  path: readonly Coordinate[],
  speedMps: number,
): Generator<SimulatedFix> {
  let offsetM = 0;
  for (const [index, start] of path.entries()) {
    const end = path[index + 1] ?? start;
    const lengthM = calculateDistanceMeters(start, end);
    const courseDegrees = calculateBearingDegrees(start, end);
    for (; offsetM < lengthM; offsetM += speedMps) {
      yield { ...offsetCoordinate(start, offsetM, courseDegrees), speedMps, courseDegrees };
    }
    offsetM -= lengthM;
  }
}

/** Moves the simulated phone along `path`. Returns the function that parks it. */
export function startPathPlayback(path: readonly Coordinate[], speedMps: number): () => void {
  const fixes = generateFixEachSecond(path, speedMps);
  const timer = setInterval(() => {
    const nextFix = fixes.next();
    if (nextFix.done) stopPlayback();
    else simulator.store.setState({ position: nextFix.value });
  }, 1000);

  function stopPlayback(): void {
    clearInterval(timer);
    simulator.store.setState(({ position }) => ({
      position: position && { ...position, speedMps: 0 },
    }));
  }
  return stopPlayback;
}
