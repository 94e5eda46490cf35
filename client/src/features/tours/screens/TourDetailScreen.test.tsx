import { act, screen } from "@testing-library/react-native";

import { buildCurrentUser, buildErrorBody, buildRider } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { renderTour, TOUR_PATH } from "../../../testing/tourDetail";
import {
  buildMember,
  buildTour,
  buildTourPreview,
  serveTour,
} from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

const host = buildRider("Jordi");

it("draws the route on the map", async () => {
  await renderTour(buildTour());

  expect(screen.getAllByTestId("map-polyline")[0].props.path).toEqual([
    { lat: 41.306, lon: 2.001 },
    { lat: 41.32, lon: 1.97 },
    { lat: 41.332, lon: 1.922 },
  ]);
});

it("lists the waypoints with their arrival times", async () => {
  await renderTour(buildTour({ startAt: "2040-05-05T09:00:00" }));

  expect(screen.root).toHaveTextContent(/GavàMeet 09:00.*Begues09:10/);
});

it("names the host", async () => {
  await renderTour(buildTour({ host }));

  expect(screen.getByText("Hosted by Jordi")).toBeOnTheScreen();
});

it("groups the members by status", async () => {
  await renderTour(buildTour(), [
    buildMember("Neus", { status: "invited" }),
    buildMember("Pau", { status: "joined" }),
    buildMember("Laia", { status: "requested" }),
  ]);

  expect(screen.root).toHaveTextContent(/Requests.*Laia.*Joined.*Pau.*Invited.*Neus/);
});

it("offers Invite only to the host", async () => {
  await renderTour(buildTour({ host }));

  expect(screen.queryByRole("button", { name: /^Invite/ })).toBeNull();
});

it.each([
  ["2027-01-16T09:00:00Z", "Invite"],
  ["2027-01-17T09:00:00Z", "Invite friends"],
])("offers the host of a tour at %s only “%s” to invite", async (startAt, expectedName) => {
  jest.setSystemTime(new Date("2027-01-16T08:00:00Z"));

  await renderTour(buildTour({ startAt }));

  expect(screen.getByRole("button", { name: /^Invite/ })).toHaveAccessibleName(expectedName);
});

it("shows the viewer’s status above the title after joining", async () => {
  const app = await renderTour(buildTour({ host, viewerStatus: null }));
  app.answerAction("join", buildTour({ host }));

  await pressButton("Join tour");

  expect(screen.root).toHaveTextContent(/Joined.*Garraf bends/);
});

it("confirms a request to join", async () => {
  const app = await renderTour(buildTourPreview());
  app.answerAction("join", buildTourPreview({ viewerStatus: "requested" }));

  await pressButton("Request to join");

  expect(screen.getByRole("heading", { name: "Request sent" })).toBeOnTheScreen();
});

it("says that the position is shared only after joining the ride", async () => {
  await renderTour(buildTour({ host, status: "live" }));

  expect(screen.getByText("Joining shares your position with the group.")).toBeOnTheScreen();
});

it("offers Back while the tour is loading", async () => {
  const app = createTestApp();
  app.api.onGet(TOUR_PATH).reply(() => new Promise(() => {}));
  await app.renderRoute(TOUR_PATH);

  await pressButton("Back");

  expect(app.getPathname()).toBe("/");
});

it("offers the chat after joining", async () => {
  const app = await renderTour(buildTour({ host, viewerStatus: null }));
  app.answerAction("join", buildTour({ host }));

  await pressButton("Join tour");

  expect(screen.getByRole("button", { name: "Chat" })).toBeOnTheScreen();
});

it("opens the chat", async () => {
  const app = await renderTour(buildTour());

  await pressButton("Chat");

  expect(app.getPathname()).toBe("/tours/garraf/chat");
});

it("opens the editor for the host", async () => {
  const app = await renderTour(buildTour());
  await pressButton("More actions");

  await pressButton("Edit tour");

  expect(app.getPathname()).toBe("/tours/garraf/edit");
});

it.each([
  ["finished", "Ride again"],
  ["cancelled", "Plan it again"],
] as const)("copies a %s tour with “%s”", async (status, buttonName) => {
  const app = await renderTour(buildTour({ status }));

  await pressButton(buttonName);

  expect(app.getPathname()).toBe("/tours/new");
});

