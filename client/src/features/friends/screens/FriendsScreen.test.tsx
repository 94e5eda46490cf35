import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildErrorBody, buildRider } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

async function renderFriends(friends = [buildRider("Jordi")]) {
  const app = createTestApp();
  app.api.onGet("/friends").reply(200, friends);
  app.api
    .onGet("/friend-requests")
    .reply(200, { received: [buildRider("Oriol")], sent: [buildRider("Laia")] });
  await app.renderRoute("/friends");
  await screen.findByText("Oriol");
  return app;
}

it("offers a search when there are no friends", async () => {
  await renderFriends([]);

  expect(await screen.findByRole("button", { name: "Find riders" })).toBeVisible();
});

it("opens a friend’s profile", async () => {
  const app = await renderFriends();

  fireEvent.press(await screen.findByText("Jordi"));
  await advanceTime(0);

  expect(app.getPathname()).toBe("/riders/jordi");
});

it.each([
  ["Accept Oriol’s request", "post", "/friend-requests/oriol/accept"],
  ["Decline Oriol’s request", "post", "/friend-requests/oriol/decline"],
  ["Withdraw request to Laia", "delete", "/friend-requests/laia"],
] as const)("sends “%s” to the server", async (buttonName, method, url) => {
  const app = await renderFriends();
  app.api.onAny(url).reply(204);

  await pressButton(buttonName);

  expect(app.api.history[method]).toMatchObject([{ url }]);
});

it("removes a request that was withdrawn before it was accepted", async () => {
  const app = await renderFriends();
  app.api.onPost().reply(409, buildErrorBody("friend_request_not_pending"));
  app.api.onGet("/friend-requests").reply(200, { received: [], sent: [] });

  await pressButton("Accept Oriol’s request");

  await waitFor(() => expect(screen.queryByText("Oriol")).toBeNull());
});

it("updates a search result after its request is sent", async () => {
  const app = await renderFriends();
  const user = buildRider("Neus");
  app.api.onGet("/riders").replyOnce(200, [{ user, friendshipState: "none" }]);
  app.api.onGet("/riders").replyOnce(200, [{ user, friendshipState: "request_sent" }]);
  app.api.onPut("/friend-requests/neus").reply(204);
  fireEvent.changeText(screen.getByLabelText("Search by nickname"), "neu");
  await screen.findByText("Neus");

  await pressButton("Add Neus");

  expect(await screen.findByRole("button", { name: "Withdraw request to Neus" })).toBeVisible();
});

it("replaces earlier results with the matching friends when a search is offline", async () => {
  const app = await renderFriends([buildRider("Jordi"), buildRider("Neus")]);
  app.api.onGet("/riders").reply(200, []);
  fireEvent.changeText(screen.getByLabelText("Search by nickname"), "zzz");
  await screen.findByText("No riders found");
  act(() => app.adapters.network.setAvailable(false));

  fireEvent.changeText(screen.getByLabelText("Search by nickname"), "neu");

  expect(await screen.findByText("Neus")).toBeOnTheScreen();
  expect(screen.queryByText("Jordi")).toBeNull();
});

it("does not show Accept as busy while a request is being declined", async () => {
  const app = await renderFriends();
  app.api.onPost().reply(() => new Promise(() => {}));

  await pressButton("Decline Oriol’s request");

  expect(screen.getByRole("button", { name: "Accept Oriol’s request" })).not.toBeBusy();
});

it("disables answers while offline", async () => {
  const app = await renderFriends();

  act(() => app.adapters.network.setAvailable(false));

  expect(await screen.findByRole("button", { name: "Accept Oriol’s request" })).toBeDisabled();
});

it("loads failed requests again on Retry", async () => {
  const app = createTestApp();
  app.api.onGet("/friends").reply(200, [buildRider("Jordi")]);
  app.api.onGet("/friend-requests").reply(500);
  await app.renderRoute("/friends");
  await screen.findByText("Your requests didn’t load.");
  app.api.onGet("/friend-requests").reply(200, { received: [buildRider("Oriol")], sent: [] });

  await pressButton("Retry");

  expect(screen.getByText("Oriol")).toBeOnTheScreen();
});
