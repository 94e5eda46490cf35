import type { ReactNode } from "react";

import { DemoLoginControls } from "./DemoLoginControls";
import { DeviceControls } from "./DeviceControls";
import { RideControls } from "./RideControls";

export function ControlPanel(): ReactNode {
  return (
    <>
      <DemoLoginControls />
      <RideControls />
      <DeviceControls />
    </>
  );
}
