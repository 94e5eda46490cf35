import { renderRouter } from "expo-router/testing-library";

import type { CurrentUserResponse } from "../api/generated";
import { startAccountServices } from "../features/startAccountServices";
import { createAppServices } from "../services/appServices";
import { CredentialStore } from "../services/credentials";
import { ServicesContext } from "../services/useServices";
import { buildCurrentUser } from "./factories";
import { createTestDevice } from "./testDevice";
import { advanceTime } from "./timers";

interface TestAppOptions {
  /** Null starts as a guest. */
  user?: CurrentUserResponse | null;
}

/** The real routes and services on a fake phone. Arrange `api` and `adapters`, then `renderRoute`. */
export function createTestApp({ user = buildCurrentUser() }: TestAppOptions = {}) {
  const { api, adapters } = createTestDevice();
  api.onPut("/auth/sessions/current/push-token").reply(204);
  let renderResult: ReturnType<typeof renderRouter>;

  async function renderRoute(initialUrl: string) {
    if (user) await new CredentialStore(adapters).saveCredentials({ token: "token", user });
    const services = createAppServices(adapters, startAccountServices);
    await jest.advanceTimersByTimeAsync(0);
    renderResult = renderRouter("./app", {
      initialUrl,
      wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
    });
    await advanceTime(0);
    return services;
  }

  return { api, adapters, renderRoute, getPathname: () => renderResult.getPathname() };
}

export type TestApp = ReturnType<typeof createTestApp>;
