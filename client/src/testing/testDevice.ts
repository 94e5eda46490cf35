import { createAppServices } from "../services/appServices";
import type { AccountInitializer, SignedInState } from "../services/session";
import { buildCurrentUser } from "./factories";
import { createFakeAdapters } from "./fakeAdapters";
import { createFakeApi } from "./fakeApi";

/** A fake phone and server, for tests of services that live outside React. */
export function createTestDevice() {
  const { api, httpAdapter } = createFakeApi();
  const adapters = createFakeAdapters(httpAdapter);

  /** Starts a process on this phone. Storage survives from one launch to the next. */
  async function launchApp(initializeAccount: AccountInitializer = async () => {}) {
    const services = createAppServices(adapters, initializeAccount);
    await jest.advanceTimersByTimeAsync(0);
    return services;
  }

  /** Launches and signs in, without starting any feature's service. */
  async function openAccount(user = buildCurrentUser()) {
    const { session } = await launchApp();
    await session.signIn({ token: "token", user });
    return (session.store.getState() as SignedInState).account;
  }

  return { api, adapters, launchApp, openAccount };
}
