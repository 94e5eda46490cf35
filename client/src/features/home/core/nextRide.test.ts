import { buildTour } from "../../../testing/tourFactories";
import { describeNextRide, findNextRide } from "./nextRide";

const NOW = Date.parse("2027-01-14T08:00:00");

it("skips a tour to which the rider is only invited", () => {
  const tours = [buildTour({ id: "first", viewerStatus: "invited" }), buildTour({ id: "second" })];

  expect(findNextRide(tours)?.id).toBe("second");
});

it("prefers a live ride to an earlier planned one", () => {
  const tours = [buildTour({ id: "first" }), buildTour({ id: "second", status: "live" })];

  expect(findNextRide(tours)?.id).toBe("second");
});

it.each([
  ["2027-01-14T07:30:00", "Your next ride · ready to start", "Thu 07:30"],
  ["2027-01-14T08:20:00", "Your next ride · in 20 min", "Thu 08:20"],
  ["2027-01-14T11:00:00", "Your next ride · in 3 h", "Thu 11:00"],
  ["2027-01-15T07:00:00", "Your next ride · tomorrow", "Fri 07:00"],
  ["2027-01-16T09:00:00", "Your next ride · in 2 days", "Sat 09:00"],
  ["2027-01-23T09:00:00", "Your next ride · in 9 days", "Sat 23 Jan"],
])("describes a start at %s as “%s”", (startAt, heading, detail) => {
  expect(describeNextRide(buildTour({ startAt }), NOW)).toEqual({ heading, detail });
});
