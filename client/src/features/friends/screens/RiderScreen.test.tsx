import { screen } from "@testing-library/react-native";

import type { FriendshipState, RiderProfileResponse } from "../../../api/generated";
import { buildErrorBody } from "../../../testing/factories";
import { buildRiderProfile } from "../../../testing/friendFactories";
import { createTestApp } from "../../../testing/testApp";
import { pressButton, pullToRefresh } from "../../../testing/userActions";

async function renderRider(
  friendshipState: FriendshipState,
  overrides: Partial<RiderProfileResponse> = {},
) {
  const app = createTestApp();
  app.api
    .onGet("/riders/jordi")
    .reply(200, { ...buildRiderProfile("Jordi", friendshipState), ...overrides });
  await app.renderRoute("/riders/jordi");
  await screen.findByRole("heading", { name: "Jordi" });
  return app;
}

it.each([
  [{ finishedTourCount: 1 }, "Tour ridden 1"],
  [{ finishedTourCount: 7 }, "Tours ridden 7"],
  [{ friendCount: 1 }, "Friend 1"],
  [{ friendCount: 0 }, "Friends 0"],
])("shows %j as “%s”", async (counts, expectedLabel) => {
  await renderRider("none", counts);

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});

it.each([
  ["none", "Add friend"],
  ["request_sent", "Withdraw request"],
  ["request_received", "Accept"],
] as const)("in the state %s offers “%s”", async (friendshipState, name) => {
  await renderRider(friendshipState);

  expect(screen.getByRole("button", { name })).toBeEnabled();
});

it("does not remove a friend before the confirmation", async () => {
  const app = await renderRider("friends");
  await pressButton("More actions");
  await pressButton("Remove friend");

  expect(app.api.history.delete).toHaveLength(0);
});

it("removes a friend after the confirmation", async () => {
  const app = await renderRider("friends");
  await pressButton("More actions");
  await pressButton("Remove friend");

  await pressButton("Remove");

  expect(app.api.history.delete).toMatchObject([{ url: "/friends/jordi" }]);
});

it("reloads the friendship on a pull", async () => {
  const app = await renderRider("request_sent");
  app.api.onGet("/riders/jordi").reply(200, buildRiderProfile("Jordi", "friends"));

  await pullToRefresh();
  await pressButton("More actions");

  expect(screen.getByText("Remove friend")).toBeOnTheScreen();
});

it("has no menu on the rider’s own profile", async () => {
  await renderRider("self");

  expect(screen.queryByRole("button", { name: "More actions" })).toBeNull();
});

it("explains a deleted or blocked rider", async () => {
  const app = createTestApp();
  app.api.onGet("/riders/jordi").reply(404, buildErrorBody("not_found"));

  await app.renderRoute("/riders/jordi");

  expect(await screen.findByText("This profile isn’t available")).toBeVisible();
});
