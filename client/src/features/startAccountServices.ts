import type { Account } from "../services/account";

/** Starts the services that run whether or not one of their screens is open. */
export async function startAccountServices(account: Account): Promise<void> {
  await Promise.all([account]);
}
