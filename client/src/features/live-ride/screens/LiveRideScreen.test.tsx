import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildRideFixes } from "../../../testing/courseFactories";
import { buildFix, buildRider } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { getCamera, joinLiveRide, openLiveRide } from "../../../testing/liveRide";
import { buildLiveTour, buildRidingFix, buildSignal } from "../../../testing/rideFactories";
import { createTestApp, type TestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

describe("before joining", () => {
  it("does not track a rider who only opens the link", async () => {
    const { adapters } = await openLiveRide();

    expect(adapters.location.mode).toBe("off");
  });

  it("shows where a linked signal was sent", async () => {
    await openLiveRide({ query: "?signal=need_fuel&lat=41.31&lon=2.01" });

    const pin = screen.getByLabelText("Where “Need fuel” was sent");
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

describe("at the destination", () => {
  const destinationFix = { ...convertGridPoint([1000, 5000]), courseDegrees: 90 };

  it("offers the host End ride", async () => {
    const { emitFix } = await joinLiveRide();

    emitFix(buildFix(destinationFix));

    expect(screen.getByRole("button", { name: "End ride" })).toBeVisible();
  });

  it("offers a member Leave ride", async () => {
    const { emitFix } = await joinLiveRide({ tour: buildLiveTour({ host: buildRider("Jordi") }) });
    emitFix(buildFix(destinationFix));

    fireEvent.press(screen.getByLabelText("Leave ride"));

    expect(screen.getByText("Leave the ride?")).toBeOnTheScreen();
  });
});

describe("when the host ends the ride", () => {
  it("shows no toast on Live Ride", async () => {
    const { emitFrame } = await joinLiveRide();

    emitFrame({ type: "tour_status", status: "finished" });
    await advanceTime(100);

    expect(screen.queryByText(/^The ride has ended/)).toBeNull();
  });

  it("shows a toast on another screen", async () => {
    const { emitFrame } = await joinLiveRide();
    await pressButton("Minimise the ride");

    emitFrame({ type: "tour_status", status: "finished" });
    await advanceTime(100);

    expect(screen.getByText(/^The ride has ended/)).toBeOnTheScreen();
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

    expect(screen.getByText("Byway doesn’t call emergency services.")).toBeVisible();
  });

  it.each([
    [0, "1.2 km behind · Show on map"],
    [500, "Off route · Show on map"],
  ])("describes a signal from %i m beside the route as %s", async (offsetM, expectedText) => {
    const { emitFix, emitFrame } = await joinLiveRide();
    emitFix(buildRidingFix(2000));
    const position = convertGridPoint([offsetM, 800]);

    emitFrame({ type: "chat", message: { ...buildSignal("Pau", "need_help"), position } });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it("names a tapped signal on its pin", async () => {
    const { emitFrame } = await joinLiveRide();
    emitFrame({ type: "chat", message: buildSignal("Pau", "need_help") });

    await pressButton(/Pau needs help/);

    expect(screen.getByLabelText("Where “Need help” was sent")).toBeVisible();
  });

  it("shows where a tapped signal was sent", async () => {
    const { emitFrame } = await joinLiveRide();
    emitFrame({ type: "chat", message: buildSignal("Pau", "need_fuel") });

    await pressButton(/Pau needs fuel/);

    expect(getCamera().center).toEqual({ lat: 41.31, lon: 2 });
  });

  it("removes any other signal after 30 s", async () => {
    const { emitFrame } = await joinLiveRide();
    emitFrame({ type: "chat", message: buildSignal("Pau", "need_fuel") });
    const banner = screen.getByText("Pau needs fuel");

    await advanceTime(31_000);

    expect(banner).not.toBeOnTheScreen();
  });
});

it("tells a rider who denied location that the group cannot see them", async () => {
  const app = createTestApp();
  app.adapters.permissions.statuses.location = "denied";

  await joinLiveRide({ app });

  expect(screen.getByText(/Location is off.+they can’t see you/)).toBeVisible();
});

describe("with the microphone on", () => {
  async function joinUnmuted() {
    const ride = await joinLiveRide();
    await pressButton("Unmute");
    return ride;
  }

  function getSharingState({ adapters: { location, webRtc } }: TestApp) {
    return { trackingMode: location.mode, openMicrophoneCount: webRtc.openMicrophoneCount };
  }

  it("keeps sharing when the ride is minimized", async () => {
    const ride = await joinUnmuted();

    await pressButton("Minimise the ride");

    expect(getSharingState(ride)).toEqual({ trackingMode: "background", openMicrophoneCount: 1 });
  });

  it("says so in the bar above the tabs", async () => {
    await joinUnmuted();

    await pressButton("Minimise the ride");

    expect(screen.getByText("Live ride · Mic on")).toBeVisible();
  });

  it("stops sharing once Leave ride is confirmed", async () => {
    const ride = await joinUnmuted();
    await pressButton("Leave ride");

    fireEvent.press(within(screen.getByLabelText("Leave the ride?")).getByText("Leave ride"));
    await advanceTime(0);

    expect(getSharingState(ride)).toEqual({ trackingMode: "off", openMicrophoneCount: 0 });
  });

  it("stops sharing when the app is swiped away", async () => {
    const ride = await joinUnmuted();

    screen.unmount();
    await advanceTime(0);

    expect(getSharingState(ride)).toEqual({ trackingMode: "off", openMicrophoneCount: 0 });
  });

  it("keeps sharing when a link leads to an unknown screen", async () => {
    const ride = await joinUnmuted();

    act(() => router.navigate("/unknown"));
    await advanceTime(0);

    expect(getSharingState(ride)).toEqual({ trackingMode: "background", openMicrophoneCount: 1 });
  });
});

describe("swiping the app away during a recording", () => {
  async function emitFixesAfterUnmount() {
    const { adapters } = await joinLiveRide();
    await pressButton("Record");
    const appendPoints = jest.spyOn(adapters.createTrackStorage("marta"), "appendPoints");
    screen.unmount();
    await advanceTime(0);
    adapters.location.emitFixes(buildRideFixes(500));
    await advanceTime(0);
    return { appendPoints, sentPositions: adapters.socketTransport.listSentFrames("position") };
  }

  it("keeps storing points", async () => {
    const { appendPoints } = await emitFixesAfterUnmount();

    expect(appendPoints).toHaveBeenCalled();
  });

  it("sends the group no more positions", async () => {
    const { sentPositions } = await emitFixesAfterUnmount();

    expect(sentPositions).toEqual([]);
  });
});

describe("a minimized ride", () => {
  it("does not mention a muted microphone in the bar above the tabs", async () => {
    await joinLiveRide();

    await pressButton("Minimise the ride");

    expect(screen.getByText("Live ride")).toBeVisible();
  });

  it("opens again from the bar", async () => {
    const { getPathname } = await joinLiveRide();
    await pressButton("Minimise the ride");

    await pressButton(/^Live ride/);

    expect(getPathname()).toBe("/tours/garraf/ride");
  });

  it("lets the screen sleep", async () => {
    const { adapters } = await joinLiveRide();
    const releaseLock = adapters.wakeLock.acquireLock.mock.results[0]?.value;

    await pressButton("Minimise the ride");

    expect(releaseLock).toHaveBeenCalled();
  });
});
