import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildErrorBody, buildRider } from "../../testing/factories";
import { listRequestBodies } from "../../testing/fakeApi";
import { buildRiderProfile } from "../../testing/friendFactories";
import { createTestApp } from "../../testing/testApp";
import { pressButton } from "../../testing/userActions";

async function openMenuItem(title: string) {
  const app = createTestApp();
  app.api.onGet("/riders/jordi").reply(200, buildRiderProfile("Jordi", "none"));
  await app.renderRoute("/riders/jordi");
  fireEvent.press(await screen.findByRole("button", { name: "More actions" }));
  fireEvent.press(await screen.findByText(title));
  return app;
}

async function submitReport(details: string) {
  fireEvent.press(screen.getByRole("radio", { name: "Spam or a scam" }));
  fireEvent.changeText(screen.getByLabelText("Details (optional)"), details);
  await pressButton("Send report");
}

it("requires a reason for a report", async () => {
  await openMenuItem("Report rider");

  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
});

it("sends a report with its reason and details", async () => {
  const app = await openMenuItem("Report rider");
  app.api.onPost("/reports").reply(204);

  await submitReport("Sells tyres");

  await screen.findByText("Report sent. Thanks for telling us.");
  expect(listRequestBodies(app.api, "post", "/reports")).toEqual([
    { targetType: "rider", targetId: "jordi", reason: "spam", details: "Sells tyres" },
  ]);
});

it("keeps the details of a report that failed", async () => {
  const app = await openMenuItem("Report rider");
  app.api.onPost("/reports").reply(429, buildErrorBody("rate_limit_exceeded"));

  await submitReport("Sells tyres");

  await screen.findByText(/Too many tries/);
  expect(screen.getByLabelText("Details (optional)")).toHaveDisplayValue("Sells tyres");
});

it("asks before discarding typed details", async () => {
  await openMenuItem("Report rider");
  fireEvent.changeText(screen.getByLabelText("Details (optional)"), "Sells tyres");

  await pressButton("Close");

  // Testing Library treats each of two open sheets as hidden by the other.
  expect(
    await screen.findByText("Discard this report?", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("leaves the profile of a rider who was just blocked", async () => {
  const app = await openMenuItem("Block Jordi");
  app.api.onPut("/blocks/jordi").reply(204);

  await pressButton("Block");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

it("removes an unblocked rider from the list", async () => {
  const app = createTestApp();
  app.api.onGet("/blocks").replyOnce(200, [buildRider("Jordi")]);
  app.api.onGet("/blocks").replyOnce(200, []);
  app.api.onDelete("/blocks/jordi").reply(204);
  await app.renderRoute("/settings/blocked");

  fireEvent.press(await screen.findByRole("button", { name: "Unblock Jordi" }));
  fireEvent.press(await screen.findByLabelText("Unblock"));

  expect(await screen.findByText("You haven’t blocked anyone")).toBeVisible();
});
