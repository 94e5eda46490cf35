import type { Guidance } from "./guidance";
import { TurnAnnouncer } from "./turnAnnouncer";

const OFF_ROUTE: Guidance = {
  phase: "offRoute",
  distanceM: 200,
  directionDegrees: 90,
};

function approachTurn(distanceM: number): Guidance {
  const turn = { kind: "right", instruction: "Turn right", progressM: 2000 } as const;
  return { phase: "onRoute", turn, distanceM };
}

function listAnnouncements(...steps: Guidance[]): string[] {
  const announcer = new TurnAnnouncer();
  return steps.flatMap((guidance) => announcer.getAnnouncement(guidance, "metric") ?? []);
}

it("announces a turn in advance and again just before it", () => {
  const steps = [900, 490, 300, 95, 20].map(approachTurn);

  expect(listAnnouncements(...steps)).toEqual(["In 500 metres: Turn right", "Turn right"]);
});

it("does not repeat itself while the rider waits at a threshold", () => {
  const steps = [490, 99, 101, 99].map(approachTurn);

  expect(listAnnouncements(...steps)).toHaveLength(2);
});

it("announces a turn that closely follows another once", () => {
  expect(listAnnouncements(approachTurn(130), approachTurn(95))).toEqual(["Turn right"]);
});

it("ignores a single fix off the route", () => {
  expect(listAnnouncements(approachTurn(90), OFF_ROUTE, approachTurn(50))).toEqual(["Turn right"]);
});

it("announces each departure from the route once", () => {
  const detour = Array.from({ length: 5 }, () => OFF_ROUTE);

  expect(listAnnouncements(...detour, approachTurn(900), ...detour)).toEqual([
    "You are off the route",
    "You are off the route",
  ]);
});

it("uses the rider's units", () => {
  expect(new TurnAnnouncer().getAnnouncement(approachTurn(490), "imperial")).toBe(
    "In 0.3 miles: Turn right",
  );
});
