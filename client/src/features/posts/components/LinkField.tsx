import Route from "lucide-react-native/icons/route";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { IconButton } from "../../../components/IconButton";
import { ListRow } from "../../../components/ListRow";
import { Text } from "../../../components/Text";
import type { PostLink } from "../core/postLinks";
import { LinkPickerSheet } from "./LinkPickerSheet";
import { PostLinkSummary } from "./PostLinkSummary";

interface LinkFieldProps {
  link: PostLink | null;
  onChange: (link: PostLink | null) => void;
}

export function LinkField({ link, onChange }: LinkFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (link === null) {
    return (
      <View className="rounded-control border border-border bg-surface">
        <ListRow icon={Route} title="Link a tour or course" onPress={() => setIsPickerOpen(true)} />
        {isPickerOpen && (
          <LinkPickerSheet onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
        )}
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      <Card className="flex-row items-center py-2 pl-2">
        <PostLinkSummary link={link} />
        <IconButton
          icon={X}
          variant="plain"
          accessibilityLabel="Remove link"
          onPress={() => onChange(null)}
        />
      </Card>
      {link.audienceNote !== null && (
        <Text variant="secondary" color="muted">
          {link.audienceNote}
        </Text>
      )}
    </View>
  );
}
