import { setItemAsync } from "expo-secure-store";

import { secretStorage } from "./secretStorage";

jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK: 7, setItemAsync: jest.fn() }));

it("writes values that stay readable on a locked iPhone", async () => {
  await secretStorage.setItem("session.token", "token");

  expect(setItemAsync).toHaveBeenCalledWith("session.token", "token", { keychainAccessible: 7 });
});
