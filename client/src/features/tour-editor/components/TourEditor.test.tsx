import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { encodePolyline } from "../../../core/geometry";
import { buildErrorBody, buildRider } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import type { TestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import {
  BEGUES,
  createEditorApp,
  GAVA,
  GELIDA,
  longPressMap,
  listMapLines,
  listWaypointNames,
} from "../../../testing/tourEditor";
import { buildTour, serveTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

let app: TestApp;

beforeEach(() => {
  app = createEditorApp();
  serveTour(app.api, buildTour());
  app.api.onPost("/tours").reply(201, buildTour());
  app.api.onPatch("/tours/garraf").reply(200, buildTour());
});

async function renderWithRoute(url: string) {
  await app.renderRoute(url);
  await screen.findByText("No highways");
}

async function typeTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText("Title"), title);
  await advanceTime(0);
}

function getSavedTour() {
  return listRequestBodies(app.api, "post", "/tours")[0];
}

describe("a new tour", () => {
  beforeEach(async () => {
    await app.renderRoute("/tours/new");
    await longPressMap(GAVA, BEGUES);
    await pressButton("Next: details");
  });

  it("is saved with its details and waypoints", async () => {
    await typeTitle("  Sunday bends ");
    fireEvent.changeText(screen.getByLabelText("Description (optional)"), "Full tank, please.");
    fireEvent(screen.getByLabelText("Date"), "change", new Date("2099-05-03T08:00:00Z"));
    fireEvent.press(screen.getByRole("radio", { name: "Invite only" }));

    await pressButton("Save tour");

    expect(getSavedTour()).toEqual({
      id: expect.any(String),
      title: "Sunday bends",
      description: "Full tank, please.",
      startAt: "2099-05-03T08:00:00.000Z",
      visibility: "invite_only",
      waypoints: [
        { name: "Gavà", lat: 41.305, lon: 2.006 },
        { name: "Begues", lat: 41.333, lon: 1.925 },
      ],
    });
  });

  it("opens in Tour Detail once saved", async () => {
    await pressButton("Save tour");

    expect(app.getPathname()).toBe("/tours/garraf");
  });

  it("needs a title", async () => {
    await typeTitle(" ");

    await pressButton("Save tour");

    expect(screen.getByText("Give the tour a title.")).toBeVisible();
  });

  it.each([
    { label: "Title", length: 61, expectedMessage: "Use up to 60 characters." },
    {
      label: "Description (optional)",
      length: 1001,
      expectedMessage: "Use up to 1,000 characters.",
    },
  ])("rejects $length characters in $label", async ({ label, length, expectedMessage }) => {
    fireEvent.changeText(screen.getByLabelText(label), "x".repeat(length));

    await pressButton("Save tour");

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it("has a default title that follows the route", async () => {
    await pressButton("Back to the route");

    await longPressMap(GELIDA);
    await pressButton("Next: details");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Gavà to Gelida");
  });

  it("keeps a typed title when the route changes", async () => {
    await typeTitle("Sunday bends");
    await pressButton("Back to the route");

    await longPressMap(GELIDA);
    await pressButton("Next: details");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sunday bends");
  });

  it("keeps its input when saving fails", async () => {
    app.api.onPost("/tours").reply(503, buildErrorBody("service_unavailable"));
    await typeTitle("Sunday bends");

    await pressButton("Save tour");

    expect(screen.getByText(/Your tour wasn’t saved.*server isn’t available/)).toBeVisible();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sunday bends");
  });

  it("is sent with the same id again after a timeout", async () => {
    app.api.onPost("/tours").timeout();
    await pressButton("Save tour");

    await pressButton("Save tour");

    const [firstAttempt, secondAttempt] = listRequestBodies(app.api, "post", "/tours");
    expect(secondAttempt.id).toBe(firstAttempt.id);
  });

  it("drops the error of a failed save when the route is opened again", async () => {
    app.api.onPost("/tours").reply(503, buildErrorBody("service_unavailable"));
    await pressButton("Save tour");

    await pressButton("Back to the route");
    await pressButton("Next: details");

    expect(screen.queryByText(/server isn’t available/)).toBeNull();
  });

  it("stays on its details while it is being saved", async () => {
    app.api.onPost("/tours").reply(() => new Promise(() => {}));
    await pressButton("Save tour");

    await pressButton("Back to the route");

    expect(screen.getByRole("button", { name: "Save tour" })).toBeBusy();
  });

  it("cannot be discarded while it is being saved", async () => {
    app.api.onPost("/tours").reply(() => new Promise(() => {}));
    await pressButton("Save tour");
    act(() => router.back());

    await pressButton("Discard");

    expect(app.getPathname()).toBe("/tours/new");
  });

  it("cannot be saved offline", () => {
    act(() => app.adapters.network.setAvailable(false));

    expect(screen.getByRole("button", { name: "Save tour" })).toBeDisabled();
  });

  it("is not discarded without a confirmation", async () => {
    await pressButton("Back to the route");

    await pressButton("Close editor");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("editing a tour", () => {
  it("saves the changed route with the unchanged details", async () => {
    await renderWithRoute("/tours/garraf/edit");
    await longPressMap(GELIDA);
    await pressButton("Next: details");

    await pressButton("Save tour");

    expect(listRequestBodies(app.api, "patch", "/tours/garraf")[0]).toMatchObject({
      title: "Garraf bends",
      visibility: "public",
      waypoints: [{ name: "Gavà" }, { name: "Begues" }, { name: "Gelida" }],
    });
  });

  it("closes without a confirmation when nothing has changed", async () => {
    await renderWithRoute("/tours/garraf/edit");

    await pressButton("Close editor");

    expect(app.getPathname()).toBe("/");
  });

  it.each([
    { reason: /already started/, tour: buildTour({ status: "live" }) },
    { reason: /has finished/, tour: buildTour({ status: "finished" }) },
    { reason: /was cancelled/, tour: buildTour({ status: "cancelled" }) },
    { reason: /Only its host/, tour: buildTour({ host: buildRider("Jordi") }) },
  ])("is refused with the reason $reason", async ({ reason, tour }) => {
    serveTour(app.api, tour);

    await app.renderRoute("/tours/garraf/edit");

    expect(await screen.findByText(reason)).toBeVisible();
  });
});

it("copies a tour's title and waypoints into a new tour for friends", async () => {
  await renderWithRoute("/tours/new?copyTourId=garraf");
  await pressButton("Next: details");

  await pressButton("Save tour");

  expect(getSavedTour()).toMatchObject({
    title: "Garraf bends",
    visibility: "friends",
    waypoints: [{ name: "Gavà" }, { name: "Begues" }],
  });
});

describe("planning from a course", () => {
  const HOME = { lat: 41.28, lon: 2.02 };
  const SHARED_TRACK = [GAVA, { lat: 41.319, lon: 1.9655 }, BEGUES, GELIDA];

  beforeEach(async () => {
    app.api.onGet("/courses/ordal").reply(200, {
      id: "ordal",
      name: "Ordal loop",
      polylines: [encodePolyline([HOME, ...SHARED_TRACK])],
      sharedPolylines: [encodePolyline(SHARED_TRACK)],
    });
    await renderWithRoute("/tours/new?courseId=ordal");
  });

  it("takes the waypoints from the corners of the trimmed track", () => {
    expect(listWaypointNames()).toEqual(["Gavà", "Begues", "Gelida"]);
  });

  it("draws the trimmed track under the route", () => {
    const [lowestLine] = listMapLines().sort((first, second) => first.zIndex - second.zIndex);

    expect(SHARED_TRACK).toMatchObject(lowestLine?.path);
  });

  it("sends the course's id with the tour", async () => {
    await pressButton("Next: details");

    await pressButton("Save tour");

    expect(getSavedTour().courseId).toBe("ordal");
  });
});
