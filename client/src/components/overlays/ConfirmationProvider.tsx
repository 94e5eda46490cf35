import { usePathname } from "expo-router";
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from "react";
import { View } from "react-native";

import { Button } from "../Button";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

interface Confirmation {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless stated. */
  isDestructive?: boolean;
  onConfirm: () => void;
}

type RequestConfirmation = (confirmation: Confirmation) => void;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error("useConfirmation was called outside ConfirmationProvider");
  }
  return requestConfirmation;
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const closeSheet = (): void => setConfirmation(null);
  const pathname = usePathname();
  // A confirmation belongs to the screen that requested it.
  useEffect(() => () => setConfirmation(null), [pathname]);

  return (
    <ConfirmationContext value={setConfirmation}>
      {children}
      {confirmation && (
        <Sheet title={confirmation.title} onClose={closeSheet}>
          <View className="gap-2 px-4">
            <Text color="muted" className="mb-3">
              {confirmation.message}
            </Text>
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive === false ? "primary" : "danger"}
              onPress={() => {
                closeSheet();
                confirmation.onConfirm();
              }}
            />
            <Button
              label={confirmation.cancelLabel ?? "Cancel"}
              variant="secondary"
              onPress={closeSheet}
            />
          </View>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
