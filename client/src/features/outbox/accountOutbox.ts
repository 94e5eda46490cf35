import { showToast } from "../../components/overlays/toasts";
import { logError } from "../../core/logging";
import { type Account, defineAccountService } from "../../services/account";
import { deliverMessage } from "../chat/queries";
import { deliverCheckIn } from "../stamps/queries";
import type { OutboxItem } from "./core/items";
import { Outbox } from "./outbox";

/** The screen that shows `item` may be closed by the time the server answers. */
function reportRejection(item: OutboxItem, reason: string): void {
  if (item.type === "message") {
    showToast("error", `Message not sent. ${reason}`, `chat/${item.tourId}`);
  } else {
    showToast("error", `No stamp for ${item.spot.name}. ${reason}`);
  }
}

function reportStorageError(error: unknown): void {
  logError("saveItems", error);
  showToast("error", "Couldn’t save to this phone. Keep Byway open until everything is sent.");
}

export const getOutbox = defineAccountService(
  ({ storage, queryClient, device }) =>
    new Outbox({
      storage,
      isOnline: () => device.connectivity.isOnline,
      sendItem: (item) =>
        item.type === "message"
          ? deliverMessage(queryClient, item)
          : deliverCheckIn(queryClient, item),
      onRejection: reportRejection,
      onStorageError: reportStorageError,
    }),
);

export async function startOutbox(account: Account): Promise<void> {
  const { connectivity, location } = account.device;
  const outbox = getOutbox(account);
  account.onClose(() => outbox.stop());
  account.onClose(connectivity.onReconnect(() => void outbox.flushItems()));
  account.onClose(location.subscribe("off", () => outbox.runOverdueTimer()));
  await outbox.start();
}
