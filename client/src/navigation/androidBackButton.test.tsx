import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { createTestApp } from "../testing/testApp";
import { advanceTime } from "../testing/timers";
import { BEGUES, createEditorApp, GAVA, longPressMap } from "../testing/tourEditor";
import { pressButton } from "../testing/userActions";

const backHandlers = new Set<() => unknown>();

beforeEach(() => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
});

/** Like Android, calls the handlers from the newest until one returns true. */
async function pressBackButton() {
  act(() => void [...backHandlers].reverse().some((handler) => handler()));
  await advanceTime(100);
}

async function renderEditorWithRoute() {
  const app = createEditorApp();
  await app.renderRoute("/tours/new");
  await longPressMap(GAVA, BEGUES);
  return app;
}

it("returns from the code step to the email step", async () => {
  const app = createTestApp({ user: null });
  app.api.onPost("/auth/codes").reply(204);
  await app.renderRoute("/");
  fireEvent.changeText(screen.getByLabelText("Email"), "marta@example.com");
  await pressButton("Email me a code");

  await pressBackButton();

  expect(screen.getByRole("button", { name: "Email me a code" })).toBeVisible();
});

describe.each(["Next: details", "Search, or hold the map"])(
  "in the editor after “%s”",
  (buttonName) => {
    it("returns to the map", async () => {
      await renderEditorWithRoute();
      await pressButton(buttonName);

      await pressBackButton();

      expect(screen.getByRole("button", { name: "Close editor" })).toBeVisible();
    });

    it("closes a screen that a push has opened above it", async () => {
      const app = await renderEditorWithRoute();
      await pressButton(buttonName);
      act(() => app.adapters.pushNotifications.emitTap({ type: "invitation", targetId: "ordal" }));
      await advanceTime(100);

      await pressBackButton();

      expect(app.getPathname()).toBe("/tours/new");
    });
  },
);

it("asks before discarding an unsaved route", async () => {
  await renderEditorWithRoute();

  await pressBackButton();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
