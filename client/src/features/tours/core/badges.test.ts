import type { TourResponse } from "../../../api/generated";
import { buildTour } from "../../../testing/tourFactories";
import { getCardBadge } from "./badges";

it.each<[string, Partial<TourResponse>, string | undefined]>([
  ["marta", { status: "planned" }, "Hosting"],
  ["marta", { status: "live" }, "Live"],
  ["jordi", { status: "cancelled" }, "Cancelled"],
  ["jordi", { viewerStatus: "joined" }, "Joined"],
  ["jordi", { viewerStatus: "invited" }, "Invited"],
  ["jordi", { viewerStatus: "left" }, undefined],
])("shows %s on Marta’s tour with %j the badge %s", (viewerId, overrides, expected) => {
  expect(getCardBadge(buildTour(overrides), viewerId)?.label).toBe(expected);
});
