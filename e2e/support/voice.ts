import { expect } from "@playwright/test";

import type { Phone } from "./phone";

declare global {
  interface Window {
    latestPeerConnection?: RTCPeerConnection;
  }
}

/** Joins the ride on screen, with its peer connections visible to `readAudioStats`. */
export async function joinRideWithVoice(phone: Phone) {
  await phone.page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        window.latestPeerConnection = this;
      }
    };
  });
  await phone.getButton("Join ride").click();
  await expect(phone.getText(/\d+ in voice/)).toBeVisible();
  return phone;
}

/** Returns the browser's own totals for the latest peer connection. */
export function readAudioStats(phone: Phone) {
  return phone.page.evaluate(async () => {
    if (!window.latestPeerConnection) throw new Error("The app has created no peer connection");
    const totals = { sentPacketCount: 0, receivedPacketCount: 0, receivedEnergy: 0 };
    (await window.latestPeerConnection.getStats()).forEach((stats) => {
      if (stats.type === "outbound-rtp") totals.sentPacketCount += stats.packetsSent;
      if (stats.type === "inbound-rtp") {
        totals.receivedPacketCount += stats.packetsReceived;
        totals.receivedEnergy += stats.totalAudioEnergy;
      }
    });
    return totals;
  });
}
