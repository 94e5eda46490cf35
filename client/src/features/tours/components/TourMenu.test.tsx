import { screen } from "@testing-library/react-native";

import { buildRider } from "../../../testing/factories";
import { renderTour, TOUR_PATH } from "../../../testing/tourDetail";
import { buildTour } from "../../../testing/tourFactories";
import { pressButton } from "../../../testing/userActions";

const host = buildRider("Jordi");

it("does not cancel the tour before the host confirms", async () => {
  const app = await renderTour(buildTour());

  await pressButton("More actions");
  await pressButton("Cancel tour");

  expect(app.api.history.post).toEqual([]);
});

it("cancels the tour once the host confirms", async () => {
  const app = await renderTour(buildTour());
  app.answerAction("cancel", buildTour({ status: "cancelled" }));
  await pressButton("More actions");
  await pressButton("Cancel tour");

  await pressButton("Cancel tour");

  expect(screen.getByText("This tour was cancelled.")).toBeOnTheScreen();
});

it("shows the menu as busy while its action is pending", async () => {
  const app = await renderTour(buildTour());
  app.api.onPost(`${TOUR_PATH}/cancel`).reply(() => new Promise(() => {}));
  await pressButton("More actions");
  await pressButton("Cancel tour");

  await pressButton("Cancel tour");

  expect(screen.getByRole("button", { name: "More actions" })).toBeBusy();
});

it("finishes the tour once the host confirms", async () => {
  const app = await renderTour(buildTour({ status: "live" }));
  app.answerAction("finish", buildTour({ status: "finished" }));
  await pressButton("More actions");
  await pressButton("End ride");

  await pressButton("End for everyone");

  expect(screen.getByText("Finished")).toBeOnTheScreen();
});

it("leaves the tour once the member confirms", async () => {
  const app = await renderTour(buildTour({ host }));
  app.answerAction("leave", buildTour({ host, viewerStatus: "left" }));
  await pressButton("More actions");
  await pressButton("Leave tour");

  await pressButton("Leave tour");

  expect(screen.getByRole("button", { name: "Join tour" })).toBeOnTheScreen();
});
