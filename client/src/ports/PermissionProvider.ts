export const PERMISSION_NAMES = [
  "location",
  "microphone",
  "photos",
  "camera",
  "notifications",
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** "undetermined" means that the system will show its dialog; "denied" needs system settings. */
export type PermissionStatus = "granted" | "undetermined" | "denied";

export interface PermissionProvider {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
