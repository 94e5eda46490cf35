import { fireEvent, screen } from "@testing-library/react-native";

import type { TourMemberResponse } from "../../../api/generated";
import { buildErrorBody, buildRider } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { createTestApp } from "../../../testing/testApp";
import { buildMember, buildTour, serveTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

async function renderWithFriends(members: TourMemberResponse[] = []) {
  const app = createTestApp();
  serveTour(app.api, buildTour(), members);
  app.api.onGet("/friends").reply(200, ["Jordi", "Neus", "Pau"].map(buildRider));
  app.api.onPost("/tours/garraf/invitations").reply(201, []);
  await app.renderRoute("/tours/garraf/invite");
  await screen.findByText("Pau");
  return app;
}

async function inviteNeusAndPau() {
  fireEvent.press(screen.getByRole("checkbox", { name: "Neus" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Pau" }));
  await pressButton("Send 2 invitations");
}

it("invites the checked friends", async () => {
  const app = await renderWithFriends();

  await inviteNeusAndPau();

  expect(listRequestBodies(app.api, "post", "/tours/garraf/invitations")).toEqual([
    { userIds: ["neus", "pau"] },
  ]);
});

it("offers no checkbox for a friend who is joined or invited", async () => {
  await renderWithFriends([buildMember("Jordi"), buildMember("Neus", { status: "invited" })]);

  expect(screen.getByRole("checkbox")).toHaveAccessibleName("Pau");
});

it("approves a friend who asked to join", async () => {
  const app = await renderWithFriends([buildMember("Neus", { status: "requested" })]);

  await pressButton("Approve Neus");

  expect(app.api.history.post).toMatchObject([{ url: "/tours/garraf/members/neus/approve" }]);
});

it("keeps the selection when sending fails", async () => {
  const app = await renderWithFriends();
  app.api.onPost("/tours/garraf/invitations").reply(409, buildErrorBody("tour_ended"));

  await inviteNeusAndPau();
  await screen.findByText("This tour is over.");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

it("is unavailable to a rider who is not the host", async () => {
  const app = createTestApp();
  serveTour(app.api, buildTour({ host: buildRider("Jordi") }));

  await app.renderRoute("/tours/garraf/invite");

  expect(await screen.findByText("This page isn’t available")).toBeVisible();
});
