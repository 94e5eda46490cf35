import { act } from "@testing-library/react-native";

import { buildRideFixes } from "./courseFactories";
import { createTestApp } from "./testApp";
import { pressButton } from "./userActions";

export async function renderRecordingOf(distanceM: number) {
  const app = createTestApp();
  app.adapters.network.setAvailable(false);
  await app.renderRoute("/record");
  await pressButton("Start recording");
  await act(async () => app.adapters.location.emitFixes(buildRideFixes(distanceM)));
  return app;
}
