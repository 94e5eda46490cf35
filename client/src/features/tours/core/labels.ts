import type { UserSummary } from "../../../api/generated";

export function describeHost(host: UserSummary | null, viewerId: string): string {
  if (host === null) return "The host left Byway";
  return `Hosted by ${host.id === viewerId ? "you" : host.nickname}`;
}
