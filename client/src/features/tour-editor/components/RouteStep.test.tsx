import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildErrorBody, buildFix } from "../../../testing/factories";
import { advanceTime } from "../../../testing/timers";
import {
  BEGUES,
  buildRoute,
  createEditorApp,
  GAVA,
  GELIDA,
  longPressMap,
  listMapLines,
  listWaypointNames,
} from "../../../testing/tourEditor";
import { pressButton } from "../../../testing/userActions";
import { COLORS_BY_THEME } from "../../../theme/colors";

async function renderEditor(...points: { lat: number; lon: number }[]) {
  const app = createEditorApp();
  await app.renderRoute("/tours/new");
  await longPressMap(...points);
  return app;
}

async function searchPlaces(text: string) {
  fireEvent.changeText(screen.getByLabelText("Search places"), text);
  await advanceTime(200);
  await advanceTime(10);
}

function getNextButton() {
  return screen.getByRole("button", { name: "Next: details" });
}

describe("adding waypoints", () => {
  it("names a long-pressed point after the nearest place", async () => {
    await renderEditor({ lat: 41.342, lon: 1.925 });

    expect(listWaypointNames()).toEqual(["Near Begues"]);
  });

  it("adds a search result", async () => {
    await renderEditor(GAVA);
    await pressButton("Add destination");
    await searchPlaces("Gel");

    await pressButton(/^Gelida/);

    expect(listWaypointNames()).toEqual(["Gavà", "Gelida"]);
  });

  it("says so when a search finds nothing", async () => {
    await renderEditor();
    await pressButton("Add start");

    await searchPlaces("Atlantis");

    expect(screen.getByText("No places found")).toBeVisible();
  });

  it("says so when the search is unavailable", async () => {
    const app = await renderEditor();
    app.api.onGet("/places").reply(503, buildErrorBody("road_data_unavailable"));
    await pressButton("Add start");

    await searchPlaces("Gel");

    expect(screen.getByText(/Route planning isn’t available/)).toBeVisible();
  });

  it("replaces earlier results with an explanation when a search is offline", async () => {
    const app = await renderEditor();
    await pressButton("Add start");
    await searchPlaces("Atlantis");
    act(() => app.adapters.network.setAvailable(false));

    await searchPlaces("Gel");

    expect(screen.getByText("No connection")).toBeVisible();
  });

  it("adds the rider's position", async () => {
    const app = await renderEditor();
    act(() => app.adapters.location.emitFixes([buildFix({ lat: GAVA.lat, lon: GAVA.lon })]));
    await pressButton("Add start");

    await pressButton(/^My location/);

    expect(listWaypointNames()).toEqual(["Gavà"]);
  });

  it("closes the route to a round trip", async () => {
    await renderEditor(GAVA, BEGUES);
    await pressButton(/^Add waypoint/);

    await pressButton(/^Back to Gavà/);

    expect(listWaypointNames()).toEqual(["Gavà", "Begues", "Gavà"]);
  });

  it("states the limit instead of opening the search after 10 waypoints", async () => {
    await renderEditor(...Array.from({ length: 12 }, (_, index) => ({ lat: 42, lon: index / 10 })));

    await pressButton(/^Add waypoint/);

    expect(screen.getByText("Up to 10 waypoints.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Search places")).toBeNull();
  });
});

describe("changing waypoints", () => {
  it.each([
    { action: "Remove", expectedNames: ["Gavà", "Gelida"] },
    { action: "Move up", expectedNames: ["Begues", "Gavà", "Gelida"] },
    { action: "Move down", expectedNames: ["Gavà", "Gelida", "Begues"] },
  ])("applies $action to the selected waypoint", async ({ action, expectedNames }) => {
    await renderEditor(GAVA, BEGUES, GELIDA);
    fireEvent.press(screen.getByText("Begues"));

    await pressButton(action);

    expect(listWaypointNames()).toEqual(expectedNames);
  });

  it("replaces a waypoint with a search result", async () => {
    await renderEditor(GAVA, BEGUES);
    fireEvent.press(screen.getByText("Gavà"));
    await pressButton("Change place");
    await searchPlaces("Gel");

    await pressButton(/^Gelida/);

    expect(listWaypointNames()).toEqual(["Gelida", "Begues"]);
  });

  it("reverses the route", async () => {
    await renderEditor(GAVA, BEGUES, GELIDA);

    await pressButton("Reverse the route");

    expect(listWaypointNames()).toEqual(["Gelida", "Begues", "Gavà"]);
  });
});

