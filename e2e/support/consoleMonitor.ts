import type { Page } from "@playwright/test";

/** Collects a page's warnings, errors and uncaught exceptions, any of which fails its test. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  constructor(page: Page) {
    page.on("pageerror", (error) => this.messages.push(error.stack ?? error.message));
    page.on("console", (message) => {
      // Messages without arguments are the browser's own, such as one per expected error status.
      if (["warning", "error"].includes(message.type()) && message.args().length > 0) {
        this.messages.push(message.text());
      }
    });
  }

  /** For the log entry of a failure that the test causes on purpose. */
  allowMessage(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages() {
    return this.messages.filter(
      (message) => !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
