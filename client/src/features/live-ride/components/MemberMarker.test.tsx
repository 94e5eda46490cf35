import { fireEvent, screen } from "@testing-library/react-native";

import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { emitViewport, getCamera, joinLiveRide } from "../../../testing/liveRide";
import { buildPositionFrame, buildRidingFix } from "../../../testing/rideFactories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { buildMember } from "../../../testing/tourFactories";
import { COLORS_BY_THEME } from "../../../theme/colors";
import { getRiderColor } from "../../../theme/riderColors";

function queryLabel(text: string) {
  // Screen readers get the same text from the rider's disc.
  return screen.queryByText(text, { includeHiddenElements: true });
}

function getOnlyLabel() {
  return screen.getByTestId("marker-label", { includeHiddenElements: true });
}

it.each([
  ["granted", 1],
  ["denied", 0],
] as const)("with location %s, shows %i own marker", async (status, expectedCount) => {
  const app = createTestApp();
  app.adapters.permissions.statuses.location = status;
  const { emitFix } = await joinLiveRide({ app });

  emitFix(buildRidingFix(100));

  expect(screen.queryAllByLabelText("Your position")).toHaveLength(expectedCount);
});

it.each([
  [0, "Pau · now"],
  [17_000, "Pau · 15 s"],
  [130_000, "Pau · last seen 2 min ago"],
])("labels a fix that is %i ms old %s", async (ageMs, expectedText) => {
  const { emitFrame } = await joinLiveRide();

  emitFrame(buildPositionFrame({ pau: 500 }, { ts: Date.now() - ageMs }));

  expect(queryLabel(expectedText)).toBeOnTheScreen();
});

it.each([
  [59_000, getRiderColor(2).fill],
  [62_000, COLORS_BY_THEME.light.inactive],
])(
  "%i ms after a rider's last fix, fills their disc with %s",
  async (elapsedMs, backgroundColor) => {
    const { emitFrame } = await joinLiveRide();
    emitFrame(buildPositionFrame({ pau: 500 }));

    await advanceTime(elapsedMs);

    expect(screen.getByTestId("marker-disc")).toHaveStyle({ backgroundColor });
  },
);

it("marks the rider who is speaking", async () => {
  const { emitFrame } = await joinLiveRide();
  emitFrame(buildPositionFrame({ pau: 500 }));

  emitFrame({ type: "speaking", userIds: ["pau"] });

  expect(screen.getByLabelText("Pau · now · speaking")).toBeVisible();
});

it("shows the others to a rider who denied location", async () => {
  const app = createTestApp();
  app.adapters.permissions.statuses.location = "denied";
  const { emitFrame } = await joinLiveRide({ app });

  emitFrame(buildPositionFrame({ pau: 100 }));

  expect(screen.getByLabelText("Pau · now")).toBeVisible();
});

it("renders only the marker of the rider who moved", async () => {
  const app = createTestApp();
  const renderMarker = jest.spyOn(app.adapters.map, "Marker");
  const { emitFrame } = await joinLiveRide({ app });
  emitFrame(buildPositionFrame({ jordi: 500, pau: 200 }));
  renderMarker.mockClear();

  emitFrame(buildPositionFrame({ pau: 260 }));

  const coordinate = convertGridPoint([0, 260]);
  // The disc and the label are one marker each.
  expect(renderMarker.mock.calls.map(([props]) => props)).toMatchObject([
    { coordinate },
    { coordinate },
  ]);
});

describe("2 s after the others reported", () => {
  async function joinMovingGroup() {
    const app = createTestApp();
    const renderMarker = jest.spyOn(app.adapters.map, "Marker");
    const ride = await joinLiveRide({ app });
    ride.emitFrame(buildPositionFrame({ jordi: 500, pau: 200 }, { ts: Date.now() - 2000 }));
    ride.emitFix({ ...buildRidingFix(100), ts: Date.now() });
    renderMarker.mockClear();
    return { ...ride, renderMarker };
  }

  it("draws a rider where their speed puts them", async () => {
    await joinMovingGroup();

    const { coordinate } = screen.getByLabelText("Pau · now").props;
    expect(coordinate.lat).toBeCloseTo(convertGridPoint([0, 240]).lat, 5);
  });

  it("centers the camera on a tapped rider's marker", async () => {
    await joinMovingGroup();

    fireEvent.press(screen.getByLabelText("Pau · now"));

    expect(getCamera().center.lat).toBeCloseTo(convertGridPoint([0, 240]).lat, 5);
  });

  it("renders no other rider's marker for a position", async () => {
    const { emitFrame, renderMarker } = await joinMovingGroup();

    emitFrame(buildPositionFrame({ pau: 260 }));

    const labels = renderMarker.mock.calls.flatMap(([props]) => props.accessibilityLabel ?? []);
    expect(labels).toEqual(["Pau · now"]);
  });
});

