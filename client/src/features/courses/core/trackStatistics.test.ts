import vectors from "../../../../../test-vectors/track-statistics.json";
import { calculateElevationProfileM, calculateTrackStatistics } from "./trackStatistics";

describe.each(vectors)("$name", ({ points, statistics, altitudesAtQuartersM }) => {
  it("has the server's statistics", () => {
    expect(calculateTrackStatistics(points)).toEqual(statistics);
  });

  it("has the server's elevation profile", () => {
    const profileM = calculateElevationProfileM(points);

    expect(profileM.filter((_, index) => index % 25 === 0)).toEqual(altitudesAtQuartersM);
  });
});
