import { screen } from "@testing-library/react-native";

import { buildPage, buildRider } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { renderTour, TOUR_PATH } from "../../../testing/tourDetail";
import { buildMember, buildTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

const host = buildRider("Jordi");

it.each([
  ["Approve Neus", "/tours/garraf/members/neus/approve"],
  ["Decline Neus", "/tours/garraf/members/neus/decline"],
])("answers a join request with %s", async (buttonName, expectedUrl) => {
  const app = await renderTour(buildTour(), [buildMember("Neus", { status: "requested" })]);

  await pressButton(buttonName);

  expect(app.api.history.post.map(({ url }) => url)).toEqual([expectedUrl]);
});

it("removes a member once the host confirms", async () => {
  const app = await renderTour(buildTour(), [buildMember("Neus")]);
  await pressButton("Remove Neus");

  await pressButton("Remove");

  expect(app.api.history.delete.map(({ url }) => url)).toEqual(["/tours/garraf/members/neus"]);
});

it("offers removal only to the host", async () => {
  await renderTour(buildTour({ host }), [buildMember("Neus")]);
  await screen.findByText("Neus");

  expect(screen.queryByRole("button", { name: "Remove Neus" })).toBeNull();
});

it("reveals a long member list on request", async () => {
  const members = Array.from({ length: 10 }, (_, index) => buildMember(`Rider ${index + 1}`));
  await renderTour(buildTour(), members);

  await pressButton("Show 2 more");

  expect(screen.getByText("Rider 10")).toBeOnTheScreen();
});

it("fetches every page of members", async () => {
  const app = createTestApp();
  app.api.onGet(TOUR_PATH).reply(200, buildTour());
  app.api
    .onGet(`${TOUR_PATH}/members`, { params: { status: "joined" } })
    .reply(200, buildPage([buildMember("Neus")], "next"));
  app.api
    .onGet(`${TOUR_PATH}/members`, { params: { status: "joined", cursor: "next" } })
    .reply(200, buildPage([buildMember("Pau")]));

  await app.renderRoute(TOUR_PATH);

  expect(await screen.findByRole("heading", { name: "Joined, 2" })).toBeOnTheScreen();
});
