import { expect, test } from "../support/fixtures";
import { BEGUES, createTour, GAVA } from "../support/tours";

const LONG_TITLE = "The long way round the Garraf massif and the Penedès valleys";
const SERVER_ERROR = { status: 503, json: { code: "service_unavailable", message: "" } };

test("Home and My Tours", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const phone = await openPhone(await createRider("Marta"));
  await expect(phone.getText("Montserrat breakfast run")).toBeVisible();
  await phone.captureScreen("home");

  await phone.selectTab("Friends’ Tours");
  await phone.captureScreen("home-friends-tours");

  await phone.page.goto("/my-tours");
  await expect(phone.getText("Back roads to the beach")).toBeVisible();
  await phone.captureScreen("my-tours");

  await phone.selectTab("Past");
  await phone.captureScreen("my-tours-past");

  await phone.getText("Over the Ordal pass").click();
  await expect(phone.getButton("Ride again")).toBeVisible();
  await phone.captureScreen("tour-finished");

  await phone.getButton("Back").click();
  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("my-tours-offline");

  await phone.getButton("Back").click();
  await phone.captureScreen("home-offline");
});

test("Home and My Tours without content", async ({ apiUrl, createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/my-tours");
  await expect(phone.getText("No rides planned")).toBeVisible();
  await phone.captureScreen("my-tours-empty");

  await phone.getButton("Back").click();
  await phone.captureScreen("home-empty");

  await phone.page.route(`${apiUrl}/tours/friends`, () => {});
  await phone.selectTab("Friends’ Tours");
  await phone.captureScreen("home-loading");

  await phone.selectTab("Popular Tours");
  await phone.page.route(`${apiUrl}/tours/friends`, (route) => route.fulfill(SERVER_ERROR));
  await phone.selectTab("Friends’ Tours");
  await phone.captureScreen("home-error");
});

test("Tour Detail of the host", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const phone = await openPhone(await createRider("Marta"), "/my-tours");
  await phone.getText("Garraf and Ordal bends").click();
  await expect(phone.page.getByLabel("Begues on the map")).toBeVisible();
  await phone.captureScreen("tour-host");

  await phone.getButton("More actions").click();
  await phone.captureScreen("tour-menu");

  await phone.getButton("Cancel tour").click();
  await phone.captureScreen("tour-cancel-confirmation");

  await phone.getButton("Keep tour").click();
  await phone.getButton("Withdraw invitation to Laia").scrollIntoViewIfNeeded();
  await phone.captureScreen("tour-members");

  await phone.getButton("Back").click();
  await phone.getText("Scouting the club run").click();
  await phone.captureScreen("tour-requests");

  await phone.getButton("Invite friends").click();
  await phone.page.getByRole("checkbox", { name: "Laia" }).click();
  await phone.captureScreen("tour-invite");

  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("tour-invite-offline");
});

test("Tour Detail of other riders", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const phone = await openPhone(await createRider("Marta"));
  await phone.getText("Your ride is live").click();
  await expect(phone.page.getByLabel("Sitges on the map")).toBeVisible();
  await phone.captureScreen("tour-live");

  await phone.getButton("Back").click();
  await phone.selectTab("Friends’ Tours");
  await phone.getText("Back roads to the beach").click();
  await phone.captureScreen("tour-invited");

  await phone.getButton("Accept").click();
  await phone.captureScreen("tour-joined");

  await phone.getButton("Back").click();
  await phone.getText("Montserrat breakfast run").click();
  await phone.captureScreen("tour-open");

  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("tour-offline");
});

test("Tour Detail before the rider has allowed notifications", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const tour = await createTour(await createRider("Jordi"), { members: [marta] });
  const phone = await openPhone(marta, `/tours/${tour.id}`, {
    permissions: { notifications: "undetermined" },
  });
  await expect(phone.page.getByLabel("Begues on the map")).toBeVisible();
  await phone.captureScreen("tour-notification-offer");
});

test("Tour Detail without access", async ({ apiUrl, createRider, openPhone }) => {
  const tour = await createTour(await createRider("Jordi"), { visibility: "invite_only" });
  const phone = await openPhone(await createRider("Marta"), `/tours/${tour.id}`);
  await expect(phone.getButton("Request to join")).toBeVisible();
  await phone.captureScreen("tour-preview");

  await phone.getButton("Request to join").click();
  await phone.captureScreen("tour-requested");

  await phone.page.goto(`/tours/${crypto.randomUUID()}`);
  await expect(phone.getText("This tour isn’t available")).toBeVisible();
  await phone.captureScreen("tour-unavailable");

  await phone.page.route(`${apiUrl}/tours/*`, (route) => route.fulfill(SERVER_ERROR));
  await phone.page.reload();
  await expect(phone.getButton("Retry")).toBeVisible();
  await phone.captureScreen("tour-error");

  await phone.page.route(`${apiUrl}/tours/*`, () => {});
  await phone.page.reload();
  await expect(phone.getButton("Back")).toBeVisible();
  await phone.captureScreen("tour-loading");
});

test("a tour with long names, from one rider to 200", async ({ createRider, openPhone }) => {
  const host = await createRider("Maximiliana Montseny");
  const tour = await createTour(host, {
    title: LONG_TITLE,
    waypoints: [
      { ...GAVA, name: "Estació de servei de la carretera de Santa Creu de Calafell" },
      { ...BEGUES, name: "Mirador de la Morella i el Puig de la Mola" },
    ],
  });
  const phone = await openPhone(host, `/tours/${tour.id}`);
  await expect(phone.getButton("Start Ride")).toBeVisible();
  await phone.captureScreen("tour-start");

  await phone.getButton("Invite").click();
  await phone.captureScreen("tour-invite-empty");

  for (let number = 2; number <= 200; number += 1) {
    await (await createRider(`Rider${number}`)).callApi("POST", `/tours/${tour.id}/join`);
  }
  await phone.page.goto("/");
  await expect(phone.getText("200 riders")).toBeVisible();
  await phone.captureScreen("home-long-names");

  await host.callApi("POST", `/tours/${tour.id}/cancel`);
  await phone.getText("200 riders").click();
  await expect(phone.getButton("Plan it again")).toBeVisible();
  await phone.captureScreen("tour-cancelled");

  await phone.getButton("Show 50 more").scrollIntoViewIfNeeded();
  await phone.captureScreen("tour-200-riders");
});
