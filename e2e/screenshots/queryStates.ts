import type { Route } from "@playwright/test";

import { expect, test } from "../support/fixtures";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";
const SERVER_ERROR = { status: 503, json: { code: "service_unavailable", message: "" } };

// The screens whose own files do not capture these states.
const LIST_PATHS = {
  "blocked-riders": "/settings/blocked",
  "friend-list": "/friends",
  "my-records": "/my-records",
  "my-tours": "/my-tours",
  notifications: "/notifications",
  profile: "/profile",
};
const TARGET_PATHS = {
  "live-ride": `/tours/${UNKNOWN_ID}/ride`,
  "post-editor": `/posts/${UNKNOWN_ID}/edit`,
  "stamp-tour": `/stamp-tours/${UNKNOWN_ID}`,
  "tour-invite": `/tours/${UNKNOWN_ID}/invite`,
};
const UNAVAILABLE_PATHS = {
  ...TARGET_PATHS,
  chat: `/tours/${UNKNOWN_ID}/chat`,
  page: "/unknown",
  rider: `/riders/${UNKNOWN_ID}`,
};

test("loading and error states", async ({ apiUrl, createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/settings");
  for (const [name, path] of Object.entries({ ...LIST_PATHS, ...TARGET_PATHS })) {
    const pendingRoutes: Route[] = [];
    await phone.page.route(`${apiUrl}/**`, (route) => void pendingRoutes.push(route));
    await phone.page.goto(path);
    await phone.page.getByRole("heading").first().waitFor();
    await phone.captureScreen(`${name}-loading`);

    await phone.page.route(`${apiUrl}/**`, (route) => route.fulfill(SERVER_ERROR));
    await Promise.all(pendingRoutes.map((route) => route.fulfill(SERVER_ERROR)));
    await phone.captureScreen(`${name}-error`);
  }
});

test("links to targets that do not exist", async ({ createRider, openPhone }) => {
  const phone = await openPhone(await createRider("Marta"), "/settings");
  for (const [name, path] of Object.entries(UNAVAILABLE_PATHS)) {
    await phone.page.goto(path);
    await expect(phone.getText("isn’t available")).toBeVisible();
    await phone.captureScreen(`${name}-unavailable`);
  }
});
