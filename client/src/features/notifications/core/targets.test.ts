import { buildTargetPath, listPathsToOpen, parsePushData, shouldDisplayPush } from "./targets";

it.each([
  ["friend_request", "/riders/42"],
  ["invitation", "/tours/42"],
  ["tour_started", "/tours/42"],
  ["chat", "/tours/42/chat"],
] as const)("opens %s at %s", (type, expected) => {
  expect(buildTargetPath({ type, targetId: "42" })).toBe(expected);
});

it.each([
  ["/", ["/tours/42", "/tours/42/chat"]],
  ["/tours/42/ride", ["/tours/42/chat"]],
  ["/tours/42/chat", []],
])("opens a chat push tapped at %s as %j", (currentPath, expected) => {
  expect(listPathsToOpen({ type: "chat", targetId: "42" }, currentPath)).toEqual(expected);
});

it.each([undefined, {}, { type: "chat" }, { type: "from_a_newer_server", targetId: "42" }])(
  "finds no target in %j",
  (data) => {
    expect(parsePushData(data)).toBeNull();
  },
);

it.each([
  ["chat", "/tours/42/chat", false],
  ["chat", "/tours/42/ride", false],
  ["chat", "/tours/7/chat", true],
  ["tour_started", "/tours/42/chat", true],
])("decides whether to display %s of tour 42 at %s", (type, currentPath, expected) => {
  expect(shouldDisplayPush({ type, targetId: "42" }, currentPath)).toBe(expected);
});