describe("routing", () => {
  it("cannot continue with only a start", async () => {
    await renderEditor(GAVA);

    expect(getNextButton()).toBeDisabled();
  });

  it("shows the route's distance and ride time", async () => {
    await renderEditor(GAVA, BEGUES, GELIDA);

    expect(screen.getByLabelText("Distance 20.0 km")).toBeVisible();
    expect(screen.getByLabelText("Ride time 30 min")).toBeVisible();
  });

  it("draws a new route after each change", async () => {
    await renderEditor(GAVA, BEGUES);

    await longPressMap(GELIDA);

    expect(listMapLines().at(-1)?.path).toMatchObject([
      { lat: GAVA.lat },
      { lat: BEGUES.lat },
      { lat: GELIDA.lat },
    ]);
  });

  it("dims the previous line while the next route loads", async () => {
    const app = await renderEditor(GAVA, BEGUES);
    app.api.onPost("/route").reply(() => new Promise(() => {}));

    await longPressMap(GELIDA);

    expect(listMapLines()).toMatchObject([
      { color: COLORS_BY_THEME.light["route-dimmed-casing"] },
      { color: COLORS_BY_THEME.light["route-dimmed"] },
    ]);
  });

  it("ignores a response that arrives after a newer one", async () => {
    const app = await renderEditor(GAVA);
    app.api
      .onPost("/route")
      .withDelayInMs(1000)
      .reply(200, buildRoute([GAVA, BEGUES]));
    await longPressMap(BEGUES);
    app.api.onPost("/route").reply(200, buildRoute([GAVA, BEGUES, GELIDA]));
    await longPressMap(GELIDA);

    await advanceTime(2000);

    expect(screen.getByLabelText("Distance 20.0 km")).toBeVisible();
  });

  it("blocks saving while routing is unavailable", async () => {
    const app = await renderEditor(GAVA);
    app.api.onPost("/route").reply(503, buildErrorBody("road_data_unavailable"));

    await longPressMap(BEGUES);

    expect(screen.getByText(/Route planning isn’t available/)).toBeVisible();
    expect(getNextButton()).toBeDisabled();
  });

  it("requests the route again on Retry", async () => {
    const app = await renderEditor(GAVA);
    app.api.onPost("/route").reply(503, buildErrorBody("road_data_unavailable"));
    await longPressMap(BEGUES);
    app.api.onPost("/route").reply(200, buildRoute([GAVA, BEGUES]));

    await pressButton("Retry");

    expect(getNextButton()).toBeEnabled();
  });

  it("says that routes need a connection when offline", async () => {
    const app = await renderEditor(GAVA);
    act(() => app.adapters.network.setAvailable(false));

    await longPressMap(BEGUES);

    expect(screen.getByText("Offline · routes need a connection")).toBeVisible();
  });
});

describe("a leg without a route", () => {
  beforeEach(async () => {
    const app = await renderEditor(GAVA, BEGUES);
    app.api.onPost("/route").reply(422, buildErrorBody("no_highway_free_route", { legIndex: 1 }));
    await longPressMap(GELIDA);
  });

  it("is drawn as a dashed line", () => {
    const dashedLine = listMapLines().find((line) => line.isDashed);

    expect(dashedLine?.path).toMatchObject([{ lat: BEGUES.lat }, { lat: GELIDA.lat }]);
  });

  it("is explained in the row of its destination", () => {
    expect(screen.getByRole("button", { name: /without a highway/ })).toHaveTextContent(/Gelida/);
  });

  it("blocks saving", () => {
    expect(getNextButton()).toBeDisabled();
  });
});
