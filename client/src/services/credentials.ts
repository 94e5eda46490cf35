import { isTransientError } from "../api/errors";
import { type CurrentUserResponse, deleteSession, type SignInResponse } from "../api/generated";
import type { Adapters } from "../ports/Adapters";

const TOKEN_KEY = "session.token";
const USER_KEY = "session.user";
const PENDING_REVOCATION_KEY = "session.pendingRevocation";

export class CredentialStore {
  constructor(private readonly adapters: Adapters) {}

  /** iOS keeps the token after an uninstall. Without the user record it is ignored. */
  async loadCredentials(): Promise<SignInResponse | null> {
    const userJson = await this.adapters.deviceStorage.getItem(USER_KEY);
    if (userJson === null) return null;
    const token = await this.adapters.secretStorage.getItem(TOKEN_KEY);
    // saveUser is the only writer of this value.
    return token === null ? null : { token, user: JSON.parse(userJson) as CurrentUserResponse };
  }

  async saveCredentials({ token, user }: SignInResponse): Promise<void> {
    await this.adapters.secretStorage.setItem(TOKEN_KEY, token);
    await this.saveUser(user);
  }

  async saveUser(user: CurrentUserResponse): Promise<void> {
    await this.adapters.deviceStorage.setItem(USER_KEY, JSON.stringify(user));
  }

  async clearCredentials(): Promise<void> {
    await this.adapters.deviceStorage.removeItem(USER_KEY);
    await this.adapters.secretStorage.removeItem(TOKEN_KEY);
  }

  /** Persists the revocation, so that after an offline sign-out the pushes still stop. */
  async queueRevocation(token: string): Promise<void> {
    await this.adapters.secretStorage.setItem(PENDING_REVOCATION_KEY, token);
  }

  async sendQueuedRevocation(): Promise<void> {
    const token = await this.adapters.secretStorage.getItem(PENDING_REVOCATION_KEY);
    if (token === null) return;
    const shouldRetry = await deleteSession({ auth: token }).then(() => false, isTransientError);
    if (!shouldRetry) await this.adapters.secretStorage.removeItem(PENDING_REVOCATION_KEY);
  }
}
