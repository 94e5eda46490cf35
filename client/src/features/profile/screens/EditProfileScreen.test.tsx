import { fireEvent, screen } from "@testing-library/react-native";

import { buildCurrentUser } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { createTestApp } from "../../../testing/testApp";
import { pressButton, selectTab } from "../../../testing/userActions";

async function openEditor(user = buildCurrentUser()) {
  const app = createTestApp({ user });
  app.api.onPatch("/users/me").reply(({ data }) => [200, { ...user, ...JSON.parse(data) }]);
  await app.renderRoute("/profile");
  await pressButton("Edit profile");
  return app;
}

it("opens Home after saving", async () => {
  const app = await openEditor();
  fireEvent.changeText(screen.getByLabelText("Nickname"), "Martona");

  await pressButton("Save");

  expect(app.getPathname()).toBe("/");
});

it("shows the saved nickname on the profile", async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText("Nickname"), "Martona");

  await pressButton("Save");
  await selectTab("Profile");

  expect(await screen.findByRole("heading", { name: "Martona" })).toBeVisible();
});

it("removes the picture", async () => {
  const app = await openEditor(buildCurrentUser({ photoUrl: "/media/marta.jpg" }));
  await pressButton("Change picture");
  await pressButton("Remove picture");

  await pressButton("Save");

  expect(listRequestBodies(app.api, "patch", "/users/me")).toMatchObject([{ photoUrl: null }]);
});

it("asks before discarding a change", async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText("Nickname"), "Martona");

  await pressButton("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

it("cannot discard a change that is being saved", async () => {
  const app = await openEditor();
  app.api.onPatch("/users/me").withDelayInMs(5000).reply(200, buildCurrentUser());
  fireEvent.changeText(screen.getByLabelText("Nickname"), "Martona");
  await pressButton("Save");
  await pressButton("Back");

  await pressButton("Discard");

  expect(screen.getByText(/Too late to discard/)).toBeOnTheScreen();
});
