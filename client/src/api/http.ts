import { create } from "axios";

import type { Adapters } from "../ports/Adapters";
import { isConnectionError, isUnauthenticatedError } from "./errors";
import { client } from "./generated/client.gen";

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpCallbacks {
  getToken: () => string | undefined;
  onUnauthenticated: () => void;
  onConnectionError: () => void;
}

/** Connects the generated API functions to the server and to the current session. */
export function configureHttpClient(adapters: Adapters, callbacks: HttpCallbacks): void {
  const axios = create({ adapter: adapters.httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  axios.interceptors.response.use(undefined, (error: unknown) => {
    if (isConnectionError(error)) callbacks.onConnectionError();
    // A late 401 for an earlier session's token must not end the current session.
    if (
      isUnauthenticatedError(error) &&
      error.config?.headers.Authorization === `Bearer ${callbacks.getToken()}`
    ) {
      callbacks.onUnauthenticated();
    }
    throw error;
  });

  client.setConfig({ axios, baseURL: adapters.apiUrl, auth: callbacks.getToken });
}
