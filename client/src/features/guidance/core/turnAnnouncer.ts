import { formatDistance, type UnitSystem } from "../../../core/quantities";
import type { Guidance } from "./guidance";

const ADVANCE_NOTICE_DISTANCE_M = 500;
const FINAL_NOTICE_DISTANCE_M = 100;

const SPOKEN_UNITS: Record<string, string> = {
  m: "metres",
  km: "kilometres",
  ft: "feet",
  mi: "miles",
};

export function formatSpokenDistance(distanceM: number, unitSystem: UnitSystem): string {
  const { value, unit } = formatDistance(Math.round(distanceM / 50) * 50, unitSystem);
  return `${value} ${SPOKEN_UNITS[unit] ?? unit}`;
}

/** Decides what to say as guidance changes: each turn twice, and each change of phase once. */
export class TurnAnnouncer {
  private phase: Guidance["phase"] | null = null;
  private readonly announcedKeys = new Set<string>();

  getAnnouncement(guidance: Guidance, unitSystem: UnitSystem): string | null {
    if (guidance.phase !== this.phase) this.announcedKeys.clear();
    this.phase = guidance.phase;

    if (guidance.phase === "offRoute") return this.announceOnce("phase", "You are off the route");
    if (guidance.phase === "arrived") return this.announceOnce("phase", "You have arrived");
    if (guidance.phase !== "onRoute" || guidance.distanceM > ADVANCE_NOTICE_DISTANCE_M) return null;

    const { instruction, progressM } = guidance.turn;
    if (guidance.distanceM <= FINAL_NOTICE_DISTANCE_M) {
      return this.announceOnce(`final ${progressM}`, instruction);
    }
    const distance = formatSpokenDistance(guidance.distanceM, unitSystem);
    return this.announceOnce(`advance ${progressM}`, `In ${distance}: ${instruction}`);
  }

  private announceOnce(key: string, text: string): string | null {
    if (this.announcedKeys.has(key)) return null;
    this.announcedKeys.add(key);
    return text;
  }
}
