import { screen } from "@testing-library/react-native";

import { createTestApp } from "../testing/testApp";
import { buildTour } from "../testing/tourFactories";
import { pullToRefresh } from "../testing/userActions";

async function refreshListDuringOutage() {
  const app = createTestApp();
  app.api.onGet("/tours/popular").reply(200, [buildTour()]);
  await app.renderRoute("/");
  await screen.findByText("Garraf bends");
  app.api.resetHandlers();
  app.api.onGet().reply(503, { code: "service_unavailable", message: "" });
  await pullToRefresh();
}

it("says why a pull to refresh failed", async () => {
  await refreshListDuringOutage();

  expect(screen.getByText(/server isn’t available/)).toBeOnTheScreen();
});

it("keeps the list after a pull to refresh failed", async () => {
  await refreshListDuringOutage();

  expect(screen.getByText("Garraf bends")).toBeOnTheScreen();
});
