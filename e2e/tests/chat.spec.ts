import { postMessage, submitMessage } from "../support/chat";
import { expect, test } from "../support/fixtures";
import { createTour } from "../support/tours";

test("a message submitted offline survives a restart and is delivered once", async ({
  createRider,
  openPhone,
}) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createTour(marta, { members: [jordi] });
  const senderPhone = await openPhone(marta, `/tours/${tour.id}/chat`, { isOffline: true });
  const recipientPhone = await openPhone(jordi, `/tours/${tour.id}/chat`);
  await submitMessage(senderPhone, "Waiting at the top");
  await senderPhone.page.reload();
  await expect(senderPhone.getText("Waiting for connection")).toBeVisible();
  await expect(recipientPhone.getText("No messages yet")).toBeVisible();

  await senderPhone.updateDevice({ isOffline: false });

  await expect(senderPhone.getText(/^Sent /)).toBeVisible();
  await expect(recipientPhone.getText("Waiting at the top")).toHaveCount(1);
  expect((await jordi.callApi("GET", `/tours/${tour.id}/messages`)).items).toHaveLength(1);
});

test("more than a page of missed messages is there after reconnecting", async ({
  createRider,
  openPhone,
}) => {
  const [marta, jordi] = [await createRider("Marta"), await createRider("Jordi")];
  const tour = await createTour(marta, { members: [jordi] });
  const phone = await openPhone(marta, `/tours/${tour.id}/chat`);
  await expect(phone.getText("No messages yet")).toBeVisible();
  await phone.updateDevice({ isOffline: true });
  for (let number = 1; number <= 55; number++)
    await postMessage(jordi, tour.id, `Update ${number}.`);

  await phone.updateDevice({ isOffline: false });

  await expect(phone.getText("Update 55.")).toBeInViewport();
  await expect(phone.getText(/^Update \d+\.$/)).toHaveCount(55);
});
