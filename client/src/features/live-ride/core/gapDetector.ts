import { listLiveRiders, type RidersById } from "./riders";

export const GAP_OPEN_DISTANCE_M = 2000;
/** Smaller, so that a gap which hovers around 2 km is reported once. */
const GAP_CLOSE_DISTANCE_M = 1500;
const SAME_GROUP_DISTANCE_M = 500;

/** Reports each gap in the group once, when it opens. */
export class GapDetector {
  private readonly trailingUserIds = new Set<string>();

  /** Returns the id of the first rider behind each new gap. */
  detectNewGaps(riders: RidersById, now: number): string[] {
    const orderedRiders = listLiveRiders(riders, now)
      .filter(({ match }) => match.isOnRoute)
      .map(({ userId, match }) => ({ userId, progressM: match.progressM ?? 0 }))
      .sort((a, b) => b.progressM - a.progressM);
    const trailingRiders = orderedRiders.filter(({ userId }) => this.trailingUserIds.has(userId));

    const newUserIds: string[] = [];
    orderedRiders.forEach(({ userId, progressM }, index) => {
      const riderAhead = orderedRiders[index - 1];
      if (riderAhead === undefined) return;
      const distanceM = riderAhead.progressM - progressM;
      // When riders behind a gap overtake each other, it is still the same gap.
      const isReported = trailingRiders.some(
        (each) => Math.abs(each.progressM - progressM) <= SAME_GROUP_DISTANCE_M,
      );
      const isOpen = distanceM > (isReported ? GAP_CLOSE_DISTANCE_M : GAP_OPEN_DISTANCE_M);
      if (isOpen) this.trailingUserIds.add(userId);
      else this.trailingUserIds.delete(userId);
      if (isOpen && !isReported) newUserIds.push(userId);
    });
    return newUserIds;
  }
}
