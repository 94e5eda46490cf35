import { wakeLock } from "./wakeLock";

// Both platforms keep the screen on while their set of tags is not empty.
const mockActiveTags = new Set<string>();

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

it("keeps the screen on when one of two locks is released", () => {
  const releaseFirstLock = wakeLock.acquireLock();
  wakeLock.acquireLock();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
