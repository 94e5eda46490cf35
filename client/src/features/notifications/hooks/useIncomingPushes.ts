import { useQueryClient } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { invalidateTags } from "../../../api/queryClient";
import { runDetached } from "../../../core/logging";
import type { PushData } from "../../../ports/PushNotifications";
import { useAdapters } from "../../../services/useServices";
import { listPathsToOpen, parsePushData, shouldDisplayPush } from "../core/targets";
import { useMarkReadMutation, useUnreadCount } from "../queries";

/** Opens tapped pushes, refetches what a push announces, and keeps the app icon's badge current. */
export function useIncomingPushes(): void {
  const { pushNotifications } = useAdapters();
  const queryClient = useQueryClient();
  const currentPath = usePathname();
  const markReadMutation = useMarkReadMutation();
  const unreadCount = useUnreadCount();

  function invalidateAnnouncedData(data: PushData): void {
    const tags = parsePushData(data)?.type === "chat" ? [] : ["friends", "tours"];
    void invalidateTags(queryClient, "notifications", ...tags);
  }

  const handleForegroundPush = useEffectEvent((data: PushData) => {
    invalidateAnnouncedData(data);
    return shouldDisplayPush(data, currentPath);
  });

  const handleTap = useEffectEvent((data: PushData) => {
    invalidateAnnouncedData(data);
    const target = parsePushData(data);
    if (target) markReadMutation.mutate(target);
    for (const path of listPathsToOpen(target, currentPath)) router.navigate(path);
  });

  useEffect(
    () => pushNotifications.subscribeToForegroundPushes((data) => handleForegroundPush(data)),
    [pushNotifications],
  );

  useEffect(
    () => pushNotifications.subscribeToTaps((data) => handleTap(data)),
    [pushNotifications],
  );

  useEffect(() => {
    runDetached("setBadgeCount", pushNotifications.setBadgeCount(unreadCount));
  }, [pushNotifications, unreadCount]);
}
