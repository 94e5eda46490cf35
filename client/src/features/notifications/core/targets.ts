import { z } from "zod";

import type { NotificationTarget, NotificationType } from "../../../api/generated";

const buildRiderPath = (riderId: string): string => `/riders/${riderId}`;
const buildTourPath = (tourId: string): string => `/tours/${tourId}`;

const PATH_BUILDER_BY_TYPE: Record<NotificationType, (targetId: string) => string> = {
  friend_request: buildRiderPath,
  friend_accepted: buildRiderPath,
  join_request: buildTourPath,
  join_approved: buildTourPath,
  invitation: buildTourPath,
  // Not Live Ride: sharing starts only when the rider taps "Join ride".
  tour_started: buildTourPath,
  tour_cancelled: buildTourPath,
  chat: (tourId) => `${buildTourPath(tourId)}/chat`,
};

/** A newer server can send a type that this version of the app does not know. */
export function isKnownType(type: unknown): boolean {
  return Object.hasOwn(PATH_BUILDER_BY_TYPE, String(type));
}

const pushDataSchema = z.object({
  type: z.custom<NotificationType>(isKnownType),
  targetId: z.string(),
});

/** Null for a push that this version of the app does not understand. */
export function parsePushData(data: unknown): NotificationTarget | null {
  return pushDataSchema.safeParse(data).data ?? null;
}

export function buildTargetPath({ type, targetId }: NotificationTarget): string {
  return PATH_BUILDER_BY_TYPE[type](targetId);
}

/** The screens that a tapped push opens. A chat opens above its tour, where Back then leads. */
export function listPathsToOpen(target: NotificationTarget | null, currentPath: string): string[] {
  const path = target ? buildTargetPath(target) : "/notifications";
  if (path === currentPath) return [];
  if (target?.type !== "chat") return [path];
  const tourPath = buildTourPath(target.targetId);
  return currentPath.startsWith(tourPath) ? [path] : [tourPath, path];
}

/** False for the app's other notifications, such as that of a foreground service. */
export function isKnownPush(data: unknown): boolean {
  return parsePushData(data) !== null;
}

export function isPushForTarget(data: unknown, { type, targetId }: NotificationTarget): boolean {
  const pushTarget = parsePushData(data);
  return pushTarget?.type === type && pushTarget.targetId === targetId;
}

/** A chat banner would repeat the open chat, or cover the next turn on Live Ride. */
export function shouldDisplayPush(data: unknown, currentPath: string): boolean {
  const target = parsePushData(data);
  if (target?.type !== "chat") return true;
  return ![buildTargetPath(target), `${buildTourPath(target.targetId)}/ride`].includes(currentPath);
}
