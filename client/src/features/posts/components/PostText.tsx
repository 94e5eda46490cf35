import { type ReactNode, useState } from "react";

import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { buildExcerpt } from "../core/excerpt";

export function PostText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = buildExcerpt(text);

  if (excerpt === null || isExpanded) return <Text>{text}</Text>;
  return (
    <Touchable onPress={() => setIsExpanded(true)} className="gap-1">
      <Text>{excerpt}</Text>
      <Text weight="semibold" color="accent-text">
        Show more
      </Text>
    </Touchable>
  );
}
