import { render, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { advanceTime } from "../../../testing/timers";
import { RotatingLayer } from "./RotatingLayer";

function buildLayer(degrees: number) {
  return (
    <RotatingLayer degrees={degrees} testID="layer">
      {null}
    </RotatingLayer>
  );
}

it("turns by 2° from 359° to 1°", async () => {
  render(buildLayer(359));

  screen.rerender(buildLayer(1));
  await advanceTime(1000);

  expect(getAnimatedStyle(screen.getByTestId("layer"))).toMatchObject({
    transform: [{ rotate: "361deg" }],
  });
});
