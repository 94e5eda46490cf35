import { buildCurrentUser } from "../testing/factories";
import { createTestApp } from "../testing/testApp";
import { pressButton } from "../testing/userActions";

it("leads a rider from an unknown link to Home", async () => {
  const app = createTestApp();
  await app.renderRoute("/unknown");

  await pressButton("Go to Home");

  expect(app.getPathname()).toBe("/");
});

it("redirects a guest to sign-in", async () => {
  const app = createTestApp({ user: null });

  await app.renderRoute("/unknown");

  expect(app.getPathname()).toBe("/sign-in");
});

it("redirects a rider without a nickname to Profile Setup", async () => {
  const app = createTestApp({ user: buildCurrentUser({ nickname: null }) });

  await app.renderRoute("/unknown");

  expect(app.getPathname()).toBe("/profile-setup");
});
