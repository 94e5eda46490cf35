import { buildErrorBody } from "../testing/factories";
import { createTestDevice } from "../testing/testDevice";
import { getErrorMessage } from "./errors";
import { getHealth } from "./generated";

it.each([
  ["a known code", 422, buildErrorBody("waypoint_limit_exceeded"), "Up to 10 waypoints."],
  ["an unknown code", 409, { code: "newer_code" }, "Something went wrong. Please try again."],
  ["a proxy's page", 502, "<html>", "Can’t reach Byway. Check your connection and try again."],
])("explains a response with %s", async (_description, status, body, expectedMessage) => {
  const { api, launchApp } = createTestDevice();
  await launchApp();
  api.onGet("/health").reply(status, body);

  expect(await getHealth().catch(getErrorMessage)).toBe(expectedMessage);
});
