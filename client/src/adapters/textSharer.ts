import { Share } from "react-native";

import type { TextSharer } from "../ports/TextSharer";

export const textSharer: TextSharer = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
