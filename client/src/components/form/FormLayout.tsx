import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Leaves room for the focused field's error text above the footer.
const FIELD_CLEARANCE = 48;

interface FormLayoutProps {
  children: ReactNode;
  /** The submit button and the error of a failed submission. Stays above the keyboard. */
  footer: ReactNode;
}

/** The body of a `Screen` that holds a form. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 p-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className="gap-2 border-t border-border bg-background px-4 py-3"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}
