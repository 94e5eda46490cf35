import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ListRow } from "../ListRow";
import { Sheet } from "./Sheet";

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  /** Disables the action, and replaces its subtitle. */
  disabledReason?: string;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {actions.map(({ onPress, disabledReason, ...rowProps }) =>
          disabledReason !== undefined ? (
            <View key={rowProps.title} aria-disabled className="opacity-60">
              <ListRow {...rowProps} subtitle={disabledReason} />
            </View>
          ) : (
            <ListRow
              key={rowProps.title}
              {...rowProps}
              trailing={null}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ),
        )}
      </ScrollView>
    </Sheet>
  );
}
