import * as SecureStore from "expo-secure-store";

import type { KeyValueStorage } from "../ports/KeyValueStorage";

// The default accessibility is unreadable on a locked iPhone, where a ride keeps running.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
