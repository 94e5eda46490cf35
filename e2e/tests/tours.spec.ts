import { postMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createFriendship } from "../support/friends";
import { signUp } from "../support/signIn";
import { createTour } from "../support/tours";

test("acceptance check 4: an invited friend is notified, and accepting joins them", async ({
  server,
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const jordi = await createRider("Jordi");
  await createFriendship(jordi, marta);
  const tour = await createTour(marta, { visibility: "invite_only" });
  const hostPhone = await openPhone(marta, `/tours/${tour.id}`);

  await hostPhone.getButton("Invite").click();
  await hostPhone.page.getByRole("checkbox", { name: "Jordi" }).click();
  await hostPhone.getButton("Send 1 invitation").click();

  await expect
    .poll(async () => (await server.get("/dev/pushes")).json())
    .toContainEqual({ userId: jordi.id, type: "invitation", targetId: tour.id });

  const friendPhone = await openPhone(jordi, "/notifications");
  await friendPhone.getText("invited you").click();
  await expect(friendPhone.getText("Marta invited you to ride along.")).toBeVisible();
  await friendPhone.getButton("Accept").click();

  await expect(hostPhone.page.getByRole("heading", { name: "Joined, 2" })).toBeVisible();
});

test("an approved join request reveals an invite-only tour", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const tour = await createTour(marta, { visibility: "invite_only" });
  const hostPhone = await openPhone(marta, `/tours/${tour.id}`);
  const requesterPhone = await openPhone(await createRider("Jordi"), `/tours/${tour.id}`);
  await expect(requesterPhone.getText("The route is private")).toBeVisible();

  await requesterPhone.getButton("Request to join").click();
  await hostPhone.getButton("Approve Jordi").click();

  await expect(requesterPhone.page.getByLabel("Begues on the map")).toBeVisible();
});

test("a shared link opens the tour after its recipient signs up", async ({
  server,
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const tour = await createTour(marta);
  const hostPhone = await openPhone(marta, `/tours/${tour.id}`);
  await hostPhone.page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await hostPhone.getButton("Share tour").click();
  await expect(hostPhone.getText("Copied")).toBeVisible();
  const sharedText = await hostPhone.page.evaluate(() => navigator.clipboard.readText());

  const guestPhone = await openPhone(null, sharedText.split(" ").at(-1));
  await signUp(guestPhone, server, "Jordi");

  await expect(guestPhone.getButton("Join tour")).toBeVisible();
});

test("a tour that was only listed opens offline after a restart", async ({
  createRider,
  openPhone,
}) => {
  const marta = await createRider("Marta");
  const jordi = await createRider("Jordi");
  const tour = await createTour(jordi, { members: [marta] });
  await postMessage(jordi, tour.id, "Full tanks, please");
  const phone = await openPhone(marta);
  const cacheKey = `accounts/${marta.id}/queryCache`;
  await expect
    .poll(() =>
      phone.page.evaluate((key) => localStorage.getItem(key)?.match(/(?<="_id":")\w+/g), cacheKey),
    )
    .toEqual(
      expect.arrayContaining(["listUpcomingTours", "getTour", "listTourMembers", "listMessages"]),
    );

  await phone.updateDevice({ isOffline: true });
  await phone.page.reload();
  await phone.getText("Your next ride").click();

  await expect(phone.page.getByLabel("Begues on the map")).toBeVisible();
  await expect(phone.page.getByRole("heading", { name: "Joined, 2" })).toBeVisible();
  await phone.getButton("Chat").click();
  await expect(phone.getText("Full tanks, please")).toBeVisible();
});
