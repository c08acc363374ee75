import { PointAdjustmentScreen } from "../screens/rewards/PointAdjustmentScreen";
import { PointHistoryScreen } from "../screens/rewards/PointHistoryScreen";
import { RewardEditorScreen } from "../screens/rewards/RewardEditorScreen";
import { RewardsScreen } from "../screens/rewards/RewardsScreen";
import { TaskDetailScreen } from "../screens/tasks/TaskDetailScreen";
import { TaskEditorScreen } from "../screens/tasks/TaskEditorScreen";
import { TaskRejectionScreen } from "../screens/tasks/TaskRejectionScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type ChoreRouteParams = {
  /** `dueAt` prefills a new task. */
  TaskEditor: { taskId?: string; dueAt?: string };
  TaskDetail: { taskId: string };
  TaskRejection: { taskId: string };
  Rewards: undefined;
  RewardEditor: { rewardId?: string };
  PointHistory: { memberId: string };
  PointAdjustment: { memberId: string };
};

export const choreScreens: ScreenRegistry<ChoreRouteParams> = {
  TaskEditor: { component: TaskEditorScreen, isAdultsOnly: true },
  TaskDetail: { component: TaskDetailScreen },
  TaskRejection: { component: TaskRejectionScreen, isAdultsOnly: true },
  Rewards: { component: RewardsScreen },
  RewardEditor: { component: RewardEditorScreen, isAdultsOnly: true },
  PointHistory: { component: PointHistoryScreen },
  PointAdjustment: { component: PointAdjustmentScreen, isAdultsOnly: true },
};
