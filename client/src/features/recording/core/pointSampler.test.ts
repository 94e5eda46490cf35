import { offsetCoordinate } from "../../../core/geometry";
import type { LocationFix } from "../../../ports/LocationProvider";
import { buildRideFix, buildRideFixes } from "../../../testing/courseFactories";
import { calculateTrackStatistics } from "../../courses/core/trackStatistics";
import { PointSampler } from "./pointSampler";

const SEEDS = [11_111, 22_222, 33_333, 44_444, 55_555];

function samplePoints(fixes: LocationFix[]) {
  const sampler = new PointSampler();
  return fixes.flatMap((fix) => sampler.sampleFix(fix));
}

function measureRide(fixes: LocationFix[]) {
  return calculateTrackStatistics(samplePoints(fixes));
}

function replaceFix(fixes: LocationFix[], index: number, changes: Partial<LocationFix>) {
  return fixes.with(index, { ...fixes[index], ...changes });
}

function createRandomGenerator(seed: number) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A 10 km ride in which a tenth of the fixes each are displaced, late or repeated. */
function buildFaultyFixes(seed: number) {
  const generateRandom = createRandomGenerator(seed);
  return buildRideFixes(10_000).flatMap((fix) => {
    const outlier = { ...fix, ...offsetCoordinate(fix, 5000, 360 * generateRandom()) };
    const faults = [[outlier], [{ ...fix, ts: fix.ts - 3000 }], [fix, fix]];
    return faults[Math.floor(generateRandom() * 10)] ?? [fix];
  });
}

/** An hour of fixes around the end of a 1 km ride, with Gaussian noise of 3 m on each axis. */
function buildParkedFixes(seed: number) {
  const generateRandom = createRandomGenerator(seed);
  return Array.from({ length: 3600 }, (_, index) => {
    const fix = buildRideFix(1000, 101 + index);
    const errorM = 3 * Math.sqrt(-2 * Math.log(generateRandom()));
    return { ...fix, ...offsetCoordinate(fix, errorM, 360 * generateRandom()) };
  });
}

it("takes a point whenever the rider has moved 5 m", () => {
  const fixes = [0, 1, 2, 3, 4].map((timeS) => buildRideFix(timeS * 3, timeS, { speedMps: 3 }));

  expect(samplePoints(fixes).map(({ ts }) => ts)).toEqual([0, 2000, 4000]);
});

it("takes every step once under way when fixes report no speed", () => {
  expect(samplePoints(buildRideFixes(50)).map(({ ts }) => ts)).toEqual([0, 3000, 4000, 5000]);
});

it("repeats the previous coordinates every 5 s while stationary", () => {
  const fixes = Array.from({ length: 11 }, (_, timeS) => buildRideFix(timeS % 3, timeS));

  expect(samplePoints(fixes)).toMatchObject([
    { lat: 41.3, ts: 0 },
    { lat: 41.3, ts: 5000 },
    { lat: 41.3, ts: 10_000 },
  ]);
});

it.each(SEEDS)("keeps timestamps increasing despite faulty fixes (seed %i)", (seed) => {
  const timestamps = samplePoints(buildFaultyFixes(seed)).map(({ ts }) => ts);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((a, b) => a - b));
});

it.each(SEEDS)("measures 10 km within 200 m despite faulty fixes (seed %i)", (seed) => {
  const { distanceM } = measureRide(buildFaultyFixes(seed));

  expect(Math.abs(distanceM - 10_000)).toBeLessThan(200);
});

it.each(SEEDS)("adds under 20 m while parked for an hour with 3 m of noise (seed %i)", (seed) => {
  const { distanceM } = measureRide([...buildRideFixes(1000), ...buildParkedFixes(seed)]);

  expect(distanceM).toBeLessThan(1020);
});

it.each([
  ["first", 0, 9],
  ["in the middle", 50, 59.5],
  ["last", 101, 111],
])("ignores a fix at (0, 0) that comes %s", (_, index, timeS) => {
  const nullIslandFix = buildRideFix(0, timeS, { lat: 0, lon: 0 });
  const fixes = buildRideFixes(1000, { fromS: 10 }).toSpliced(index, 0, nullIslandFix);

  expect(measureRide(fixes).distanceM).toBe(1000);
});

it.each([
  ["is displaced by 500 m", { lon: 2.006 }],
  ["is accurate only to 80 m", { lon: 2.0008, accuracyM: 80, speedMps: 10 }],
  ["has no latitude", { lat: NaN }],
  ["is dated tomorrow", { ts: 86_400_000 }],
])("drops one fix that %s", (_, changes) => {
  const fixes = replaceFix(buildRideFixes(1000), 50, changes);

  expect(measureRide(fixes)).toMatchObject({ distanceM: 1000, durationS: 100 });
});

it("drops a fix displaced by 500 m while parked", () => {
  const fixes = Array.from({ length: 20 }, (_, timeS) => buildRideFix(0, timeS));

  expect(measureRide(replaceFix(fixes, 10, { lon: 2.006 })).distanceM).toBe(0);
});

it("drops a cached first fix from ten minutes earlier", () => {
  const fixes = [buildRideFix(-3000, 0), ...buildRideFixes(1000, { fromS: 600 })];

  expect(measureRide(fixes).distanceM).toBe(1000);
});

it("counts 2 km and 120 s of moving time through a tunnel", () => {
  const fixes = [...buildRideFixes(100), ...buildRideFixes(100, { fromM: 2100, fromS: 130 })];

  expect(measureRide(fixes)).toMatchObject({
    distanceM: 100 + 2000 + 100,
    movingTimeS: 10 + 120 + 10,
  });
});

it("starts a new segment after an hour without fixes", () => {
  const fixes = [...buildRideFixes(100), ...buildRideFixes(100, { fromM: 50_000, fromS: 3600 })];

  expect(measureRide(fixes)).toMatchObject({ distanceM: 200, durationS: 20 });
});

it("omits an altitude that the server would refuse", () => {
  const fixes = replaceFix(buildRideFixes(10), 0, { altitudeM: 1e6 });

  expect(samplePoints(fixes)).toMatchObject([{ alt: null }]);
});
