import type { TourResponse } from "../../../api/generated";
import { buildTour } from "../../../testing/tourFactories";
import { listMenuItems } from "./menuItems";

it.each<[string, Partial<TourResponse>, string[]]>([
  ["marta", { status: "planned" }, ["edit", "copy", "exportGpx", "cancel"]],
  ["marta", { status: "live" }, ["copy", "exportGpx", "finish"]],
  ["marta", { status: "finished" }, ["copy", "exportGpx"]],
  ["jordi", { viewerStatus: "joined" }, ["copy", "exportGpx", "leave"]],
  ["jordi", { viewerStatus: null }, ["copy", "exportGpx"]],
])("offers %s on Marta’s tour with %j the items %j", (viewerId, overrides, expected) => {
  expect(listMenuItems(buildTour(overrides), viewerId)).toEqual(expected);
});
