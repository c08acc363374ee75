import type { NotificationKind } from "@wrenhouse/domain";
import type { KeyValueStorage } from "../offline/keyValueStorage";

/** Kept for each member on each device. */
interface NotificationSettings {
  disabledKinds: NotificationKind[];
  hasAskedPermission: boolean;
  /** Null until the first refresh, so that signing in does not announce everything that already waits. */
  announcedApprovalIds: string[] | null;
}

const DEFAULTS: NotificationSettings = {
  disabledKinds: [],
  hasAskedPermission: false,
  announcedApprovalIds: null,
};

export async function readNotificationSetting<Name extends keyof NotificationSettings>(
  storage: KeyValueStorage,
  name: Name,
): Promise<NotificationSettings[Name]> {
  const [json] = await storage.getMany([`notifications/${name}`]);
  return json === undefined ? DEFAULTS[name] : (JSON.parse(json) as NotificationSettings[Name]);
}

export function writeNotificationSetting<Name extends keyof NotificationSettings>(
  storage: KeyValueStorage,
  name: Name,
  value: NotificationSettings[Name],
): Promise<void> {
  return storage.setMany([[`notifications/${name}`, JSON.stringify(value)]]);
}
