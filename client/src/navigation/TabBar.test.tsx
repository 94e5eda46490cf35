import { createTestApp } from "../testing/testApp";
import { selectTab } from "../testing/userActions";

it.each([
  ["Home", "/"],
  ["Feed", "/feed"],
  ["Record", "/record"],
  ["Friends", "/friends"],
  ["Profile", "/profile"],
])("opens the %s tab at %s", async (tabName, expectedPathname) => {
  const app = createTestApp();
  await app.renderRoute(tabName === "Home" ? "/friends" : "/");

  await selectTab(tabName);

  expect(app.getPathname()).toBe(expectedPathname);
});
