import { act, screen } from "@testing-library/react-native";

import type { ServerFrame } from "../api/generated";
import type { LocationFix } from "../ports/LocationProvider";
import { buildPage } from "./factories";
import { buildLiveTour, RIDE_MEMBERS } from "./rideFactories";
import { createTestApp } from "./testApp";
import { advanceTime } from "./timers";
import { serveTour } from "./tourFactories";
import { pressButton } from "./userActions";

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
  return {
    ...app,
    emitFix: (fix: LocationFix) => act(() => location.emitFixes([fix])),
    emitFrame: (frame: ServerFrame) => act(() => socketTransport.emitFrame(frame)),
  };
}
