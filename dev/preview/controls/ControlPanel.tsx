import type { ReactNode } from "react";

import { DemoLoginControls } from "./DemoLoginControls";
import { DeviceControls } from "./DeviceControls";

export function ControlPanel(): ReactNode {
  return (
    <>
      <DemoLoginControls />
      <DeviceControls />
    </>
  );
}
