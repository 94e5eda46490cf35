import { offsetCoordinate } from "../../../core/geometry";
import { buildFix } from "../../../testing/factories";
import { BEGUES_SPOT } from "../../../testing/stampFactories";
import { getCheckInEligibility } from "./checkInRules";

it.each([
  { distanceM: 99, accuracyM: 50, ageS: 60, expectedStatus: "eligible" },
  { distanceM: 101, accuracyM: 5, ageS: 0, expectedStatus: "outOfRange" },
  { distanceM: 0, accuracyM: 51, ageS: 0, expectedStatus: "inaccurate" },
  { distanceM: 0, accuracyM: null, ageS: 0, expectedStatus: "inaccurate" },
  { distanceM: 900, accuracyM: 2000, ageS: 0, expectedStatus: "inaccurate" },
  { distanceM: 9000, accuracyM: 2000, ageS: 0, expectedStatus: "outOfRange" },
  { distanceM: 0, accuracyM: 5, ageS: 61, expectedStatus: "noFix" },
])(
  "is $expectedStatus at $distanceM m with accuracy $accuracyM m and age $ageS s",
  ({ distanceM, accuracyM, ageS, expectedStatus }) => {
    const fix = buildFix({ ...offsetCoordinate(BEGUES_SPOT, distanceM, 90), accuracyM, ts: 0 });

    expect(getCheckInEligibility(BEGUES_SPOT, fix, ageS * 1000).status).toBe(expectedStatus);
  },
);