it("renders no marker for a camera movement that changes no label", async () => {
  const app = createTestApp();
  const renderMarker = jest.spyOn(app.adapters.map, "Marker");
  const { emitFrame } = await joinLiveRide({ app });
  emitFrame(buildPositionFrame({ jordi: 500, pau: 200 }));
  renderMarker.mockClear();

  emitViewport({ center: convertGridPoint([0, 480]) });

  expect(renderMarker).not.toHaveBeenCalled();
});

it("moves a label above its marker when the rider's own marker is below", async () => {
  const { emitFix, emitFrame } = await joinLiveRide();
  emitFrame(buildPositionFrame({ pau: 500 }));

  emitFix(buildRidingFix(430));

  expect(getOnlyLabel()).toHaveStyle({ top: -37 });
});

it("moves a label above its marker when a signal's pin is below", async () => {
  const { lat, lon } = convertGridPoint([0, 430]);
  const { emitFrame } = await joinLiveRide({ query: `?signal=need_fuel&lat=${lat}&lon=${lon}` });

  emitFrame(buildPositionFrame({ pau: 500 }));

  expect(getOnlyLabel()).toHaveStyle({ top: -37 });
});

it("moves a label above its marker when the camera brings it to the bottom edge", async () => {
  const { emitFrame } = await joinLiveRide();
  emitFrame(buildPositionFrame({ pau: 500 }));

  emitViewport({ center: convertGridPoint([0, 950]) });

  expect(getOnlyLabel()).toHaveStyle({ top: -37 });
});

describe("with more riders in one spot than labels fit", () => {
  async function joinCrowdedRide() {
    const members = Array.from({ length: 12 }, (_, index) => buildMember(`Rider${index}`));
    const ride = await joinLiveRide({ members });
    ride.emitFrame(
      buildPositionFrame(Object.fromEntries(members.map(({ userId }) => [userId, 500]))),
    );
    return ride;
  }

  it("leaves out a late member's label", async () => {
    await joinCrowdedRide();

    expect(queryLabel("Rider10 · now")).toBeNull();
  });

  it.each([
    ["first", 501],
    ["last", 499],
  ])("labels the %s rider on the route", async (_order, progressM) => {
    const { emitFrame } = await joinCrowdedRide();

    emitFrame(buildPositionFrame({ rider10: progressM }));

    expect(queryLabel("Rider10 · now")).toBeOnTheScreen();
  });

  it("shows the age of every stale rider, with or without a label", async () => {
    await joinCrowdedRide();

    await advanceTime(70_000);

    expect(screen.getAllByText(/1 min/, { includeHiddenElements: true })).toHaveLength(12);
  });

  it("labels a tapped rider", async () => {
    await joinCrowdedRide();

    fireEvent.press(screen.getByLabelText("Rider10 · now"));

    expect(queryLabel("Rider10 · now")).toBeOnTheScreen();
  });

  it("labels a rider who speaks", async () => {
    const { emitFrame } = await joinCrowdedRide();

    emitFrame({ type: "speaking", userIds: ["rider10"] });

    expect(queryLabel("Rider10 · now")).toBeOnTheScreen();
  });

  it("labels a rider whose position is stale", async () => {
    const { emitFrame } = await joinCrowdedRide();

    emitFrame(buildPositionFrame({ rider10: 500 }, { ts: Date.now() - 130_000 }));

    expect(queryLabel("Rider10 · last seen 2 min ago")).toBeOnTheScreen();
  });
});

it("draws at most 32 of 200 riders", async () => {
  const members = Array.from({ length: 200 }, (_, index) => buildMember(`Rider${index}`));
  const { emitFrame } = await joinLiveRide({ members });

  emitFrame(
    buildPositionFrame(
      Object.fromEntries(members.map(({ userId }, index) => [userId, index * 20])),
    ),
  );

  expect(screen.getAllByLabelText(/· now/).length).toBeLessThanOrEqual(32);
});
