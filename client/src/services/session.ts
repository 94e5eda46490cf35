import { createStore } from "zustand";

import { isConnectionError } from "../api/errors";
import { type CurrentUserResponse, deleteCurrentUser, type SignInResponse } from "../api/generated";
import { startQueryPersistence } from "../api/queryPersistence";
import { logError, runDetached } from "../core/logging";
import { Account, type CloseReason } from "./account";
import { CredentialStore } from "./credentials";
import type { DeviceServices } from "./deviceServices";

export interface SignedInState {
  status: "signedIn";
  account: Account;
  user: CurrentUserResponse;
}

/** "unreadable" means that secure storage failed, which is not a sign-out. */
type SessionState =
  | { status: "loading" | "unreadable" }
  | { status: "signedOut"; reason?: CloseReason }
  | SignedInState;

export type AccountInitializer = (account: Account) => Promise<void>;

export class SessionService {
  readonly store = createStore<SessionState>(() => ({ status: "loading" }));
  private readonly credentials: CredentialStore;
  /** Set before the state is "signedIn", since starting services already send requests. */
  private account: Account | null = null;
  /** An account whose deletion the server may already have carried out. */
  private accountPendingDeletion: Account | null = null;

  constructor(
    private readonly device: DeviceServices,
    private readonly initializeAccount: AccountInitializer,
  ) {
    this.credentials = new CredentialStore(device.adapters);
    device.connectivity.onReconnect(() => this.sendQueuedRevocation());
  }

  getToken(): string | undefined {
    return this.account?.token;
  }

  async restoreSession(): Promise<void> {
    this.store.setState({ status: "loading" }, true);
    let credentials: SignInResponse | null;
    try {
      credentials = await this.credentials.loadCredentials();
    } catch (error) {
      logError("loadCredentials", error);
      this.store.setState({ status: "unreadable" }, true);
      return;
    }
    if (credentials === null) this.store.setState({ status: "signedOut" }, true);
    else await this.openAccount(credentials);
    this.device.location.start();
    this.sendQueuedRevocation();
  }

  async signIn(credentials: SignInResponse): Promise<void> {
    await this.credentials.saveCredentials(credentials);
    await this.openAccount(credentials);
  }

  async updateUser(user: CurrentUserResponse): Promise<void> {
    const state = this.store.getState();
    if (state.status !== "signedIn" || state.user.id !== user.id) return;
    this.store.setState({ ...state, user }, true);
    await this.credentials.saveUser(user);
  }

  async deleteAccount(): Promise<void> {
    this.accountPendingDeletion = this.account;
    try {
      await deleteCurrentUser();
    } catch (error) {
      if (!isConnectionError(error)) this.accountPendingDeletion = null;
      throw error;
    }
    await this.endSession("deleted");
  }

  async endSession(cause: CloseReason): Promise<void> {
    const { account } = this;
    if (account === null) return;
    // The revoked token can be noticed before the deletion's response arrives, or instead of it.
    const reason =
      cause === "expired" && account === this.accountPendingDeletion ? "deleted" : cause;
    this.account = null;
    this.store.setState({ status: "signedOut", reason }, true);
    const tasks = [account.close(reason), this.credentials.clearCredentials()];
    if (reason === "signedOut") tasks.push(this.credentials.queueRevocation(account.token));
    await Promise.all(tasks);
    this.sendQueuedRevocation();
  }

  private async openAccount({ token, user }: SignInResponse): Promise<void> {
    const account = new Account(user.id, token, this.device);
    this.account = account;
    account.onClose(await startQueryPersistence(account.queryClient, account.storage));
    await this.initializeAccount(account).catch((error: unknown) =>
      logError("initializeAccount", error),
    );
    // A 401 during initialization has already ended the session.
    if (this.account === account) this.store.setState({ status: "signedIn", account, user }, true);
  }

  private sendQueuedRevocation(): void {
    runDetached("sendQueuedRevocation", this.credentials.sendQueuedRevocation());
  }
}
