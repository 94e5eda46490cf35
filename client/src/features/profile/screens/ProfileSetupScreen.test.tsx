import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildCurrentUser, buildErrorBody } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { createTestApp } from "../../../testing/testApp";
import { pressButton } from "../../../testing/userActions";

function createNewUserApp() {
  const app = createTestApp({ user: buildCurrentUser({ nickname: null }) });
  app.api.onPatch("/users/me").reply(200, buildCurrentUser());
  return app;
}

async function submitNickname(nickname: string) {
  fireEvent.changeText(screen.getByLabelText("Nickname"), nickname);
  await pressButton("Start riding");
}

it("opens Home after saving", async () => {
  const app = createNewUserApp();
  await app.renderRoute("/profile-setup");

  await submitNickname("Marta");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

it("saves the nickname, the bike model and the uploaded picture", async () => {
  const app = createNewUserApp();
  app.api.onPost("/media").reply(201, { url: "/media/first.jpg" });
  await app.renderRoute("/profile-setup");
  await pressButton("Add a picture");
  await pressButton("Take photo");
  fireEvent.changeText(screen.getByLabelText("Bike model (optional)"), "Tracer 9");

  await submitNickname(" Marta ");

  expect(listRequestBodies(app.api, "patch", "/users/me")).toEqual([
    { nickname: "Marta", bikeModel: "Tracer 9", photoUrl: "/media/first.jpg" },
  ]);
});

it.each([
  { nickname: "M", expectedMessage: "Use at least 2 characters." },
  { nickname: "M".repeat(21), expectedMessage: "Use up to 20 characters." },
])("rejects a nickname of $nickname.length characters", async ({ nickname, expectedMessage }) => {
  await createNewUserApp().renderRoute("/profile-setup");

  await submitNickname(nickname);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it.each([
  {
    status: 409,
    body: buildErrorBody("nickname_taken"),
    expectedMessage: "That nickname is taken.",
  },
  {
    status: 422,
    body: buildErrorBody("invalid_input", { field: "nickname" }),
    expectedMessage: "Use at least 2 characters.",
  },
])("explains the server's $body.code once", async ({ status, body, expectedMessage }) => {
  const app = createNewUserApp();
  app.api.onPatch("/users/me").reply(status, body);
  await app.renderRoute("/profile-setup");

  await submitNickname("Marta");

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

it("hides the picture control when photos and camera are denied", async () => {
  const app = createNewUserApp();
  app.adapters.permissions.statuses = { photos: "denied", camera: "denied" };

  await app.renderRoute("/profile-setup");

  expect(screen.queryByRole("button", { name: "Add a picture" })).toBeNull();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
});

it("lets a rider who used the wrong address sign out", async () => {
  await createNewUserApp().renderRoute("/profile-setup");

  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Email me a code" })).toBeVisible();
});
