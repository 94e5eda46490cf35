import { expect, type Page, test } from "@playwright/test";
import path from "node:path";

import type {
  SimulatedDevice,
  SimulatedFix,
  simulator,
} from "../../dev/preview/simulation/simulator";
import { ConsoleMonitor } from "./consoleMonitor";
import { REPOSITORY_DIRECTORY } from "./devServer";
import { scaleText } from "./textScaling";

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}

const SMALL_SCREEN = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };
const LARGE_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const CAPTURE_VARIANTS = [
  { suffix: "dark.360", screen: SMALL_SCREEN, colorScheme: "dark", fontScale: 1 },
  { suffix: "light.360", screen: SMALL_SCREEN, colorScheme: "light", fontScale: 1 },
  { suffix: "large-text.360", screen: SMALL_SCREEN, colorScheme: "light", fontScale: 1.3 },
  { suffix: "dark.390", screen: LARGE_SCREEN, colorScheme: "dark", fontScale: 1 },
  { suffix: "light.390", screen: LARGE_SCREEN, colorScheme: "light", fontScale: 1 },
] as const;
const CONTROL_ROLES = [
  "button",
  "checkbox",
  "link",
  "radio",
  "searchbox",
  "slider",
  "switch",
  "tab",
  "textbox",
] as const;
const LAYOUT_DURATION_MS = 400;
const TIMEOUT_PER_CAPTURE_MS = 30_000;

/** One simulated phone with the app open on it. */
export class Phone {
  readonly console: ConsoleMonitor;

  constructor(readonly page: Page) {
    this.console = new ConsoleMonitor(page);
  }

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

  /**
   * Writes the current screen to screenshots/, in both themes and sizes and with large text.
   * Fails the test if a visible control has no accessible name. `prepareVariant` restores what
   * does not last from one variant to the next, such as a scroll position or a toast.
   */
  async captureScreen(name: string, prepareVariant?: () => Promise<void>) {
    test.setTimeout(test.info().timeout + TIMEOUT_PER_CAPTURE_MS);
    const devTools = await this.page.context().newCDPSession(this.page);
    for (const { suffix, screen, colorScheme, fontScale } of CAPTURE_VARIANTS) {
      const { insets, ...size } = screen;
      await this.page.setViewportSize(size);
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await this.page.emulateMedia({ colorScheme });
      const restoreText = fontScale === 1 ? null : await scaleText(this.page, fontScale);
      await this.waitForLayout();
      if (prepareVariant) {
        await prepareVariant();
        await this.waitForLayout();
      }
      await this.page.screenshot({
        path: path.join(REPOSITORY_DIRECTORY, "screenshots", `${name}.${suffix}.png`),
      });
      await restoreText?.();
    }
    expect.soft(await this.findUnnamedControls(), `Unnamed controls on ${name}`).toEqual([]);
  }

  private async waitForLayout() {
    await this.page.waitForTimeout(LAYOUT_DURATION_MS);
    // On a busy machine, rendering can take longer than LAYOUT_DURATION_MS.
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 2000 }));
    });
  }

  /** Returns the HTML of each visible control whose accessible name is empty. */
  private findUnnamedControls() {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name: /^$/ }))
      .reduce((union, controls) => union.or(controls))
      .filter({ visible: true })
      .evaluateAll((controls) => controls.map((control) => control.outerHTML));
  }
}
