import { postMessage } from "../support/chat";
import { test } from "../support/fixtures";
import { createFriendship } from "../support/friends";
import { createTour } from "../support/tours";

test("Notifications", async ({ createRider, openPhone }) => {
  const [marta, jordi, neus] = await Promise.all(["Marta", "Jordi", "Neus"].map(createRider));
  await createFriendship(marta, jordi);
  const cancelledTour = await createTour(jordi, { title: "Ordal at dawn", members: [marta] });
  await jordi.callApi("POST", `/tours/${cancelledTour.id}/cancel`);
  await createTour(marta, { visibility: "invite_only", members: [neus] });
  await marta.callApi("POST", "/notifications/read-all");
  const longTour = await createTour(jordi, {
    title: "Montserrat breakfast run and the long way home over El Ordal",
  });
  await jordi.callApi("POST", `/tours/${longTour.id}/invitations`, { userIds: [marta.id] });
  const chatTour = await createTour(neus, { members: [marta] });
  await postMessage(neus, chatTour.id, "Damp in the shade after Begues, so take it easy.");

  const phone = await openPhone(marta);
  await phone.getButton("Notifications, 2 unread").waitFor();
  await phone.captureScreen("notifications-bell");

  await phone.getButton("Notifications, 2 unread").click();
  await phone.getText("wrote in").waitFor();
  await phone.captureScreen("notifications");

  await phone.updateDevice({ isOffline: true });
  await phone.captureScreen("notifications-offline");
});

test("Notifications without entries or permission", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/notifications", {
    permissions: { notifications: "denied" },
  });
  await phone.getText("You’re all caught up").waitFor();
  await phone.captureScreen("notifications-empty-denied");
});
