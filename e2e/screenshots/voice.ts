import { expect, test } from "../support/fixtures";
import { buildFixOnRoute, createLiveTour } from "../support/liveRide";
import { joinRideWithVoice } from "../support/voice";

const LONGEST_NICKNAME = "Maximiliano Wolfgang";

test("voice", async ({ createRider, openPhone }) => {
  test.slow();
  const [marta, maximiliano] = await Promise.all(["Marta", LONGEST_NICKNAME].map(createRider));
  const tour = await createLiveTour(marta, [maximiliano]);
  const host = await joinRideWithVoice(
    await openPhone(marta, `/tours/${tour.id}/ride`, { position: buildFixOnRoute(tour, 2000) }),
  );
  const member = await joinRideWithVoice(
    await openPhone(maximiliano, `/tours/${tour.id}/ride`, {
      position: buildFixOnRoute(tour, 2170),
    }),
  );
  await host.captureScreen("voice-muted");

  await host.updateDevice({ isOffline: true });
  await expect(host.getText("Reconnecting to voice…")).toBeVisible();
  await host.captureScreen("voice-reconnecting");
  await host.updateDevice({ isOffline: false });

  await host.getButton("Unmute").click();
  await member.getButton("Unmute").click();
  await expect(host.getText("is speaking")).toBeVisible();
  await host.captureScreen("voice-speaking");
  await host.getButton("Mute").click();
  await host.getButton("Show the riders").click();
  await host.captureScreen("voice-roster-host");

  await host.getButton(`Mute ${LONGEST_NICKNAME}`).click();
  await expect(member.getText("The host muted you")).toBeVisible();
  await member.captureScreen("voice-muted-by-host");
  await member.getButton("Show the riders").click();
  await member.captureScreen("voice-roster-muted-by-host");

  const secondPhone = await joinRideWithVoice(
    await openPhone(marta, `/tours/${tour.id}/ride`, {
      position: buildFixOnRoute(tour, 2000),
      permissions: { microphone: "denied" },
    }),
  );
  await host.getButton("Close").last().click();
  await expect(host.getButton("Join voice")).toBeVisible();
  await host.captureScreen("voice-on-other-phone");
  await secondPhone.captureScreen("voice-microphone-denied");
  await secondPhone.getButton("Show the riders").click();
  await secondPhone.captureScreen("voice-roster-microphone-denied");
});
