import { submitMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createLiveTour, getRiderMarker } from "../support/liveRide";
import { GAVA } from "../support/tours";
import { joinRideWithVoice, readAudioStats } from "../support/voice";

/** Covers the app's longest delay between two attempts, on a busy machine. */
const expectRecovery = expect.configure({ timeout: 60_000 });

test("a live ride recovers without a touch after the server is killed", async ({
  createRider,
  devServer,
  openPhone,
}) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createLiveTour(marta, [jordi]);
  const ridePath = `/tours/${tour.id}/ride`;
  const martaPhone = await joinRideWithVoice(await openPhone(marta, ridePath, { position: GAVA }));
  const jordiPhone = await joinRideWithVoice(await openPhone(jordi, ridePath, { position: GAVA }));
  await jordiPhone.getButton("Unmute").click();
  await jordiPhone.getButton("Chat").click();

  await devServer.kill();
  try {
    await expect(martaPhone.getText("Reconnecting to voice…")).toBeVisible();
    await submitMessage(jordiPhone, "Waiting at the top");
    await jordiPhone.updateDevice({ position: { lat: 41.307, lon: 2.003, speedMps: 15 } });
  } finally {
    await devServer.restart();
  }

  await test.step("the marker moves again", async () => {
    const marker = getRiderMarker(martaPhone, "Jordi");
    await expectRecovery(marker).toHaveAttribute("data-coordinate", "41.307,2.003");
  });

  await test.step("voice reconnects", async () => {
    await expectRecovery(martaPhone.getText("Jordi is speaking")).toBeVisible();
    await expectRecovery
      .poll(async () => (await readAudioStats(martaPhone)).receivedPacketCount)
      .toBeGreaterThan(0);
  });

  await test.step("the message sent during the outage arrives once", async () => {
    await expectRecovery(jordiPhone.getText(/^Sent /)).toBeVisible();
    await expectRecovery(martaPhone.getButton("Chat, 1 unread")).toBeVisible();
    expect((await marta.callApi("GET", `/tours/${tour.id}/messages`)).items).toHaveLength(1);
  });
});
