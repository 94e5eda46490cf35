import { listLiveRiders, type RidersById } from "./riders";

export const GAP_OPEN_DISTANCE_M = 2000;
/** Smaller, so that a gap which hovers around 2 km is reported once. */
const GAP_CLOSE_DISTANCE_M = 1500;
const SAME_GROUP_DISTANCE_M = 500;
/** Above the 15 s between stationary reports. In a tunnel, a rider only seems to fall behind. */
const MAX_POSITION_AGE_MS = 20_000;

interface OrderedRider {
  userId: string;
  progressM: number;
  ts: number;
}

function listRidersFrontToBack(riders: RidersById, now: number): OrderedRider[] {
  return listLiveRiders(riders, now)
    .flatMap(({ userId, position: { ts }, match: { progressM } }) =>
      progressM === null ? [] : { userId, progressM, ts },
    )
    .sort((a, b) => b.progressM - a.progressM);
}

/** Reports each gap in the group once, when it opens. */
export class GapDetector {
  /** Those who have been seen near another rider. The rest are still on their way to the group. */
  private readonly groupedUserIds = new Set<string>();
  private readonly trailingUserIds = new Set<string>();

  /** Returns the id of the first rider behind each new gap. */
  detectNewGaps(riders: RidersById, now: number): string[] {
    const orderedRiders = listRidersFrontToBack(riders, now);
    this.addGroupedRiders(orderedRiders);
    const group = orderedRiders.filter(({ userId }) => this.groupedUserIds.has(userId));
    const trailingRiders = group.filter(({ userId }) => this.trailingUserIds.has(userId));

    const newUserIds: string[] = [];
    for (const [index, { userId, progressM, ts }] of group.entries()) {
      const riderAhead = group[index - 1];
      if (riderAhead === undefined || now - ts > MAX_POSITION_AGE_MS) continue;
      const distanceM = riderAhead.progressM - progressM;
      // When riders behind a gap overtake each other, it is still the same gap.
      const isReported = trailingRiders.some(
        (rider) => Math.abs(rider.progressM - progressM) <= SAME_GROUP_DISTANCE_M,
      );
      const isOpen = distanceM > (isReported ? GAP_CLOSE_DISTANCE_M : GAP_OPEN_DISTANCE_M);
      if (isOpen) this.trailingUserIds.add(userId);
      else this.trailingUserIds.delete(userId);
      if (isOpen && !isReported) newUserIds.push(userId);
    }
    return newUserIds;
  }

  private addGroupedRiders(orderedRiders: OrderedRider[]): void {
    for (const [index, rider] of orderedRiders.entries()) {
      const riderAhead = orderedRiders[index - 1];
      if (riderAhead && riderAhead.progressM - rider.progressM <= GAP_OPEN_DISTANCE_M) {
        this.groupedUserIds.add(riderAhead.userId).add(rider.userId);
      }
    }
  }
}
