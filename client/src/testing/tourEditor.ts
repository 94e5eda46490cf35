import { fireEvent, screen } from "@testing-library/react-native";

import type { PlaceResponse, RouteResponse } from "../api/generated";
import { type Coordinate, encodePolyline } from "../core/geometry";
import { createTestApp } from "./testApp";
import { advanceTime } from "./timers";

function buildTown(name: string, lat: number, lon: number): PlaceResponse {
  return { name, kind: "town", locality: null, lat, lon };
}

export const GAVA = buildTown("Gavà", 41.305, 2.006);
export const BEGUES = buildTown("Begues", 41.333, 1.925);
export const GELIDA = buildTown("Gelida", 41.441, 1.863);
const TOWNS = [GAVA, BEGUES, GELIDA];

/** A straight line through `points`, in legs of 10 km and 15 minutes. */
export function buildRoute(points: Coordinate[]): RouteResponse {
  const legs = points.slice(1).map(() => ({ distanceM: 10_000, durationS: 900, maneuvers: [] }));
  return {
    polyline: encodePolyline(points),
    distanceM: legs.length * 10_000,
    durationS: legs.length * 900,
    legs,
  };
}

/** A test app whose server knows the three towns and finds every route. */
export function createEditorApp() {
  const app = createTestApp();
  app.api.onPost("/route").reply(({ data }) => [200, buildRoute(JSON.parse(data).points)]);
  app.api
    .onGet("/places")
    .reply(({ params }) => [200, TOWNS.filter((town) => town.name.startsWith(params.q))]);
  app.api.onGet("/places/nearest").reply(({ params }) => {
    const town = TOWNS.find(({ lat }) => Math.abs(lat - params.lat) < 0.01);
    return town ? [200, town] : [404];
  });
  return app;
}

export async function longPressMap(...points: Coordinate[]) {
  for (const { lat, lon } of points) {
    fireEvent(screen.getByTestId("map-surface"), "longPress", { lat, lon });
    await advanceTime(10);
  }
}

export function listWaypointNames() {
  return screen
    .queryAllByLabelText(/ on the map$/)
    .map((pin) => pin.props.accessibilityLabel.replace(" on the map", ""));
}

export function listMapLines() {
  return screen.queryAllByTestId("map-polyline").map((line) => line.props);
}
