import {
  compareByCreation,
  compareStrings,
  isAdult,
  pointEntryCollection,
  redemptionCollection,
  rewardCollection,
  taskCollection,
} from "@wrenhouse/domain";
import type { Redemption, Task } from "@wrenhouse/domain";
import { useMemo } from "react";
import { useHousehold } from "./useHousehold";
import { useRecords } from "./useRecords";
import { useSyncEngine } from "./useSyncEngine";

/** Returns what waits for this member's decision, oldest first. For a child that is nothing. */
export function usePendingApprovals(): { tasks: Task[]; redemptions: Redemption[]; count: number } {
  const canApprove = isAdult(useHousehold().currentMember);
  const allTasks = useRecords(taskCollection);
  const allRedemptions = useRecords(redemptionCollection);
  return useMemo(() => {
    if (!canApprove) return { tasks: [], redemptions: [], count: 0 };
    const tasks = allTasks
      .filter((task) => task.status === "awaiting_approval")
      .sort((left, right) => compareStrings(left.completedAt ?? "", right.completedAt ?? ""));
    const redemptions = allRedemptions.filter(({ status }) => status === "requested").sort(compareByCreation);
    return { tasks, redemptions, count: tasks.length + redemptions.length };
  }, [canApprove, allTasks, allRedemptions]);
}

/** Each action needs the server, and resolves once its result is in the cache. */
export function useApprovalActions() {
  const engine = useSyncEngine();
  return {
    decideTask: async (taskId: string, decision: "approve" | "reject", body?: object): Promise<void> => {
      await engine.connection.post(`/tasks/${taskId}/${decision}`, body);
      await engine.pull([taskCollection, pointEntryCollection]);
    },

    decideRedemption: async (redemptionId: string, decision: "approve" | "decline"): Promise<void> => {
      await engine.connection.post(`/redemptions/${redemptionId}/${decision}`);
      await engine.pull([redemptionCollection, rewardCollection, pointEntryCollection]);
    },
  };
}
