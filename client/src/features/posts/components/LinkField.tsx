import EyeOff from "lucide-react-native/icons/eye-off";
import Route from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
import { Text } from "../../../components/Text";
import type { PostDraft } from "../core/postDraft";
import type { PostLink } from "../core/postLinks";
import { LinkPickerSheet } from "./LinkPickerSheet";
import { PostLinkSummary } from "./PostLinkSummary";

interface LinkFieldProps {
  link: PostDraft["link"];
  isDisabled: boolean;
  onChange: (link: PostLink | null) => void;
}

export function LinkField({ link, isDisabled, onChange }: LinkFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (link === null) {
    return (
      <Card className="p-0">
        <ListRow
          icon={Route}
          title="Link a tour or course"
          onPress={isDisabled ? undefined : () => setIsPickerOpen(true)}
        />
        {isPickerOpen && (
          <LinkPickerSheet onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
        )}
      </Card>
    );
  }

  const removeButton = !isDisabled && (
    <IconButton
      icon={X}
      variant="plain"
      accessibilityLabel="Remove link"
      onPress={() => onChange(null)}
    />
  );
  if (link === "hidden") {
    return (
      <Card className="p-0">
        <ListRow
          icon={EyeOff}
          title="Linked tour or course"
          subtitle="You can’t open it any more, but others may."
          trailing={removeButton}
        />
      </Card>
    );
  }
  return (
    <View className="gap-1.5">
      <Card className="flex-row items-center py-2 pl-2">
        <PostLinkSummary link={link} />
        {removeButton}
      </Card>
      {link.audienceNote !== null && (
        <Text variant="secondary" color="muted">
          {link.audienceNote}
        </Text>
      )}
    </View>
  );
}
