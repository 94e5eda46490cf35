import type { TourResponse } from "../../../api/generated";
import { buildTour, buildTourPreview } from "../../../testing/tourFactories";
import { getPrimaryAction } from "./primaryAction";

const NOW = Date.parse("2027-01-16T07:00:00Z");

it.each<[Partial<TourResponse>, string]>([
  [{ startAt: "2027-01-16T09:00:01Z" }, "inviteFriends"],
  [{ startAt: "2027-01-16T09:00:00Z" }, "startRide"],
  [{ startAt: "2027-01-15T09:00:00Z" }, "startRide"],
  [{ status: "live" }, "joinRide"],
  [{ status: "finished" }, "rideAgain"],
])("offers the host of %j the action %s", (overrides, expected) => {
  expect(getPrimaryAction(buildTour(overrides), "marta", NOW)).toBe(expected);
});

it.each<[Partial<TourResponse>, string | null]>([
  [{ viewerStatus: null }, "join"],
  [{ viewerStatus: null, status: "live" }, "join"],
  [{ viewerStatus: null, status: "cancelled" }, "rideAgain"],
  [{ viewerStatus: "left", visibility: "friends" }, "join"],
  [{ viewerStatus: "left", visibility: "invite_only" }, "requestToJoin"],
  [{ viewerStatus: "requested", visibility: "invite_only" }, "withdrawRequest"],
  [{ viewerStatus: "requested", visibility: "public" }, "join"],
  [{ viewerStatus: "invited" }, "acceptInvitation"],
  [{ viewerStatus: "joined" }, "openChat"],
  [{ viewerStatus: "joined", status: "live" }, "joinRide"],
  [{ viewerStatus: "removed" }, null],
])("offers another rider on %j the action %s", (overrides, expected) => {
  expect(getPrimaryAction(buildTour(overrides), "jordi", NOW)).toBe(expected);
});

it("offers no copy of an ended tour whose route is hidden", () => {
  expect(getPrimaryAction(buildTourPreview({ status: "finished" }), "marta", NOW)).toBeNull();
});
