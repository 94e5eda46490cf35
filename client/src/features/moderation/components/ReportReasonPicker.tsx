import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { ReportReason } from "../../../api/generated";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";

const REASON_OPTIONS: { reason: ReportReason; label: string }[] = [
  { reason: "spam", label: "Spam or a scam" },
  { reason: "harassment", label: "Harassment or hate" },
  { reason: "explicit_content", label: "Sexual or violent content" },
  { reason: "dangerous_riding", label: "Promotes dangerous riding" },
  { reason: "impersonation", label: "Pretends to be someone else" },
  { reason: "other", label: "Something else" },
];

interface ReportReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReportReasonPicker({ value, onChange }: ReportReasonPickerProps): ReactNode {
  return (
    <View role="radiogroup" accessibilityLabel="Reason">
      {REASON_OPTIONS.map(({ reason, label }) => {
        const isSelected = reason === value;
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            className={`min-h-12 flex-row items-center gap-3 px-4 py-1 ${isSelected ? "bg-accent-soft" : "bg-surface"}`}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? "accent-text" : "muted"}
            />
            <Text weight="medium" className="flex-1">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
