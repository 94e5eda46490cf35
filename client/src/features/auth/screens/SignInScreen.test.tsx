import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildCurrentUser, buildErrorBody } from "../../../testing/factories";
import { listRequestBodies } from "../../../testing/fakeApi";
import { createTestApp } from "../../../testing/testApp";
import { advanceTime } from "../../../testing/timers";
import { pressButton } from "../../../testing/userActions";

async function renderAsGuest(url = "/") {
  const app = createTestApp({ user: null });
  app.api.onPost("/auth/codes").reply(204);
  await app.renderRoute(url);
  return app;
}

async function submitEmail(email = "marta@example.com") {
  fireEvent.changeText(screen.getByLabelText("Email"), email);
  await pressButton("Email me a code");
}

async function submitEmailAndCode() {
  await submitEmail();
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123 456");
  await advanceTime(100);
}

it.each(["/", "/tours/garraf", "/profile-setup"])(
  "redirects a guest from %s to sign-in",
  async (url) => {
    const app = await renderAsGuest(url);

    expect(app.getPathname()).toBe("/sign-in");
  },
);

it("explains an incomplete address beside the field", async () => {
  await renderAsGuest();

  await submitEmail("marta@");

  expect(await screen.findByText("Enter an email address like you@example.com.")).toBeVisible();
});

it("says so when the server cannot send email", async () => {
  const app = await renderAsGuest();
  app.api.onPost("/auth/codes").reply(503, buildErrorBody("email_unavailable"));

  await submitEmail();

  expect(await screen.findByText(/can’t send email right now/)).toBeVisible();
});

it.each([
  { nickname: "Marta", expectedPathname: "/" },
  { nickname: null, expectedPathname: "/profile-setup" },
])("opens $expectedPathname for nickname $nickname", async ({ nickname, expectedPathname }) => {
  const app = await renderAsGuest();
  app.api.onPost("/auth/sessions").reply(200, { token: "t", user: buildCurrentUser({ nickname }) });

  await submitEmailAndCode();

  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
});

it("submits a pasted code with its address", async () => {
  const app = await renderAsGuest();

  await submitEmailAndCode();

  expect(listRequestBodies(app.api, "post", "/auth/sessions")).toEqual([
    { email: "marta@example.com", code: "123456" },
  ]);
});

it("lets the system autofill the code", async () => {
  await renderAsGuest();

  await submitEmail();

  expect(screen.getByLabelText("Sign-in code")).toHaveProp("autoComplete", "one-time-code");
});

it("clears an incorrect code and says why", async () => {
  const app = await renderAsGuest();
  app.api.onPost("/auth/sessions").reply(400, buildErrorBody("code_incorrect"));

  await submitEmailAndCode();

  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("");
});

it("drops the error when the rider types the next code", async () => {
  const app = await renderAsGuest();
  app.api.onPost("/auth/sessions").reply(400, buildErrorBody("code_incorrect"));
  await submitEmailAndCode();
  await screen.findByText(/That code isn’t right/);

  fireEvent.changeText(screen.getByLabelText("Sign-in code"), "4");

  expect(screen.queryByText(/That code isn’t right/)).toBeNull();
});

it("keeps the code after a connection failure", async () => {
  const app = await renderAsGuest();
  app.api.onPost("/auth/sessions").networkError();

  await submitEmailAndCode();

  expect(await screen.findByText(/Can’t reach Byway/)).toBeVisible();
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("123456");
});

it("offers a new code after 30 s", async () => {
  await renderAsGuest();
  await submitEmail();
  await screen.findByText("Send a new code in 0:30");

  await advanceTime(30_000);

  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled();
});

it("removes the error of an expired code once a new code is sent", async () => {
  const app = await renderAsGuest();
  app.api.onPost("/auth/sessions").reply(400, buildErrorBody("code_expired"));
  await submitEmailAndCode();
  await screen.findByText(/no longer valid/);
  await advanceTime(30_000);

  await pressButton("Send a new code");

  expect(screen.queryByText(/no longer valid/)).toBeNull();
});

it("keeps the address when the rider returns to change it", async () => {
  await renderAsGuest();
  await submitEmail();

  await pressButton("Change email");

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("marta@example.com");
});

it("tells a rider whose session has expired that they were signed out", async () => {
  const app = createTestApp();
  app.api.onGet("/tours/popular").reply(401, buildErrorBody("unauthenticated"));

  await app.renderRoute("/");

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
});
