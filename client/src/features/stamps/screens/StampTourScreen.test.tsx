import { act, fireEvent, screen } from "@testing-library/react-native";

import type { StampTourResponse, StampTourSummary } from "../../../api/generated";
import { offsetCoordinate } from "../../../core/geometry";
import { buildErrorBody, buildFix, buildPage } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { buildStampTour, GELIDA_SPOT } from "../../../testing/stampFactories";
import { createTestApp, type TestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

const PATH = "/stamp-tours/hill-towns";
const CHECK_IN_PATH = "/stamp-spots/gelida/check-ins";

function buildCheckIn(spotId: string) {
  return { id: spotId, spotId, createdAt: new Date().toISOString() };
}

function createApp(overrides: Partial<StampTourResponse> = {}) {
  const app = createTestApp();
  const stampTour = buildStampTour(overrides);
  app.api.onGet(PATH).reply(() => [200, stampTour]);
  app.api.onPost(CHECK_IN_PATH).reply(() => {
    stampTour.checkIns.push(buildCheckIn("gelida"));
    return [200, buildCheckIn("gelida")];
  });
  return app;
}

async function renderSouthOfGelida({ distanceM = 50, accuracyM = 5, app = createApp() } = {}) {
  await app.renderRoute(PATH);
  await screen.findByRole("heading", { name: "Hill towns" });
  const fix = buildFix({ ...offsetCoordinate(GELIDA_SPOT, distanceM, 180), accuracyM });
  act(() => app.adapters.location.emitFixes([fix]));
  return app;
}

it("selects the nearest spot without a stamp", async () => {
  await renderSouthOfGelida({ distanceM: 300 });

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Gelida300 m$/);
});

it("shows the distance to the spot that the rider selects", async () => {
  await renderSouthOfGelida({ distanceM: 300 });

  fireEvent.press(screen.getByRole("radio", { name: /Begues/ }));

  expect(screen.getByLabelText("12.9 km")).toBeVisible();
});

it("selects a spot by its pin on the map", async () => {
  await renderSouthOfGelida({ distanceM: 300 });

  fireEvent.press(screen.getByLabelText("Begues on the map"));

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Begues/);
});

it("points the arrow at the bearing minus the heading", async () => {
  const app = await renderSouthOfGelida({ distanceM: 300 });

  act(() => app.adapters.location.emitHeading(90));

  expect(screen.getByLabelText("Arrow pointing to 9 o’clock")).toBeVisible();
});

it.each([
  { distanceM: 300, accuracyM: 5, expectedHint: /Get within 100 m/ },
  { distanceM: 20, accuracyM: 80, expectedHint: /GPS must be accurate to 50 m/ },
])(
  "says why Check in is disabled at $distanceM m ± $accuracyM m",
  async ({ expectedHint, ...fix }) => {
    await renderSouthOfGelida(fix);

    expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
    expect(screen.getByText(expectedHint)).toBeVisible();
  },
);

describe("with location denied", () => {
  async function renderWithoutLocation() {
    const app = createApp();
    app.adapters.permissions.statuses.location = "denied";
    await app.renderRoute(PATH);
    await screen.findByText("Distance unknown");
  }

  it("offers system settings", async () => {
    await renderWithoutLocation();

    expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
  });

  it("disables Check in", async () => {
    await renderWithoutLocation();

    expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  });

  it("shows no arrow", async () => {
    await renderWithoutLocation();

    expect(screen.queryByTestId("compass-arrow")).toBeNull();
  });
});

it("confirms a new stamp with a sheet", async () => {
  await renderSouthOfGelida();

  await pressButton("Check in");

  expect(screen.getByRole("heading", { name: "Stamp collected!" })).toBeVisible();
});

