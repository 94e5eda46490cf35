import { screen } from "@testing-library/react-native";

import { buildPage } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { buildTour } from "../../../testing/tourFactories";
import { selectTab } from "../../../testing/userActions";

async function renderWithOnePastTour() {
  const app = createTestApp();
  app.api.onGet("/tours/upcoming").reply(200, buildPage([]));
  app.api.onGet("/tours/past").reply(200, buildPage([buildTour({ status: "finished" })]));
  await app.renderRoute("/my-tours");
  return app;
}

it("opens on the upcoming tours", async () => {
  await renderWithOnePastTour();

  expect(await screen.findByText("No rides planned")).toBeOnTheScreen();
});

it("lists finished tours under Past", async () => {
  await renderWithOnePastTour();

  await selectTab("Past");

  expect(await screen.findByText("Garraf bends")).toBeOnTheScreen();
});

it("does not download the routes of past tours", async () => {
  const app = await renderWithOnePastTour();

  await selectTab("Past");

  expect(app.api.history.get.map(({ url }) => url)).not.toContain("/tours/garraf");
});
