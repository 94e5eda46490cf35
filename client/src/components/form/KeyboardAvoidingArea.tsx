import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

/** Fills its parent, and shrinks by as much as the keyboard overlaps it. */
export function KeyboardAvoidingArea({ children }: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
