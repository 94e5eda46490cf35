import { screen } from "@testing-library/react-native";

import type { TourMemberResponse, TourOrPreviewResponse } from "../api/generated";
import { createTestApp } from "./testApp";
import { advanceTime } from "./timers";
import { serveTour } from "./tourFactories";

export const TOUR_PATH = "/tours/garraf";

export async function renderTour(tour: TourOrPreviewResponse, members: TourMemberResponse[] = []) {
  const app = createTestApp();
  const served = serveTour(app.api, tour, members);
  await app.renderRoute(TOUR_PATH);
  await screen.findByRole("heading", { name: tour.title });
  await advanceTime(100);

  function answerAction(action: string, updatedTour: TourOrPreviewResponse) {
    app.api.onPost(`${TOUR_PATH}/${action}`).reply(() => {
      served.tour = updatedTour;
      return [200, updatedTour];
    });
  }

  return { ...app, served, answerAction };
}