it("confirms a new stamp with haptic feedback", async () => {
  const app = await renderSouthOfGelida();

  await pressButton("Check in");

  expect(app.adapters.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

it("continues from a new stamp to the next spot", async () => {
  await renderSouthOfGelida();
  await pressButton("Check in");

  await pressButton("Next: Begues");

  expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(/Begues/);
});

it("announces completion on the last stamp", async () => {
  await renderSouthOfGelida({ app: createApp({ checkIns: [buildCheckIn("begues")] }) });

  await pressButton("Check in");

  expect(screen.getByRole("heading", { name: "Tour complete!" })).toBeVisible();
});

it("counts a check-in made offline", async () => {
  const app = await renderSouthOfGelida();
  act(() => app.adapters.network.setAvailable(false));

  await pressButton("Check in");
  await pressButton("Close");

  expect(screen.getByText("1 of 2 stamps")).toBeVisible();
});

describe("a refused check-in", () => {
  async function renderWithRefusedCheckIn() {
    const app = await renderSouthOfGelida();
    app.api.onPost(CHECK_IN_PATH).reply(422, buildErrorBody("check_in_out_of_range"));
    await pressButton("Check in");
    return app;
  }

  it("shows the reason", async () => {
    await renderWithRefusedCheckIn();

    expect(screen.getByText(/^No stamp yet. You were too far/)).toBeVisible();
  });

  it("offers no Retry, which would send the same position", async () => {
    await renderWithRefusedCheckIn();

    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  it("is replaced by a check-in with the current fix", async () => {
    const app = await renderWithRefusedCheckIn();
    act(() => app.adapters.location.emitFixes([buildFix({ ...GELIDA_SPOT, accuracyM: 3 })]));

    await pressButton("Check in again");

    expect(listRequestBodies(app.api, "post", CHECK_IN_PATH)).toMatchObject([
      { accuracyM: 5 },
      { accuracyM: 3 },
    ]);
  });

  it("is removed on Dismiss", async () => {
    await renderWithRefusedCheckIn();

    await pressButton("Dismiss");

    expect(screen.queryByText("Check-in not accepted")).toBeNull();
  });
});

describe("a check-in that fails with a server error", () => {
  async function renderWithFailedCheckIn() {
    const app = await renderSouthOfGelida();
    app.api.onPost(CHECK_IN_PATH).reply(500, buildErrorBody("internal_error"));
    await pressButton("Check in");
    return app;
  }

  it("is sent again on Retry", async () => {
    const app = await renderWithFailedCheckIn();

    await pressButton("Retry");

    expect(listRequestBodies(app.api, "post", CHECK_IN_PATH)).toHaveLength(2);
  });

  it("is removed after confirmation", async () => {
    await renderWithFailedCheckIn();
    await pressButton("Delete");

    await pressButton("Delete check-in");

    expect(screen.queryByText(/Check-in not accepted/)).toBeNull();
  });
});

describe("on a weak signal", () => {
  async function renderStampTourList(app: TestApp) {
    const summary: StampTourSummary = {
      id: "hill-towns",
      title: "Hill towns",
      description: "",
      spotCount: 2,
      spotsPolyline: "",
      stampedSpotOrders: [],
    };
    app.api.onGet("/stamp-tours").reply(200, buildPage([summary]));
    app.api.onGet("/users/me/stamps").reply(200, buildPage([]));
    await app.renderRoute("/profile");
    fireEvent.press(screen.getByRole("tab", { name: "Home" }));
    fireEvent.press(await screen.findByRole("tab", { name: "Stamp Tours" }));
    await screen.findByText("Hill towns");
    await advanceTime(100);
  }

  async function checkInWhileListsFail() {
    const app = createApp();
    await renderStampTourList(app);
    await pressButton("Hill towns, 0 of 2 stamps");
    act(() => app.adapters.location.emitFixes([buildFix(offsetCoordinate(GELIDA_SPOT, 50, 180))]));
    app.api.onGet("/stamp-tours").reply(503);
    app.api.onGet("/users/me/stamps").reply(503);
    await pressButton("Check in");
    await pressButton("Close");
    await pressButton("Back");
  }

  it("opens offline after it was only listed on Home", async () => {
    const app = createApp();
    await renderStampTourList(app);
    act(() => app.adapters.network.setAvailable(false));

    await pressButton("Hill towns, 0 of 2 stamps");

    expect(screen.getByRole("radio", { name: "Gelida" })).toBeVisible();
  });

  it("repeats the failed download of a listed stamp tour when the connection returns", async () => {
    const app = createApp();
    app.api.onGet(PATH).reply(503);
    await renderStampTourList(app);
    act(() => app.adapters.network.setAvailable(false));

    act(() => app.adapters.network.setAvailable(true));
    await advanceTime(100);

    expect(app.api.history.get.filter(({ url }) => url === PATH)).toHaveLength(2);
  });

  it("counts a new stamp on Home although the list fails to reload", async () => {
    await checkInWhileListsFail();

    expect(screen.getByRole("button", { name: "Hill towns, 1 of 2 stamps" })).toBeVisible();
  });

  it("shows a new stamp on Profile although the collection fails to reload", async () => {
    await checkInWhileListsFail();

    fireEvent.press(screen.getByRole("tab", { name: "Profile" }));

    expect(await screen.findByRole("button", { name: /Gelida/ })).toBeVisible();
  });
});
