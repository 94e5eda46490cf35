import { act, fireEvent, screen } from "@testing-library/react-native";

import { acceptMessage, buildMessage } from "../../../testing/chatFactories";
import { buildErrorBody } from "../../../testing/factories";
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

it("reports a refusal in a toast after the drawer has closed", async () => {
  const { api } = await joinLiveRide();
  api.onPost("/tours/garraf/messages").reply(404, buildErrorBody("not_found"));
  await pressButton("Chat");
  await pressButton("Close");

  await pressButton("Signal");
  await pressButton("Wait for me");

  expect(screen.getByText(/^Message not sent/)).toBeOnTheScreen();
});

describe("Need help while offline", () => {
  async function queueHelpSignal() {
    const { adapters } = await joinLiveRide();
    act(() => adapters.network.setAvailable(false));
    await pressButton("Signal");
    await pressButton("Need help");
  }

  it("keeps saying that it is unsent", async () => {
    await queueHelpSignal();

    await advanceTime(30_000);

    expect(screen.getByText("Not sent yet")).toBeVisible();
  });

  it("tells the rider to call for help", async () => {
    await queueHelpSignal();

    expect(screen.getByText("In an emergency, call for help yourself.")).toBeVisible();
  });

  it("replaces the offline banner", async () => {
    await queueHelpSignal();

    expect(screen.queryByText("Offline · positions are paused")).toBeNull();
  });

  it("is marked as unsent in the drawer", async () => {
    await queueHelpSignal();

    await pressButton("Chat");

    expect(screen.getByTestId("signal-card")).toHaveTextContent(/Not sent yet/);
  });
});
