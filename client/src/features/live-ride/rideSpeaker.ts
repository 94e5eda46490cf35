import type { DeviceServices } from "../../services/deviceServices";
import type { Guidance } from "../guidance/core/guidance";
import { TurnAnnouncer } from "../guidance/core/turnAnnouncer";

/** Everything that a ride says goes through here, so that one switch silences it. */
export class RideSpeaker {
  private readonly turnAnnouncer = new TurnAnnouncer();

  constructor(private readonly device: DeviceServices) {}

  speakText(text: string): void {
    const { preferences, adapters } = this.device;
    if (preferences.getState().isSpeechEnabled) adapters.speech.speakText(text);
  }

  speakGuidance(guidance: Guidance): void {
    const { preferences, adapters } = this.device;
    const unitSystem = preferences.getState().unitSystem ?? adapters.deviceUnitSystem;
    const text = this.turnAnnouncer.getAnnouncement(guidance, unitSystem);
    if (text !== null) this.speakText(text);
  }
}
