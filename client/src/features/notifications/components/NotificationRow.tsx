import type { ReactNode } from "react";
import { View } from "react-native";

import type { NotificationResponse } from "../../../api/generated";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatAge } from "../../../core/dates";
import { buildSentence, getDetailText } from "../core/sentences";
import { NotificationAnswers } from "./NotificationAnswers";
import { NotificationAvatar } from "./NotificationAvatar";

interface NotificationRowProps {
  notification: NotificationResponse;
  now: number;
  onPress: () => void;
}

export function NotificationRow({ notification, now, onPress }: NotificationRowProps): ReactNode {
  const { id, type, actor, read, createdAt } = notification;
  const { subject, action, object } = buildSentence(notification);
  const detailText = getDetailText(notification);
  const age = formatAge(createdAt, now);
  const sentence = [subject, action, object].filter(Boolean).join(" ");

  return (
    <View
      className={`mx-4 mb-2 rounded-card border border-border ${read ? "bg-background" : "bg-surface"}`}
    >
      <Touchable
        accessibilityLabel={[!read && "Unread", sentence, detailText, age]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onPress()}
        className="flex-row items-start gap-3 p-3"
      >
        <NotificationAvatar type={type} actor={actor} />
        <View className="flex-1 gap-0.5">
          <Text>
            <Text weight="bold">{subject}</Text> {action}
            {object !== undefined && <Text weight="bold"> {object}</Text>}
          </Text>
          {detailText !== null && (
            <Text variant="secondary" color="muted" numberOfLines={2}>
              {detailText}
            </Text>
          )}
          <Text variant="caption" weight="medium" color={read ? "muted" : "accent-text"}>
            {age}
          </Text>
        </View>
        <View
          className={`mt-1.5 h-2.5 w-2.5 rounded-full ${read ? "bg-background" : "bg-accent"}`}
        />
      </Touchable>
      {/* The key keeps a recycled row from showing another entry's pending answer. */}
      <NotificationAnswers key={id} notification={notification} />
    </View>
  );
}
