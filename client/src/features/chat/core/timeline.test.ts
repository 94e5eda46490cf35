import { buildMessage, buildMessageItem } from "../../../testing/chatFactories";
import { buildRider } from "../../../testing/factories";
import { buildTimeline } from "./timeline";

const VIEWER = buildRider("Marta");

it("puts unsent messages after the sent ones", () => {
  const outboxItems = [
    buildMessageItem("b", { rejectionReason: "Refused" }),
    buildMessageItem("c"),
  ];

  const timeline = buildTimeline([buildMessage("a")], outboxItems, VIEWER);

  expect(timeline).toMatchObject([
    { text: "c", deliveryStatus: "queued" },
    { text: "b", deliveryStatus: "rejected" },
    { text: "a", deliveryStatus: "sent" },
  ]);
});

it("shows a message once while it is both sent and in the outbox", () => {
  const timeline = buildTimeline(
    [buildMessage("a", { sender: VIEWER })],
    [buildMessageItem("a")],
    VIEWER,
  );

  expect(timeline).toMatchObject([{ text: "a", deliveryStatus: "sent" }]);
});

it("marks the first message of each local day", () => {
  const times = ["2027-01-09T08:00", "2027-01-09T00:01", "2027-01-08T23:59"];

  const timeline = buildTimeline(
    times.map((createdAt) => buildMessage(createdAt, { createdAt })),
    [],
    VIEWER,
  );

  expect(timeline.map((entry) => entry.isFirstOfDay)).toEqual([false, true, true]);
});

it.each([
  ["the same sender 5 min later", { createdAt: "2027-01-09T08:05" }, false],
  ["the same sender 6 min later", { createdAt: "2027-01-09T08:06" }, true],
  ["another sender", { sender: buildRider("Neus") }, true],
  ["a signal", { kind: "stopping" }, true],
] as const)("decides whether %s starts a group", (_name, overrides, expectedIsFirstOfGroup) => {
  const createdAt = "2027-01-09T08:00";
  const messages = [
    buildMessage("b", { createdAt, ...overrides }),
    buildMessage("a", { createdAt }),
  ];

  expect(buildTimeline(messages, [], VIEWER)[0]?.isFirstOfGroup).toBe(expectedIsFirstOfGroup);
});
