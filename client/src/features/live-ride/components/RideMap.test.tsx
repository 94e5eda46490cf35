import { fireEvent, screen } from "@testing-library/react-native";

import { buildFix } from "../../../testing/factories";
import { joinLiveRide } from "../../../testing/liveRide";
import { buildPositionFrame, buildRidingFix } from "../../../testing/rideFactories";
import { createTestApp } from "../../../testing/testApp";
import { buildMember } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

function getCamera() {
  return screen.getByTestId("map-surface").props.camera;
}

it("draws the route", async () => {
  await joinLiveRide();

  expect(screen.getAllByTestId("map-polyline")[0]?.props.path).toHaveLength(3);
});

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

it("shows when a rider was last seen once their fix is older than 60 s", async () => {
  const { emitFrame } = await joinLiveRide();

  emitFrame(buildPositionFrame({ pau: 100 }, { ts: Date.now() - 130_000 }));

  expect(screen.getByText("Pau · last seen 2 min ago")).toBeVisible();
});

it("shows the others to a rider who denied location", async () => {
  const app = createTestApp();
  app.adapters.permissions.statuses.location = "denied";
  const { emitFrame } = await joinLiveRide({ app });

  emitFrame(buildPositionFrame({ pau: 100 }));

  expect(screen.getByText("Pau · now")).toBeVisible();
});

it("renders only the marker of the rider who moved", async () => {
  const app = createTestApp();
  const renderMarker = jest.spyOn(app.adapters.map, "Marker");
  const { emitFrame } = await joinLiveRide({ app });
  emitFrame(buildPositionFrame({ jordi: 500, pau: 100 }));
  renderMarker.mockClear();

  emitFrame(buildPositionFrame({ pau: 160 }));

  expect(renderMarker.mock.calls.map(([props]) => props)).toMatchObject([
    { accessibilityLabel: "Pau · now" },
  ]);
});

it("moves a label above its marker when the rider's own marker would cover it", async () => {
  const { emitFix, emitFrame } = await joinLiveRide();
  emitFrame(buildPositionFrame({ pau: 250 }));

  emitFix(buildRidingFix(100));

  expect(screen.getByLabelText("Pau · now")).toHaveProp("appearanceKey", "Pau · now above");
});

it("moves a label above its marker when another rider would cover it", async () => {
  const { emitFrame } = await joinLiveRide();

  emitFrame(buildPositionFrame({ jordi: 100, pau: 250 }));

  expect(screen.getByLabelText("Pau · now")).toHaveProp("appearanceKey", "Pau · now above");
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

it("stops following the rider when the map is dragged", async () => {
  const { emitFix } = await joinLiveRide();
  fireEvent(screen.getByTestId("map-surface"), "pan");

  emitFix(buildRidingFix(100));

  expect(getCamera()).toBeNull();
});

it("follows the rider again after Re-centre", async () => {
  const { emitFix } = await joinLiveRide();
  fireEvent(screen.getByTestId("map-surface"), "pan");
  await pressButton("Re-centre");

  emitFix(buildFix({ lat: 41.32, lon: 2 }));

  expect(getCamera().center).toMatchObject({ lat: 41.32, lon: 2 });
});

it("frames every rider in the overview", async () => {
  const { emitFix, emitFrame } = await joinLiveRide();
  emitFix(buildRidingFix(0));
  emitFrame(buildPositionFrame({ pau: 3000 }));

  await pressButton("Show the whole group");

  expect(getCamera().bounds).toMatchObject({ south: 41.288, north: 41.332 });
});

it("opens on the position in a signal's link", async () => {
  await joinLiveRide({ query: "?lat=41.31&lon=2.01" });

  expect(getCamera().center).toEqual({ lat: 41.31, lon: 2.01 });
});

it("lets the screen sleep once the ride is minimised", async () => {
  const { adapters } = await joinLiveRide();
  const releaseLock = adapters.wakeLock.acquireLock.mock.results[0]?.value;

  await pressButton("Minimise the ride");

  expect(releaseLock).toHaveBeenCalled();
});
