import { test } from "../support/fixtures";

const LONG_NICKNAME = "WanderingMotoMontser";

test("Friends", async ({ server, createRider, openPhone }) => {
  await server.post("/dev/demo-content");
  const marta = await createRider("Marta");
  await createRider("Montse");
  await marta.callApi("PUT", `/friend-requests/${(await createRider(LONG_NICKNAME)).id}`);
  const phone = await openPhone(marta, "/friends");
  await phone.getText("Your friends").waitFor();
  await phone.captureScreen("friends");

  await phone.page.getByLabel("Search by nickname").fill("mont");
  await phone.getButton("Add Montse").waitFor();
  await phone.captureScreen("friends-search");

  await phone.page.getByLabel("Search by nickname").fill("zzz");
  await phone.getText("No riders found").waitFor();
  await phone.captureScreen("friends-search-empty");

  await phone.getButton("Clear search").click();
  await phone.getButton(/^Oriol/).click();
  await phone.getButton("Accept").waitFor();
  await phone.captureScreen("rider-request");

  await phone.getButton("Back").click();
  await phone.getButton(/^Jordi/).click();
  await phone.getButton("More actions").waitFor();
  await phone.captureScreen("rider-friend");

  await phone.getButton("More actions").click();
  await phone.captureScreen("rider-friend-menu");
  await phone.getButton(/^Remove friend/).click();
  await phone.getButton("Cancel").click();

  await phone.getButton("Back").click();
  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("friends-offline");

  await phone.page.getByLabel("Search by nickname").fill("neus");
  await phone.captureScreen("friends-search-offline");
});

test("Friends without content", async ({ apiUrl, createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const phone = await openPhone(marta, "/friends");
  await phone.getText("No friends yet").waitFor();
  await phone.captureScreen("friends-empty");

  await phone.page.route(`${apiUrl}/riders?*`, (route) => route.fulfill({ status: 500 }));
  await phone.page.getByLabel("Search by nickname").fill("jordi");
  await phone.getButton("Retry").waitFor();
  await phone.captureScreen("friends-error");

  await phone.page.route(`${apiUrl}/riders/*`, () => {});
  await phone.page.goto(`/riders/${marta.id}`);
  await phone.getButton("Back").waitFor();
  await phone.captureScreen("rider-loading");
});

test("reporting and blocking", async ({ createRider, openPhone }) => {
  const stranger = await createRider(LONG_NICKNAME);
  const phone = await openPhone(await createRider("Marta"), `/riders/${stranger.id}`);
  await phone.getButton("More actions").click();
  await phone.captureScreen("rider-menu");

  await phone.getText("Report rider").click();
  await phone.getText("Spam or a scam").click();
  await phone.page.getByLabel("Details (optional)").fill("Keeps advertising tyres.");
  await phone.captureScreen("report");

  await phone.getButton("Close").click();
  await phone.captureScreen("report-discard");

  await phone.getButton("Discard").click();
  await phone.getButton("More actions").click();
  await phone.getText(`Block ${LONG_NICKNAME}`).click();
  await phone.captureScreen("block");

  await phone.getButton("Block").click();
  await phone.getText("is blocked").waitFor();
  await phone.page.goto("/settings/blocked");
  await phone.getButton(`Unblock ${LONG_NICKNAME}`).waitFor();
  await phone.captureScreen("blocked-riders");

  await phone.getButton(`Unblock ${LONG_NICKNAME}`).click();
  await phone.getButton("Unblock").click();
  await phone.getText("You haven’t blocked anyone").waitFor();
  await phone.captureScreen("blocked-riders-empty");
});
