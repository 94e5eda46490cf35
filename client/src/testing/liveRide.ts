import { act, fireEvent, screen } from "@testing-library/react-native";

import type { ServerFrame } from "../api/generated";
import type { LocationFix } from "../ports/LocationProvider";
import type { MapViewport } from "../ports/Map";
import { buildPage } from "./factories";
import { convertGridPoint } from "./guidanceRoutes";
import { buildLiveTour, RIDE_MEMBERS } from "./rideFactories";
import { createTestApp } from "./testApp";
import { advanceTime } from "./timers";
import { serveTour } from "./tourFactories";
import { pressButton } from "./userActions";

export function getCamera() {
  return screen.getByTestId("map-surface").props.camera;
}

/** By default, the map shows the route from its start to 1,000 m. */
export function emitViewport(overrides: Partial<MapViewport> = {}) {
  const viewport = {
    center: convertGridPoint([0, 500]),
    metersPerPoint: 2,
    width: 390,
    height: 500,
  };
  fireEvent(screen.getByTestId("map-surface"), "viewportChange", { ...viewport, ...overrides });
}

export async function openLiveRide({
  tour = buildLiveTour(),
  members = RIDE_MEMBERS,
  query = "",
  app = createTestApp(),
} = {}) {
  serveTour(app.api, tour, members);
  app.api.onGet("/tours/garraf/messages").reply(200, buildPage([]));
  await app.renderRoute(`/tours/garraf/ride${query}`);
  await screen.findByText("Garraf bends");
  return app;
}

export async function joinLiveRide(options?: Parameters<typeof openLiveRide>[0]) {
  const app = await openLiveRide(options);
  const { location, socketTransport } = app.adapters;
  await pressButton("Join ride");
  act(() => socketTransport.acceptConnection());
  await advanceTime(10);
  emitViewport();
  return {
    ...app,
    emitFix: (fix: LocationFix) => act(() => location.emitFixes([fix])),
    emitFrame: (frame: ServerFrame) => act(() => socketTransport.emitFrame(frame)),
  };
}
