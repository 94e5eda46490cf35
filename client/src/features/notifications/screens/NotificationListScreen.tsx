import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";

import type { NotificationResponse } from "../../../api/generated";
import { Button } from "../../../components/Button";
import { Screen, useScrollEndPadding } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { OfflineBanner } from "../../../components/states/OfflineBanner";
import { PermissionPrompt } from "../../../components/states/PermissionPrompt";
import { QueryList } from "../../../components/states/QueryList";
import { StateMessage } from "../../../components/states/StateMessage";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsOnline } from "../../../services/useServices";
import { NotificationListSkeleton } from "../components/NotificationListSkeleton";
import { NotificationRow } from "../components/NotificationRow";
import { buildTargetPath } from "../core/targets";
import {
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationsQuery,
  useUnreadCount,
} from "../queries";

const AGE_UPDATE_INTERVAL_MS = 60_000;

export function NotificationListScreen(): ReactNode {
  const bottomPadding = useScrollEndPadding();
  const notificationsQuery = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const markReadMutation = useMarkReadMutation();
  const markAllReadMutation = useMarkAllReadMutation();
  const now = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const isOnline = useIsOnline();

  function openTarget(notification: NotificationResponse): void {
    if (!notification.read) markReadMutation.mutate(notification);
    router.navigate(buildTargetPath(notification));
  }

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        title="Notifications"
        subtitle={unreadCount > 0 ? `${unreadCount} unread` : undefined}
        trailing={
          unreadCount > 0 && (
            <Button
              label="Mark all read"
              variant="secondary"
              size="small"
              isBusy={markAllReadMutation.isPending}
              isDisabled={!isOnline}
              onPress={markAllReadMutation.mutate}
            />
          )
        }
      />
      <OfflineBanner detail="answering needs a connection" />
      <QueryList
        query={notificationsQuery}
        bottomPadding={bottomPadding}
        header={
          <PermissionPrompt
            permission="notifications"
            icon={BellOff}
            message="Notifications are off, so invitations and messages only show up here."
            className="mx-4 mb-3"
          />
        }
        getItemKey={(notification) => notification.id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openTarget(notification)}
          />
        )}
        skeleton={<NotificationListSkeleton />}
        emptyState={
          <StateMessage
            icon={Bell}
            title="You’re all caught up"
            message="Friend requests, invitations and tour chat show up here."
            action={{
              label: "Find friends",
              variant: "secondary",
              onPress: () => router.dismissTo("/friends"),
            }}
          />
        }
      />
    </Screen>
  );
}
