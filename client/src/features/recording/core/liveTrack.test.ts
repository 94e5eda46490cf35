import { buildRideFixes } from "../../../testing/courseFactories";
import { addPointToLiveTrack, EMPTY_LIVE_TRACK } from "./liveTrack";

function buildPoints(distanceM: number, fromM = 0) {
  return buildRideFixes(distanceM, { fromM }).map(({ lat, lon, ts }) => ({
    lat,
    lon,
    ts,
    alt: null,
    segmentIndex: 0,
  }));
}

it("completes a line after 500 points and continues from its end", () => {
  const track = buildPoints(5000).reduce(addPointToLiveTrack, EMPTY_LIVE_TRACK);

  expect(track.completedLines).toHaveLength(1);
  expect(track.currentLine.map(({ ts }) => ts)).toEqual([499_000, 500_000]);
});

it("keeps the same bounds object while the rider stays within its margin", () => {
  const track = buildPoints(100).reduce(addPointToLiveTrack, EMPTY_LIVE_TRACK);

  expect(buildPoints(100, 110).reduce(addPointToLiveTrack, track).bounds).toBe(track.bounds);
});
