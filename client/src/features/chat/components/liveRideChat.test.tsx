import { act, fireEvent, screen } from "@testing-library/react-native";

import { acceptMessage, buildMessage } from "../../../testing/chatFactories";
import { joinLiveRide } from "../../../testing/liveRide";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

async function receiveMessageDuringRide() {
  const { emitFrame } = await joinLiveRide();
  emitFrame({ type: "chat", message: buildMessage("Regroup", { tourId: "garraf" }) });
  await advanceTime(100);
}

it("counts a message as unread while the drawer is closed", async () => {
  await receiveMessageDuringRide();

  expect(screen.getByLabelText("Chat, 1 unread")).toBeVisible();
});

it("clears the unread count when the drawer opens", async () => {
  await receiveMessageDuringRide();

  await pressButton(/^Chat/);
  await pressButton("Close");

  expect(screen.getByLabelText("Chat")).toBeVisible();
});

it("keeps the draft when the drawer closes", async () => {
  await joinLiveRide();
  await pressButton("Chat");
  fireEvent.changeText(screen.getByLabelText("Message"), "Lunch at");

  await pressButton("Close");
  await pressButton("Chat");

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Lunch at");
});

it("confirms that a signal was sent", async () => {
  const { api } = await joinLiveRide();
  api.onPost("/tours/garraf/messages").reply(acceptMessage);

  await pressButton("Signal");
  await pressButton("Wait for me");

  expect(screen.getByText("Sent to the group")).toBeVisible();
});

it("keeps saying that a signal is unsent while offline", async () => {
  const { adapters } = await joinLiveRide();
  act(() => adapters.network.setAvailable(false));

  await pressButton("Signal");
  await pressButton("Need help");
  await advanceTime(30_000);

  expect(screen.getByText("Not sent yet. Waiting for connection")).toBeVisible();
});
