import { getErrorCode } from "../api/errors";
import { getCurrentUser } from "../api/generated";
import { createTestDevice } from "../testing/testDevice";

async function launchAndTimeOut({ isProbeAnswered }: { isProbeAnswered: boolean }) {
  const { api, launchApp } = createTestDevice();
  const { connectivity } = await launchApp();
  api.onGet("/users/me").timeout();
  if (!isProbeAnswered) api.onGet("/health").timeoutOnce();
  api.onGet("/health").reply(200);
  await getCurrentUser().catch(getErrorCode);
  await jest.advanceTimersByTimeAsync(0);
  return connectivity;
}

it("stays online when only one request times out", async () => {
  const connectivity = await launchAndTimeOut({ isProbeAnswered: true });

  expect(connectivity.isOnline).toBe(true);
});

it("goes offline when the probe times out too", async () => {
  const connectivity = await launchAndTimeOut({ isProbeAnswered: false });

  expect(connectivity.isOnline).toBe(false);
});

it("comes back online when a later probe is answered", async () => {
  const connectivity = await launchAndTimeOut({ isProbeAnswered: false });

  await jest.advanceTimersByTimeAsync(5000);

  expect(connectivity.isOnline).toBe(true);
});
