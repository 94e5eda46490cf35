import { act, fireEvent, screen } from "@testing-library/react-native";

import { acceptMessage, buildMessage } from "../../../testing/chatFactories";
import { buildLiveTour, RIDE_MEMBERS } from "../../../testing/rideFactories";
import { advanceTime, createTestApp } from "../../../testing/testApp";
import { serveTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

async function joinRide() {
  const { api, adapters, renderRoute } = createTestApp();
  serveTour(api, buildLiveTour({ id: "tour" }), RIDE_MEMBERS);
  api.onGet("/tours/tour/messages").reply(200, { items: [], nextCursor: null });
  api.onPost("/tours/tour/messages").reply(acceptMessage);
  await renderRoute("/tours/tour/ride");
  await screen.findByText("Garraf bends");
  await pressButton("Join ride");
  act(() => adapters.socketTransport.acceptConnection());
  await advanceTime(100);
  return adapters;
}

it("counts a message as unread until the drawer opens", async () => {
  const { socketTransport } = await joinRide();
  act(() => socketTransport.emitFrame({ type: "chat", message: buildMessage("Regroup") }));
  await advanceTime(100);

  await pressButton("Chat, 1 unread");
  await pressButton("Close");

  expect(screen.getByLabelText("Chat")).toBeVisible();
});

it("keeps the draft when the drawer closes", async () => {
  await joinRide();
  await pressButton("Chat");
  fireEvent.changeText(screen.getByLabelText("Message"), "Lunch at");

  await pressButton("Close");
  await pressButton("Chat");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Lunch at");
});

it("confirms that a signal was sent", async () => {
  await joinRide();

  await pressButton("Signal");
  await pressButton("Wait for me");

  expect(screen.getByText("Sent to the group")).toBeVisible();
});

it("keeps saying that a signal is unsent while offline", async () => {
  const { network } = await joinRide();
  act(() => network.setAvailable(false));

  await pressButton("Signal");
  await pressButton("Need help");
  await advanceTime(30_000);

  expect(screen.getByText("Not sent yet. Waiting for connection")).toBeVisible();
});
