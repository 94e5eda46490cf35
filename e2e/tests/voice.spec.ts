import { expect, test } from "../support/fixtures";
import { createLiveTour } from "../support/liveRide";
import type { Phone } from "../support/phone";
import { GAVA } from "../support/tours";
import { joinRideWithVoice, readAudioStats } from "../support/voice";

/** One beep of Chromium's fake microphone exceeds this. Comfort noise stays far below it. */
const AUDIBLE_ENERGY = 0.01;
/** Two seconds of speech. */
const OBSERVED_PACKET_COUNT = 50;

async function expectAudibleSpeech(listener: Phone, initialEnergy = 0) {
  await expect
    .poll(async () => (await readAudioStats(listener)).receivedEnergy)
    .toBeGreaterThan(initialEnergy + AUDIBLE_ENERGY);
}

test("acceptance check 7: two riders hear a third, who sends no audio after muting", async ({
  createRider,
  openPhone,
}) => {
  const [host, ...members] = await Promise.all(["Marta", "Jordi", "Pau"].map(createRider));
  const ridePath = `/tours/${(await createLiveTour(host, members)).id}/ride`;
  const marta = await joinRideWithVoice(await openPhone(host, ridePath, { position: GAVA }));
  const jordi = await joinRideWithVoice(await openPhone(members[0], ridePath));
  const pau = await joinRideWithVoice(await openPhone(members[1], ridePath));

  await test.step("the other two hear her and see who is speaking", async () => {
    await marta.getButton("Unmute").click();

    for (const listener of [jordi, pau]) {
      await expectAudibleSpeech(listener);
      await expect(listener.getText("Marta is speaking")).toBeVisible();
      await expect(listener.page.getByLabel(/^Marta · .+ · speaking$/)).toBeAttached();
    }
    expect((await readAudioStats(marta)).receivedPacketCount).toBe(0);
  });

  await test.step("once muted, she sends no packet while another rider speaks", async () => {
    await marta.getButton("Mute").click();
    await expect(jordi.getText("Marta is speaking")).toBeHidden();
    const { sentPacketCount } = await readAudioStats(marta);

    await jordi.getButton("Unmute").click();
    await expect
      .poll(async () => (await readAudioStats(marta)).receivedPacketCount)
      .toBeGreaterThan(OBSERVED_PACKET_COUNT);

    expect((await readAudioStats(marta)).sentPacketCount).toBe(sentPacketCount);
  });

  await test.step("she is heard again after unmuting", async () => {
    const { receivedEnergy } = await readAudioStats(jordi);

    await marta.getButton("Unmute").click();

    await expectAudibleSpeech(jordi, receivedEnergy);
  });
});

test("a rider who denied the microphone listens", async ({ createRider, openPhone }) => {
  const [marta, jordi] = await Promise.all(["Marta", "Jordi"].map(createRider));
  const ridePath = `/tours/${(await createLiveTour(marta, [jordi])).id}/ride`;
  const speaker = await joinRideWithVoice(await openPhone(marta, ridePath));
  const listener = await joinRideWithVoice(
    await openPhone(jordi, ridePath, { permissions: { microphone: "denied" } }),
  );
  await expect(listener.getText("No microphone access")).toBeVisible();

  await speaker.getButton("Unmute").click();

  await expectAudibleSpeech(listener);
});

test("a speaker is heard again after losing signal", async ({ createRider, openPhone }) => {
  const [marta, jordi] = await Promise.all(["Marta", "Jordi"].map(createRider));
  const ridePath = `/tours/${(await createLiveTour(marta, [jordi])).id}/ride`;
  const speaker = await joinRideWithVoice(await openPhone(marta, ridePath));
  await speaker.getButton("Unmute").click();
  await speaker.updateDevice({ isOffline: true });
  await expect(speaker.getText("Reconnecting to voice…")).toBeVisible();
  const listener = await joinRideWithVoice(await openPhone(jordi, ridePath));

  await speaker.updateDevice({ isOffline: false });

  await expectAudibleSpeech(listener);
});
