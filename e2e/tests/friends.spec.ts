import { expect, test } from "../support/fixtures";
import { createFriendship } from "../support/friends";
import { createTour } from "../support/tours";

test("two riders become friends through search and a notification", async ({
  createRider,
  openPhone,
}) => {
  const jordi = await createRider("Jordi");
  const martaPhone = await openPhone(await createRider("Marta"), "/friends");

  await martaPhone.page.getByLabel("Search by nickname").fill("jor");
  await martaPhone.getButton("Add Jordi").click();
  await expect(martaPhone.getButton("Withdraw request to Jordi")).toBeVisible();

  const jordiPhone = await openPhone(jordi);
  await jordiPhone.getButton("Notifications, 1 unread").click();
  await jordiPhone.getButton("Accept Marta’s friend request").click();
  await jordiPhone.getButton("Find friends").click();
  await expect(jordiPhone.getButton("Marta")).toBeVisible();

  await martaPhone.selectTab("Home");
  await martaPhone.getButton(/^Notifications/).click();
  await martaPhone.getText("Jordi accepted your friend request").click();
  await martaPhone.getButton("More actions").click();
  await expect(martaPhone.getButton(/^Remove friend/)).toBeVisible();
});

test("a blocked friend and their tour disappear", async ({ createRider, openPhone }) => {
  const marta = await createRider("Marta");
  const jordi = await createRider("Jordi");
  await createFriendship(marta, jordi);
  await createTour(jordi);
  const phone = await openPhone(marta);
  await expect(phone.getText("Garraf bends")).toBeVisible();

  await phone.selectTab("Friends");
  await phone.getButton("Jordi").click();
  await phone.getButton("More actions").click();
  await phone.getText("Block Jordi").click();
  await phone.getButton("Block").click();

  await expect(phone.getText("No friends yet")).toBeVisible();
  await phone.selectTab("Home");
  await expect(phone.getText("No tours yet — create one.")).toBeVisible();
});
