import { act, screen } from "@testing-library/react-native";

import { buildRideFixes } from "../../../testing/courseFactories";
import { joinLiveRide } from "../../../testing/liveRide";
import { pressButton } from "../../../testing/userActions";

describe("the toggle in Live Ride", () => {
  async function recordDuringLiveRide() {
    const app = await joinLiveRide();
    await pressButton("Record");
    await act(async () => app.adapters.location.emitFixes(buildRideFixes(1500)));
    return app;
  }

  it("records the ride", async () => {
    await recordDuringLiveRide();

    expect(screen.getByLabelText("Recorded 1.5 km")).toBeOnTheScreen();
  });

  it("keeps tracking after the host ends the ride", async () => {
    const { adapters } = await recordDuringLiveRide();

    act(() => adapters.socketTransport.emitFrame({ type: "tour_status", status: "finished" }));
    await screen.findByText("This ride has ended");

    expect(adapters.location.mode).toBe("background");
  });

  it("leads from the ended ride to the running recording", async () => {
    const app = await recordDuringLiveRide();
    app.emitFrame({ type: "tour_status", status: "finished" });
    await screen.findByText("This ride has ended");

    await pressButton(/^Recording/);

    expect(app.getPathname()).toBe("/record");
  });
});
