import { randomUUID } from "node:crypto";

import type { CourseResponse } from "../../client/src/api/generated";
import { offsetCoordinate } from "../../client/src/core/geometry";
import type { SimulatedFix } from "../../dev/preview/simulation/simulator";
import type { Phone } from "./phone";
import type { Rider } from "./rider";

const SPEED_MPS = 10;

/** One fix a second along a winding road, ending now. */
export function buildRideFixes(distanceM: number) {
  const durationS = distanceM / SPEED_MPS;
  const startTime = Date.now() - durationS * 1000;
  let position = { lat: 41.33, lon: 1.92 };
  return Array.from({ length: durationS + 1 }, (_, timeS) => {
    position = offsetCoordinate(position, SPEED_MPS, 300 + 70 * Math.sin(timeS / 40) + timeS / 200);
    const altitudeM = 300 + 120 * Math.sin(timeS / 300);
    return { ...position, ts: startTime + timeS * 1000, speedMps: SPEED_MPS, altitudeM };
  });
}

/** Starts a recording on the Record tab, and rides. */
export async function recordRide(phone: Phone, fixes: SimulatedFix[]) {
  await phone.getButton("Start recording").click();
  await phone.getButton("Pause").waitFor();
  await phone.emitFixes(fixes);
}

export async function saveRecording(phone: Phone, name: string) {
  await phone.getButton("Stop").click();
  await phone.page.getByLabel("Course name").fill(name);
  await phone.getButton("Save course").click();
  await phone.page.getByRole("heading", { name }).waitFor();
}

export async function swipeCourseLeft(phone: Phone, name: string) {
  const title = phone.getText(name);
  await title.dragTo(title, {
    sourcePosition: { x: 180, y: 10 },
    targetPosition: { x: 10, y: 10 },
    steps: 10,
    force: true,
  });
}

export async function createCourse(owner: Rider, name = "Ordal pass"): Promise<CourseResponse> {
  return owner.callApi("POST", "/courses?includePoints=false", {
    id: randomUUID(),
    name,
    startedAt: new Date().toISOString(),
    points: buildRideFixes(5000),
  });
}
