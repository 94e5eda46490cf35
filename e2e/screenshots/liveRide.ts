import type { TourResponse } from "../../client/src/api/generated";
import { offsetCoordinate } from "../../client/src/core/geometry";
import { postMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { buildFixOnRoute, createLiveTour, getRiderMarker } from "../support/liveRide";
import type { Phone } from "../support/phone";
import type { Rider } from "../support/rider";

/** Shares one position of a rider who has no phone, over a socket that `phone`'s page opens. */
async function sharePosition(
  phone: Phone,
  tour: TourResponse,
  rider: Rider,
  progressM: number,
  overrides = {},
) {
  const frames = [
    { type: "auth", token: rider.credentials.token },
    { type: "position", ...buildFixOnRoute(tour, progressM), ts: Date.now(), ...overrides },
  ];
  await phone.page.evaluate(
    ({ tourId, frames }) => {
      const socket = new WebSocket(
        `${localStorage.getItem("preview.apiUrl")}/tours/${tourId}/socket`,
      );
      socket.onopen = () => frames.forEach((frame) => socket.send(JSON.stringify(frame)));
      socket.onmessage = ({ data }) => JSON.parse(data).isSnapshot === false && socket.close();
    },
    { tourId: tour.id, frames },
  );
}

test("live ride with a group", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const jordi = await createRider("Jordi");
  const neus = await createRider("Neus");
  const pau = await createRider("Pau");
  const tour = await createLiveTour(marta, [
    jordi,
    neus,
    pau,
    await createRider("Montserrat Puigdemon"),
  ]);
  const phone = await openPhone(marta, `/tours/${tour.id}/ride`, {
    position: buildFixOnRoute(tour, 10_100),
  });
  await expect(phone.getButton("Join ride")).toBeVisible();
  await phone.captureScreen("live-ride-join");

  await phone.getButton("Join ride").click();
  await phone.getButton("Unmute").click();
  await phone.getButton("Record").click();
  await sharePosition(phone, tour, jordi, 10_230);
  await sharePosition(phone, tour, neus, 9950, { speedMps: 0 });
  await sharePosition(phone, tour, pau, 9820, { ts: Date.now() - 130_000 });
  await expect(getRiderMarker(phone, "Pau")).toBeAttached();
  await phone.captureScreen("live-ride");

  await phone.getButton("Show the riders").click();
  await phone.captureScreen("live-ride-roster");
  await phone.getButton("Close").click();

  await postMessage(pau, tour.id, "Need help", {
    kind: "need_help",
    position: buildFixOnRoute(tour, 9760),
  });
  await phone.getText("Pau needs help").click();
  await phone.captureScreen("live-ride-signal");
  await phone.getButton("Dismiss").click();
  await phone.getButton("Re-centre").click();

  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("live-ride-offline");
  await phone.updateDevice({ isOffline: false });

  await marta.callApi("POST", `/tours/${tour.id}/finish`);
  await expect(phone.getText("This ride has ended")).toBeVisible();
  await phone.captureScreen("live-ride-ended");
});

test("live ride in a tight group", async ({ createRider, openPhone }) => {
  const gapMByNickname = {
    Jordi: 150,
    Neus: 100,
    Laia: 45,
    Pau: -40,
    Oriol: -110,
    Montserrat: -140,
    Biel: -230,
  };
  const marta = await createRider("Marta");
  const members = await Promise.all(Object.keys(gapMByNickname).map(createRider));
  const tour = await createLiveTour(marta, members);
  const phone = await openPhone(marta, `/tours/${tour.id}/ride`, {
    position: buildFixOnRoute(tour, 4000),
  });
  await phone.getButton("Join ride").click();
  for (const [index, gapM] of Object.values(gapMByNickname).entries()) {
    await sharePosition(phone, tour, members[index], 4000 + gapM);
  }
  await expect(phone.getButton("8 of 8 live")).toBeVisible();
  await phone.captureScreen("live-ride-tight-group");

  await phone.getButton("Show the whole group").click();
  await phone.captureScreen("live-ride-tight-group-overview");
});

test("live ride alone", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const tour = await createLiveTour(marta, []);
  const phone = await openPhone(marta, `/tours/${tour.id}/ride`);
  await phone.getButton("Join ride").click();
  await phone.captureScreen("live-ride-no-fix");

  await phone.updateDevice({ position: offsetCoordinate(buildFixOnRoute(tour, 0), 450, 100) });
  await phone.captureScreen("live-ride-before-start");

  await phone.updateDevice({ position: buildFixOnRoute(tour, 4000) });
  await phone.updateDevice({ position: { ...buildFixOnRoute(tour, 4000), courseDegrees: 60 } });
  await phone.captureScreen("live-ride-wrong-way");

  await phone.updateDevice({ position: offsetCoordinate(buildFixOnRoute(tour, 4000), 500, 200) });
  await phone.captureScreen("live-ride-off-route");

  await phone.updateDevice({ position: buildFixOnRoute(tour, tour.distanceM) });
  await phone.captureScreen("live-ride-arrived");

  await phone.updateDevice({ permissions: { location: "denied" } });
  await phone.page.reload();
  await phone.getButton("Join ride").click();
  await phone.captureScreen("live-ride-location-denied");

  await phone.getButton("Unmute").click();
  await phone.getButton("Minimise the ride").click();
  await expect(phone.getText("Live ride · Mic on")).toBeVisible();
  await phone.captureScreen("live-ride-minimized");
});

test("live ride with 200 riders", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const members: Rider[] = [];
  for (let index = 1; index < 200; index += 1) members.push(await createRider(`Rider ${index}`));
  const tour = await createLiveTour(marta, members);
  const phone = await openPhone(marta, `/tours/${tour.id}/ride`, {
    position: buildFixOnRoute(tour, 4000),
  });
  for (const [index, member] of members.entries())
    await sharePosition(phone, tour, member, index * 60);
  await phone.getButton("Join ride").click();
  await expect(phone.getButton("200 of 200 live")).toBeVisible();
  await phone.captureScreen("live-ride-200-riders");

  await phone.getButton("Show the whole group").click();
  await phone.captureScreen("live-ride-200-riders-overview");
});
