import type { CloseReason } from "../../services/account";
import { createTestDevice } from "../../testing/testDevice";
import { registerCourseFileCleanup } from "./courseFiles";

async function closeAccountWithTrack(reason: CloseReason) {
  const { adapters, openAccount } = createTestDevice();
  const account = await openAccount();
  registerCourseFileCleanup(account);
  const point = { lat: 41, lon: 2, ts: 0, alt: null, segmentIndex: 0 };
  await adapters.createTrackStorage("marta").appendPoints("ordal", [point]);
  await account.close(reason);
  return adapters;
}

it.each([
  { reason: "deleted", expectedTrackCount: 0 },
  { reason: "signedOut", expectedTrackCount: 1 },
  { reason: "expired", expectedTrackCount: 1 },
] as const)(
  "leaves $expectedTrackCount tracks when the account closes as $reason",
  async ({ reason, expectedTrackCount }) => {
    const adapters = await closeAccountWithTrack(reason);

    expect(adapters.createTrackStorage("marta").tracks.size).toBe(expectedTrackCount);
  },
);

it("erases the exported GPX files of a deleted account", async () => {
  const adapters = await closeAccountWithTrack("deleted");

  expect(adapters.fileSharer.deleteSharedFiles).toHaveBeenCalled();
});

it("erases the copies of a deleted account's imported GPX files", async () => {
  const adapters = await closeAccountWithTrack("deleted");

  expect(adapters.documentPicker.deletePickedFiles).toHaveBeenCalled();
});
