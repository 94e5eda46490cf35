import { screen } from "@testing-library/react-native";

import { joinLiveRide } from "../testing/liveRide";
import { advanceTime } from "../testing/timers";
import { pressButton } from "../testing/userActions";

it("returns to sign-in when the session expires under an open chat drawer", async () => {
  const app = await joinLiveRide();
  await pressButton(/^Chat/);
  app.api.onGet("/notifications/unread-count").reply(401);

  await advanceTime(30_000);

  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeVisible();
});