it("leads back to Home when a link opened it", async () => {
  const app = await renderTour(buildTour());

  await pressButton("Back");

  expect(app.getPathname()).toBe("/");
});

it("explains a refused join", async () => {
  const app = await renderTour(buildTour({ host, viewerStatus: null }));
  app.api.onPost(`${TOUR_PATH}/join`).reply(409, buildErrorBody("tour_ended"));

  await pressButton("Join tour");

  expect(screen.getByText("This tour is over.")).toBeOnTheScreen();
});

it("disables joining offline and says why", async () => {
  const app = await renderTour(buildTour({ host, viewerStatus: null }));

  act(() => app.adapters.network.setAvailable(false));

  expect(screen.getByRole("button", { name: "Join tour" })).toBeDisabled();
  expect(screen.getByText("Offline · joining needs a connection")).toBeOnTheScreen();
});

it("shows the date, title, host and distance of a tour whose route is private", async () => {
  await renderTour(buildTourPreview({ startAt: "2040-05-05T09:00:00" }));

  expect(screen.root).toHaveTextContent(/5 May.*Garraf bends.*Jordi.*7\.2km.*Request to join/);
});

it("hides the route after an invitation to an invite-only tour is declined", async () => {
  const app = await renderTour(
    buildTour({ host, visibility: "invite_only", viewerStatus: "invited" }),
  );
  app.answerAction("leave", buildTourPreview({ viewerStatus: "left" }));

  await pressButton("Decline");

  expect(screen.getByText("The route is private")).toBeOnTheScreen();
});

it("offers Start Ride when the start comes within 2 hours", async () => {
  jest.setSystemTime(new Date("2027-01-16T06:59:50Z"));
  await renderTour(buildTour({ startAt: "2027-01-16T09:00:00Z" }));

  await advanceTime(15_000);

  expect(screen.getByRole("button", { name: "Start Ride" })).toBeOnTheScreen();
});

it("opens the live ride when the host starts it", async () => {
  const app = await renderTour(buildTour());
  app.answerAction("start", buildTour({ status: "live" }));

  await pressButton("Start Ride");

  expect(app.getPathname()).toBe("/tours/garraf/ride");
});

it("offers a member to join the ride as soon as the host starts it", async () => {
  const app = await renderTour(buildTour({ host }));
  app.adapters.socketTransport.acceptConnection();
  await advanceTime(100);

  app.served.tour = buildTour({ host, status: "live" });
  app.adapters.socketTransport.emitFrame({ type: "tour_status", status: "live" });

  expect(await screen.findByRole("button", { name: "Join ride" })).toBeOnTheScreen();
});

it("shows a change that happened before the socket connected", async () => {
  const app = await renderTour(buildTour({ host }));
  app.served.tour = buildTour({ host, title: "Ordal pass" });

  app.adapters.socketTransport.acceptConnection();

  expect(await screen.findByRole("heading", { name: "Ordal pass" })).toBeOnTheScreen();
});

it("reveals the route once the rider’s request is approved", async () => {
  const app = await renderTour(buildTourPreview({ viewerStatus: "requested" }));
  app.served.tour = buildTour({ host, visibility: "invite_only" });

  await advanceTime(10_000);

  expect(await screen.findByText("Begues")).toBeOnTheScreen();
});

it("replaces a cached tour to which the rider has lost access", async () => {
  const app = await renderTour(buildTour({ host, visibility: "friends" }));
  app.api.onGet("/users/me").reply(200, buildCurrentUser());

  app.api.onGet(TOUR_PATH).reply(404, buildErrorBody("not_found"));
  app.adapters.socketTransport.dropConnection(4404);

  expect(await screen.findByText("This tour isn’t available")).toBeOnTheScreen();
});

it.each([
  ["offers", "undetermined", 1],
  ["does not offer", "denied", 0],
] as const)(
  "%s notifications when their permission is %s",
  async (_description, status, expectedCount) => {
    const app = createTestApp();
    app.adapters.permissions.statuses.notifications = status;
    serveTour(app.api, buildTour());

    await app.renderRoute(TOUR_PATH);
    await screen.findByText("Begues");

    expect(screen.queryAllByRole("button", { name: "Allow notifications" })).toHaveLength(
      expectedCount,
    );
  },
);

it("shares a link to the tour", async () => {
  const app = await renderTour(buildTour());

  await pressButton("Share tour");

  expect(app.adapters.textSharer.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/\/tours\/garraf$/),
  );
});
