import type { CalendarEvent } from "../calendar";
import type { Redemption, Reward, Task } from "../chores";
import type { Family, Member } from "../family";
import type { Reminder } from "../reminders";
import type { Day } from "../time";

export type NotificationKind = "reminders" | "events" | "tasks" | "approvals";

/** Names a record that the app can open. `originalDay` picks one occurrence of a series. */
export interface RecordLink {
  collectionName: string;
  recordId: string;
  originalDay?: Day | null;
}

export interface PlannedNotification {
  /** The same for the same record and time, so that scheduling it again replaces it. */
  id: string;
  kind: NotificationKind;
  fireAtMs: number;
  title: string;
  body: string;
  link: RecordLink;
}

export interface NotificationSources {
  nowMs: number;
  family: Family;
  currentMember: Member;
  members: readonly Member[];
  events: readonly CalendarEvent[];
  tasks: readonly Task[];
  reminders: readonly Reminder[];
  rewards: readonly Reward[];
  redemptions: readonly Redemption[];
  disabledKinds: readonly NotificationKind[];
}
