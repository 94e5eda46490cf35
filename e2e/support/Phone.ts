import type { Page } from "@playwright/test";
import path from "node:path";

import type {
  SimulatedDevice,
  SimulatedFix,
  simulator,
} from "../../dev/preview/simulation/simulator";
import { REPOSITORY_DIRECTORY } from "./devServer";

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}

const SCREEN_SIZES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const LAYOUT_DURATION_MS = 400;

/** One simulated phone with the app open on it. */
export class Phone {
  constructor(readonly page: Page) {}

  async updateDevice(changes: Partial<SimulatedDevice>) {
    await this.page.evaluate((state) => window.simulator.store.setState(state), changes);
  }

  /** Delivers one batch of fixes as soon as the app is tracking. */
  async emitFixes(fixes: SimulatedFix[]) {
    await this.page.waitForFunction(
      (json) => window.simulator.emitFixes(JSON.parse(json)),
      JSON.stringify(fixes),
    );
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Ignores the screens that the navigator keeps mounted behind the current one. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  async selectTab(name: string) {
    await this.page.getByRole("tab", { name, exact: true }).click();
  }

  /** Writes the current screen to screenshots/, in both themes and both sizes. */
  async captureScreen(name: string) {
    const devTools = await this.page.context().newCDPSession(this.page);
    for (const { insets, ...size } of SCREEN_SIZES) {
      await this.page.setViewportSize(size);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      for (const colorScheme of ["dark", "light"] as const) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(LAYOUT_DURATION_MS);
        const fileName = `${name}.${colorScheme}.${size.width}.png`;
        await this.page.screenshot({
          path: path.join(REPOSITORY_DIRECTORY, "screenshots", fileName),
        });
      }
    }
  }
}
