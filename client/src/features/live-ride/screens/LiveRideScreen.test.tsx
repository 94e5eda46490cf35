import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { buildFix, buildRider } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { joinLiveRide, openLiveRide } from "../../../testing/liveRide";
import {
  buildLiveTour,
  buildPositionFrame,
  buildRidingFix,
  buildSignal,
} from "../../../testing/rideFactories";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

function getCamera() {
  return screen.getByTestId("map-surface").props.camera;
}

describe("before joining", () => {
  it("does not track a rider who only opens the link", async () => {
    const { adapters } = await openLiveRide();

    expect(adapters.location.mode).toBe("off");
  });

  it("shows where a linked signal was sent", async () => {
    await openLiveRide({ query: "?lat=41.31&lon=2.01" });

    const pin = screen.getByLabelText("Where the signal was sent");
    expect(pin).toHaveProp("coordinate", { lat: 41.31, lon: 2.01 });
  });

  it("explains that a finished ride has ended", async () => {
    await openLiveRide({ tour: buildLiveTour({ status: "finished" }) });

    expect(screen.getByText("This ride has ended")).toBeVisible();
  });
});

it("marks the notification of the ride's start read on joining", async () => {
  const { api } = await joinLiveRide();

  expect(listRequestBodies(api, "post", "/notifications/read")).toEqual([
    { type: "tour_started", targetId: "garraf" },
  ]);
});

describe("guidance", () => {
  it("shows the next turn and its distance", async () => {
    const { emitFix } = await joinLiveRide();

    emitFix(buildRidingFix(3800));

    expect(screen.getByTestId("guidance")).toHaveTextContent("1.2 kmTurn right onto BV-2041");
  });

  it("shows the speed, the distance to go and the arrival time", async () => {
    jest.setSystemTime(new Date(2027, 0, 16, 9, 0, 30));
    const { emitFix } = await joinLiveRide();

    emitFix(buildRidingFix(3000));

    expect(screen.getByLabelText("Speed 72 km/h")).toBeVisible();
    expect(screen.getByLabelText("To go 3.0 km")).toBeVisible();
    expect(screen.getByLabelText("Arrival 09:05")).toBeVisible();
  });

  it("offers directions to a rider who sets out from the destination", async () => {
    const { emitFix } = await joinLiveRide();
    emitFix(buildFix(convertGridPoint([1000, 5000])));

    emitFix(buildFix(convertGridPoint([1000, 4000])));

    expect(screen.getByRole("button", { name: /Directions to Gavà/ })).toBeVisible();
  });

  it("hands the meeting point to a navigation app", async () => {
    const { adapters, emitFix } = await joinLiveRide();
    emitFix(buildFix(convertGridPoint([-4000, 0])));

    await pressButton(/Directions to Gavà/);

    expect(adapters.navigationApps.openDirections).toHaveBeenCalledWith({ lat: 41.3, lon: 2 });
  });
});

describe("signals", () => {
  it("keeps a call for help on screen", async () => {
    const { emitFrame } = await joinLiveRide();

    emitFrame({ type: "chat", message: buildSignal("Pau", "need_help") });
    await advanceTime(31_000);

    expect(screen.getByText("Pau needs help")).toBeOnTheScreen();
  });

  it("says that a call for help does not reach emergency services", async () => {
    const { emitFrame } = await joinLiveRide();

    emitFrame({ type: "chat", message: buildSignal("Pau", "need_help") });

    expect(screen.getByRole("button", { name: /Pau needs help/ })).toHaveTextContent(
      /doesn’t call emergency services/,
    );
  });

  it("removes any other signal after 30 s", async () => {
    const { emitFrame } = await joinLiveRide();
    emitFrame({ type: "chat", message: buildSignal("Pau", "need_fuel") });
    const banner = screen.getByText("Pau needs fuel");

    await advanceTime(31_000);

    expect(banner).not.toBeOnTheScreen();
  });
});

describe("the roster", () => {
  it("lists the riders in route order, with their gaps", async () => {
    const { emitFix, emitFrame } = await joinLiveRide();
    emitFix(buildRidingFix(2000));
    emitFrame(buildPositionFrame({ jordi: 800, pau: 2400 }));

    await pressButton("3 of 3 live");

    const gaps = screen.getAllByText(/ahead|\(you\)|behind/).map((text) => text.props.children);
    expect(gaps).toEqual(["400 m ahead", "Marta (you)", "1.2 km behind"]);
  });

  it.each([
    [true, "No signal · last seen 2 min ago"],
    [false, "Unknown · last seen 2 min ago"],
  ])(
    "when this phone's network is %s, describes a silent rider as %s",
    async (isAvailable, text) => {
      const { adapters, emitFrame } = await joinLiveRide();
      emitFrame(buildPositionFrame({ pau: 100 }, { ts: Date.now() - 130_000 }));
      act(() => adapters.network.setAvailable(isAvailable));

      await pressButton("Show the riders");

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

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

    fireEvent(screen.getByLabelText("Spoken guidance"), "valueChange", false);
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

  it("offers End ride only to the host", async () => {
    await joinLiveRide({ tour: buildLiveTour({ host: buildRider("Jordi") }) });

    await pressButton("Show the riders");

    expect(screen.queryByRole("button", { name: "End ride" })).toBeNull();
  });
});
