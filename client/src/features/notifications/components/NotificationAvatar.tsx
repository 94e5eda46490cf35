import type { LucideIcon } from "lucide-react-native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import Mail from "lucide-react-native/icons/mail";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Navigation from "lucide-react-native/icons/navigation";
import UserCheck from "lucide-react-native/icons/user-check";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { NotificationResponse, NotificationType } from "../../../api/generated";
import { Avatar } from "../../../components/Avatar";
import { Icon } from "../../../components/Icon";

const ICON_BY_TYPE: Record<NotificationType, LucideIcon> = {
  friend_request: UserPlus,
  friend_accepted: UserCheck,
  join_request: Hand,
  join_approved: Check,
  invitation: Mail,
  chat: MessageCircle,
  tour_started: Navigation,
  tour_cancelled: CalendarX,
};

export function NotificationAvatar({
  type,
  actor,
}: Pick<NotificationResponse, "type" | "actor">): ReactNode {
  if (actor === null || type === "tour_cancelled") {
    return (
      <View className="h-11 w-11 items-center justify-center rounded-full bg-danger-soft">
        <Icon icon={ICON_BY_TYPE[type]} color="danger-text" />
      </View>
    );
  }
  return (
    <View>
      <Avatar rider={actor} size={44} />
      <View className="absolute -bottom-1.5 -right-1.5 h-6 w-6 items-center justify-center rounded-full border border-border bg-background">
        <Icon icon={ICON_BY_TYPE[type]} size={13} strokeWidth={2.5} />
      </View>
    </View>
  );
}
