import { fireEvent, screen } from "@testing-library/react-native";

import { buildCurrentUser } from "../../../testing/factories";
import { createTestApp } from "../../../testing/testApp";
import { pressButton } from "../../../testing/userActions";

const LOCAL_DATA_KEY = "accounts/marta/example";

function createAppWithLocalData() {
  const app = createTestApp();
  app.adapters.deviceStorage.items.set(LOCAL_DATA_KEY, "value");
  return app;
}

describe("permissions", () => {
  it.each([
    { status: "granted", rowName: "Microphone, Allowed" },
    { status: "denied", rowName: "Microphone, Off" },
  ] as const)("opens system settings for a $status permission", async ({ status, rowName }) => {
    const app = createTestApp();
    app.adapters.permissions.statuses = { microphone: status };
    await app.renderRoute("/settings");

    await pressButton(rowName);

    expect(app.adapters.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it("requests a permission that was never requested", async () => {
    const app = createTestApp();
    app.adapters.permissions.statuses = { camera: "undetermined" };
    await app.renderRoute("/settings");

    await pressButton("Camera, Not set");

    expect(screen.getByRole("button", { name: "Camera, Allowed" })).toBeVisible();
  });
});

describe("distances", () => {
  it("defaults to the device's unit", async () => {
    const app = createTestApp();
    Object.assign(app.adapters, { deviceUnitSystem: "imperial" });

    await app.renderRoute("/settings");

    expect(screen.getByRole("radio", { name: "Miles" })).toBeChecked();
  });

  it("applies the chosen unit to other screens", async () => {
    const app = createTestApp();
    app.api
      .onGet("/users/me/totals")
      .reply(200, { distanceM: 160_934, movingTimeS: 0, courseCount: 1, tourCount: 0 });
    await app.renderRoute("/profile");
    await pressButton("Settings");

    fireEvent.press(screen.getByRole("radio", { name: "Miles" }));
    await pressButton("Back");

    expect(await screen.findByLabelText("Distance 100 mi")).toBeVisible();
  });
});

describe("sign out", () => {
  async function signOut() {
    const app = createAppWithLocalData();
    await app.renderRoute("/settings");
    await pressButton("Sign out");
    await pressButton("Sign out");
    return app;
  }

  it("returns to sign-in", async () => {
    const app = await signOut();

    expect(app.getPathname()).toBe("/sign-in");
  });

  it("keeps the account's data on the phone", async () => {
    const app = await signOut();

    expect(app.adapters.deviceStorage.items.has(LOCAL_DATA_KEY)).toBe(true);
  });
});

describe("account deletion", () => {
  async function confirmDeletion() {
    await pressButton("Delete my account and data");
    await pressButton("Delete everything");
  }

  it("erases the account's data from the phone", async () => {
    const app = createAppWithLocalData();
    app.api.onDelete("/users/me").reply(200, buildCurrentUser());
    await app.renderRoute("/settings");

    await confirmDeletion();

    expect(await app.adapters.deviceStorage.getAllKeys()).toEqual([]);
  });

  it("erases the cached photos", async () => {
    const app = createTestApp();
    app.api.onDelete("/users/me").reply(200, buildCurrentUser());
    await app.renderRoute("/settings");

    await confirmDeletion();

    expect(app.adapters.photoPicker.deleteCachedPhotos).toHaveBeenCalledTimes(1);
  });

  it("erases the data when a retry finds that the lost first attempt succeeded", async () => {
    const app = createAppWithLocalData();
    app.api.onDelete("/users/me").timeoutOnce().onDelete("/users/me").replyOnce(401);
    await app.renderRoute("/settings");
    await confirmDeletion();

    await pressButton("Delete everything");

    expect(app.adapters.deviceStorage.items.has(LOCAL_DATA_KEY)).toBe(false);
  });

  it("keeps the data when the server fails", async () => {
    const app = createAppWithLocalData();
    app.api.onDelete("/users/me").reply(503);
    await app.renderRoute("/settings");

    await confirmDeletion();

    expect(await screen.findByRole("alert")).toBeVisible();
    expect(app.adapters.deviceStorage.items.has(LOCAL_DATA_KEY)).toBe(true);
  });

  it("cannot be dismissed while the request is pending", async () => {
    const app = createTestApp();
    app.api.onDelete("/users/me").reply(() => new Promise(() => {}));
    await app.renderRoute("/settings");
    await confirmDeletion();

    await pressButton("Close");

    expect(screen.getByText("Delete your account?")).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    const app = createTestApp();
    app.adapters.network.setAvailable(false);
    await app.renderRoute("/settings");

    await pressButton("Delete my account and data");

    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });
});
