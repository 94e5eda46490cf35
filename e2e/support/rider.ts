import type { APIRequestContext } from "@playwright/test";

import type { SignInResponse } from "../../client/src/api/generated";

/** A signed-in account, for arranging and checking data through the API. */
export class Rider {
  constructor(
    private readonly server: APIRequestContext,
    readonly credentials: SignInResponse,
  ) {}

  get id() {
    return this.credentials.user.id;
  }

  /** Resolves to the response's JSON, and throws for an error status. */
  async callApi(method: string, path: string, data?: unknown) {
    const response = await this.server.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${this.credentials.token}` },
      failOnStatusCode: true,
    });
    return response.status() === 204 ? null : response.json();
  }
}
