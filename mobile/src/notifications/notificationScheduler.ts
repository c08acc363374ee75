import { coalesceRuns } from "@wrenhouse/client";
import {
  eventCollection,
  familyCollection,
  memberCollection,
  planNotifications,
  redemptionCollection,
  reminderCollection,
  rewardCollection,
  taskCollection,
} from "@wrenhouse/domain";
import type { PlannedNotification } from "@wrenhouse/domain";
import { shallow } from "zustand/vanilla/shallow";
import type { Device } from "../device";
import type { NotificationChannel } from "../device/notifications/notifications";
import type { SyncEngine } from "../offline/syncEngine";
import { readNotificationSetting, writeNotificationSetting } from "./notificationSettings";

const SOURCE_COLLECTIONS = [
  familyCollection,
  memberCollection,
  eventCollection,
  taskCollection,
  reminderCollection,
  rewardCollection,
  redemptionCollection,
];

/** Keeps the device's notifications equal to what the member's cached records call for. */
export class NotificationScheduler {
  private scheduledFingerprint = "";
  /** The views that the last plan was built from. A view keeps its identity until its records change. */
  private plannedViews: unknown[] = [];
  /** The first plan starts from this time, so that it includes what came due during start-up. Later ones start from now. */
  private firstPlanStartMs: number | undefined;
  private isCancelled = false;

  /** `bannerChannel` takes over while the system's permission is denied. A background run has none. */
  constructor(
    private readonly device: Device,
    readonly engine: SyncEngine,
    private readonly bannerChannel?: NotificationChannel,
  ) {
    this.firstPlanStartMs = device.clock.now();
  }

  /** Returns whether a record that notifications depend on has changed since the last refresh. */
  isStale(): boolean {
    return !shallow(this.plannedViews, this.getSourceViews());
  }

  /** For when something other than the records may have changed: the time, the permission or the phone's zone. */
  markStale(): void {
    this.plannedViews = [];
  }

  readonly refresh = coalesceRuns(async () => {
    const plan = this.isCancelled ? { scheduled: [], approvals: [] } : await this.buildPlan();
    if (!plan) return;
    const { notifications } = this.device;
    const permission = await notifications.getPermission();

    // On iOS notifee schedules by the phone's wall-clock time, so every trigger is wrong after a change of zone.
    const { timeZone } = this.device.getRegionalSettings();
    const fingerprint = JSON.stringify([permission, timeZone, plan.scheduled]);
    if (fingerprint !== this.scheduledFingerprint) {
      await notifications.replaceSchedule(permission.isGranted ? plan.scheduled : []);
      await this.bannerChannel?.replaceSchedule(permission.isGranted ? [] : plan.scheduled);
      this.scheduledFingerprint = fingerprint;
    }
    if (this.isCancelled) return;

    const channel = permission.isGranted ? notifications : this.bannerChannel;
    if (channel) await this.updateApprovals(plan.approvals, channel);
    if (!permission.isGranted && this.bannerChannel && plan.scheduled.length > 0)
      await this.askPermissionOnce();
  });

  /** Removes scheduled and delivered notifications, so that the device's next user sees none of them. */
  async cancel(): Promise<void> {
    this.isCancelled = true;
    await this.refresh();
    await this.device.notifications.dismissDue?.();
  }

  private getSourceViews() {
    return SOURCE_COLLECTIONS.map((collection) => this.engine.views.getView(collection));
  }

  /** Returns undefined until the records have loaded, because an empty plan would cancel real notifications. */
  private async buildPlan() {
    const { views, identity, storage } = this.engine;
    const disabledKinds = await readNotificationSetting(storage, "disabledKinds");
    const family = views.getView(familyCollection).recordsById.get(identity.familyId);
    const currentMember = views.getView(memberCollection).recordsById.get(identity.memberId);
    const sourceViews = this.getSourceViews();
    this.plannedViews = sourceViews;
    if (!family || !currentMember || !sourceViews.every((view) => view.isLoaded)) return undefined;
    const nowMs = this.firstPlanStartMs ?? this.device.clock.now();
    this.firstPlanStartMs = undefined;
    return planNotifications({
      nowMs,
      family,
      currentMember,
      disabledKinds,
      members: views.getView(memberCollection).records,
      events: views.getView(eventCollection).records,
      tasks: views.getView(taskCollection).records,
      reminders: views.getView(reminderCollection).records,
      rewards: views.getView(rewardCollection).records,
      redemptions: views.getView(redemptionCollection).records,
    });
  }

  /** Announces the approvals that are new, and dismisses those that have been decided. */
  private async updateApprovals(
    approvals: PlannedNotification[],
    channel: NotificationChannel,
  ): Promise<void> {
    const { storage } = this.engine;
    const announcedIds = await readNotificationSetting(storage, "announcedApprovalIds");
    const waitingIds = approvals.map((approval) => approval.id);
    if (announcedIds?.join() === waitingIds.join()) return;
    await writeNotificationSetting(storage, "announcedApprovalIds", waitingIds);
    if (!announcedIds) return;
    for (const id of announcedIds) {
      if (!waitingIds.includes(id)) await channel.dismiss(id);
    }
    for (const approval of approvals) {
      if (!announcedIds.includes(approval.id)) await channel.showNow(approval);
    }
  }

  /** Asks when there is first something to announce, which is when the user can see why. */
  private async askPermissionOnce(): Promise<void> {
    if (await readNotificationSetting(this.engine.storage, "hasAskedPermission")) return;
    await writeNotificationSetting(this.engine.storage, "hasAskedPermission", true);
    // Not awaited: a prompt that the user ignores must not hold up later refreshes.
    void this.device.notifications.requestPermission().then(this.refresh);
  }
}
