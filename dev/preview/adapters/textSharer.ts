import { showToast } from "../../../client/src/components/overlays/toasts";
import type { TextSharer } from "../../../client/src/ports/TextSharer";

export const textSharer: TextSharer = {
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    showToast("info", "Copied. A phone opens its share sheet.");
  },
};
