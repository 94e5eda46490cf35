import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { buildRider } from "../../../testing/factories";
import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { getCamera, joinLiveRide } from "../../../testing/liveRide";
import { buildLiveTour, buildPositionFrame, buildRidingFix } from "../../../testing/rideFactories";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

it("lists the riders in route order, with their gaps", async () => {
  const { emitFix, emitFrame } = await joinLiveRide();
  emitFix(buildRidingFix(2000));
  emitFrame(buildPositionFrame({ jordi: 800, pau: 2400 }));

  await pressButton("3 of 3 live");

  const gaps = screen.getAllByText(/ahead|^You$|behind/).map((text) => text.props.children);
  expect(gaps).toEqual(["400 m ahead", "You", "1.2 km behind"]);
});

it.each([
  [true, "No signal · last seen 2 min ago"],
  [false, "Unknown · last seen 2 min ago"],
])("when this phone's network is %s, describes a silent rider as %s", async (isAvailable, text) => {
  const { adapters, emitFrame } = await joinLiveRide();
  emitFrame(buildPositionFrame({ pau: 100 }, { ts: Date.now() - 130_000 }));
  act(() => adapters.network.setAvailable(isAvailable));

  await pressButton("Show the riders");

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("counts no rider as live while this phone is offline", async () => {
  const { adapters } = await joinLiveRide();

  act(() => adapters.network.setAvailable(false));

  expect(screen.getByRole("button", { name: "3 riders" })).toBeVisible();
});

it("does not render a row when another rider moves", async () => {
  const { emitFix, emitFrame } = await joinLiveRide();
  emitFix(buildRidingFix(2000));
  emitFrame(buildPositionFrame({ jordi: 800, pau: 2400 }));
  await pressButton("3 of 3 live");
  // Each render gives an element a new props object.
  const previousProps = screen.getByText("1.2 km behind").props;

  emitFrame(buildPositionFrame({ pau: 2600 }));

  expect(screen.getByText("1.2 km behind").props).toBe(previousProps);
});

it("silences speech with its switch", async () => {
  const { adapters, emitFix } = await joinLiveRide();
  await pressButton("Show the riders");

  fireEvent.press(screen.getByRole("switch", { name: "Spoken guidance" }));
  emitFix(buildRidingFix(4600));

  expect(adapters.speech.speakText).not.toHaveBeenCalled();
});

it("shows a tapped rider on the map", async () => {
  const { emitFrame } = await joinLiveRide();
  emitFrame(buildPositionFrame({ pau: 100 }));
  await pressButton("Show the riders");

  fireEvent.press(within(screen.getByLabelText("1 of 3 live")).getByText("Pau"));

  expect(getCamera().center).toMatchObject(convertGridPoint([0, 100]));
});

describe("End ride", () => {
  it("is offered only to the host", async () => {
    await joinLiveRide({ tour: buildLiveTour({ host: buildRider("Jordi") }) });

    await pressButton("Show the riders");

    expect(screen.queryByRole("button", { name: "End ride" })).toBeNull();
  });

  it("is disabled while offline, and says why", async () => {
    const { adapters } = await joinLiveRide();
    await pressButton("Show the riders");

    act(() => adapters.network.setAvailable(false));

    expect(screen.getByRole("button", { name: "Reconnect to end the ride" })).toBeDisabled();
  });

  it.each([
    [200, "off"],
    [503, "background"],
  ])("after a response of %i, leaves the tracking mode %s", async (status, expectedMode) => {
    const { adapters, api } = await joinLiveRide();
    api.onPost("/tours/garraf/finish").reply(status, buildLiveTour({ status: "finished" }));
    await pressButton("Show the riders");
    await pressButton("End ride");

    // The testing library treats each of two open sheets as hidden by the other.
    fireEvent.press(screen.getByText("End for everyone", { includeHiddenElements: true }));
    await advanceTime(100);

    expect(adapters.location.mode).toBe(expectedMode);
  });
});
