import { createQueryClient } from "../api/queryClient";
import { logError, runDetached } from "../core/logging";
import type { KeyValueStorage } from "../ports/KeyValueStorage";
import type { DeviceServices } from "./deviceServices";

/** Only "deleted" erases what the rider has not uploaded yet. */
export type CloseReason = "signedOut" | "expired" | "deleted";

type CloseListener = (reason: CloseReason) => void | Promise<void>;

/** Everything that lives from one sign-in to the following sign-out. */
export class Account {
  readonly queryClient = createQueryClient();
  /** Device storage that no other account can read. */
  readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly closeListeners: CloseListener[] = [];
  private closeReason: CloseReason | null = null;

  constructor(
    readonly userId: string,
    readonly token: string,
    readonly device: DeviceServices,
  ) {
    const { deviceStorage } = device.adapters;
    this.keyPrefix = `accounts/${userId}/`;
    this.storage = {
      getItem: (key) => deviceStorage.getItem(this.keyPrefix + key),
      setItem: (key, value) => deviceStorage.setItem(this.keyPrefix + key, value),
      removeItem: (key) => deviceStorage.removeItem(this.keyPrefix + key),
    };
  }

  onClose(listener: CloseListener): void {
    this.closeListeners.push(listener);
    // A 401 can close the account while a service is still starting.
    if (this.closeReason !== null) runDetached("account close", this.close(this.closeReason));
  }

  async close(reason: CloseReason): Promise<void> {
    this.closeReason = reason;
    // In reverse order, so that a service stops before the services that it uses.
    const listeners = this.closeListeners.splice(0).reverse();
    const results = await Promise.allSettled(listeners.map(async (listener) => listener(reason)));
    for (const result of results) {
      if (result.status === "rejected") logError("account close listener", result.reason);
    }
    if (reason === "deleted") await this.clearStorage();
  }

  private async clearStorage(): Promise<void> {
    const { deviceStorage } = this.device.adapters;
    const keys = (await deviceStorage.getAllKeys()).filter((key) => key.startsWith(this.keyPrefix));
    await Promise.all(keys.map((key) => deviceStorage.removeItem(key)));
  }
}

/** Returns a getter that creates one service per account, on first use. */
export function defineAccountService<Service extends object>(
  createService: (account: Account) => Service,
): (account: Account) => Service {
  const services = new WeakMap<Account, Service>();
  return (account) => {
    const service = services.get(account) ?? createService(account);
    services.set(account, service);
    return service;
  };
}
