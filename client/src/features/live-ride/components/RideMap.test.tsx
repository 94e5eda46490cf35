import { fireEvent, screen } from "@testing-library/react-native";

import { buildFix } from "../../../testing/factories";
import { convertGridPoint } from "../../../testing/guidanceRoutes";
import { getCamera, joinLiveRide } from "../../../testing/liveRide";
import { buildPositionFrame, buildRidingFix } from "../../../testing/rideFactories";
import { createTestApp } from "../../../testing/testApp";
import { pressButton } from "../../../testing/userActions";

it("draws the route", async () => {
  await joinLiveRide();

  expect(screen.getAllByTestId("map-polyline")[0]?.props.path).toHaveLength(3);
});

it("starts the bright line at the last 150 m step behind the rider", async () => {
  const { emitFix } = await joinLiveRide();

  emitFix(buildRidingFix(1000));

  const [start] = screen.getAllByTestId("map-polyline").at(-1)?.props.path ?? [];
  expect(start.lat).toBeCloseTo(convertGridPoint([0, 900]).lat, 5);
});

it("dims the whole route on arrival", async () => {
  const { emitFix } = await joinLiveRide();

  emitFix(buildFix({ ...convertGridPoint([980, 5000]), courseDegrees: 90 }));

  const [start] = screen.getAllByTestId("map-polyline").at(-1)?.props.path ?? [];
  expect(start.lon).toBeCloseTo(convertGridPoint([1000, 5000]).lon, 4);
});

it("does not render the route again within one step", async () => {
  const app = createTestApp();
  const renderPolyline = jest.spyOn(app.adapters.map, "Polyline");
  const { emitFix } = await joinLiveRide({ app });
  emitFix(buildRidingFix(1000));
  renderPolyline.mockClear();

  emitFix(buildRidingFix(1020));

  expect(renderPolyline).not.toHaveBeenCalled();
});

it("follows the rider", async () => {
  const { emitFix } = await joinLiveRide();

  emitFix(buildRidingFix(100));

  expect(getCamera().center).toMatchObject(convertGridPoint([0, 100]));
});

it("stops following the rider when the map is dragged or zoomed", async () => {
  const { emitFix } = await joinLiveRide();
  fireEvent(screen.getByTestId("map-surface"), "gesture");

  emitFix(buildRidingFix(100));

  expect(getCamera()).toBeNull();
});

it("follows the rider again after Re-centre", async () => {
  const { emitFix } = await joinLiveRide();
  fireEvent(screen.getByTestId("map-surface"), "gesture");
  await pressButton("Re-centre");

  emitFix(buildFix({ lat: 41.32, lon: 2 }));

  expect(getCamera().center).toMatchObject({ lat: 41.32, lon: 2 });
});

it("frames every rider in the overview", async () => {
  const { emitFix, emitFrame } = await joinLiveRide();
  emitFix(buildRidingFix(0));
  emitFrame(buildPositionFrame({ pau: 3000 }));

  await pressButton("Show the whole group");

  expect(getCamera().bounds).toMatchObject({ south: 41.2835, north: 41.3275 });
});

it("opens on the position in a signal's link", async () => {
  await joinLiveRide({ query: "?signal=need_fuel&lat=41.31&lon=2.01" });

  expect(getCamera().center).toEqual({ lat: 41.31, lon: 2.01 });
});
