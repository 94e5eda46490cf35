import { formatDistance, type UnitSystem } from "../../../core/quantities";
import type { Guidance } from "./guidance";
import type { RouteTurn } from "./guidanceRoute";

const MAX_ADVANCE_NOTICE_DISTANCE_M = 500;
/** Closer to the turn, the advance notice would still be playing when the final one is due. */
const MIN_ADVANCE_NOTICE_DISTANCE_M = 200;
const FINAL_NOTICE_DISTANCE_M = 100;
/** One displaced fix must not be announced as leaving the route. */
const PHASE_CONFIRMATION_FIX_COUNT = 3;

const ANNOUNCEMENT_BY_PHASE = {
  beforeStart: null,
  offRoute: "You are off the route",
  wrongWay: "The route is in the other direction",
  arrived: "You have arrived",
};

const SPOKEN_UNITS: Record<string, string> = {
  m: "metres",
  km: "kilometres",
  ft: "feet",
  mi: "miles",
};

function formatSpokenDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { value, unit } = formatDistance(Math.round(distanceM / 50) * 50, unitSystem);
  return `${value} ${SPOKEN_UNITS[unit] ?? unit}`;
}

/** Decides what to say after each fix: each turn twice, and each change of phase once. */
export class TurnAnnouncer {
  private phase: Guidance["phase"] | null = null;
  private phaseFixCount = 0;
  private readonly announcedKeys = new Set<string>();

  getAnnouncement(guidance: Guidance, unitSystem: UnitSystem): string | null {
    this.phaseFixCount = guidance.phase === this.phase ? this.phaseFixCount + 1 : 1;
    this.phase = guidance.phase;

    if (guidance.phase === "onRoute") {
      return this.announceTurn(guidance.turn, guidance.distanceM, unitSystem);
    }
    if (this.phaseFixCount !== PHASE_CONFIRMATION_FIX_COUNT) return null;
    this.announcedKeys.clear();
    return ANNOUNCEMENT_BY_PHASE[guidance.phase];
  }

  private announceTurn(turn: RouteTurn, distanceM: number, unitSystem: UnitSystem): string | null {
    const { instruction, progressM } = turn;
    if (distanceM <= FINAL_NOTICE_DISTANCE_M) {
      return this.announceOnce(`final ${progressM}`, instruction);
    }
    if (distanceM < MIN_ADVANCE_NOTICE_DISTANCE_M || distanceM > MAX_ADVANCE_NOTICE_DISTANCE_M) {
      return null;
    }
    const distance = formatSpokenDistance(distanceM, unitSystem);
    return this.announceOnce(`advance ${progressM}`, `In ${distance}: ${instruction}`);
  }

  private announceOnce(key: string, text: string): string | null {
    if (this.announcedKeys.has(key)) return null;
    this.announcedKeys.add(key);
    return text;
  }
}
