import type { ReactNode } from "react";

import { countCharacters } from "../core/text";
import { Text } from "./Text";

/** A longer title would take three lines at the full size on a 360-point screen. */
const MAX_FULL_SIZE_LENGTH = 36;

/** The name of a tour or course on its detail screen. It is never truncated. */
export function DetailTitle({ children }: { children: string }): ReactNode {
  const isLong = countCharacters(children) > MAX_FULL_SIZE_LENGTH;
  return (
    <Text role="heading" variant={isLong ? "heading" : "title"}>
      {children}
    </Text>
  );
}
