import { HandOverScreen } from "../screens/child/HandOverScreen";
import { LeaveChildModeScreen } from "../screens/child/LeaveChildModeScreen";
import { PinEditorScreen } from "../screens/child/PinEditorScreen";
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
  PinEditor: { memberId: string };
  HandOver: { memberId: string };
  LeaveChildMode: undefined;
};

export const choreScreens: ScreenRegistry<ChoreRouteParams> = {
  TaskEditor: { component: TaskEditorScreen, isAdultsOnly: true },
  TaskDetail: { component: TaskDetailScreen },
  TaskRejection: { component: TaskRejectionScreen, isAdultsOnly: true },
  Rewards: { component: RewardsScreen },
  RewardEditor: { component: RewardEditorScreen, isAdultsOnly: true },
  PointHistory: { component: PointHistoryScreen },
  PointAdjustment: { component: PointAdjustmentScreen, isAdultsOnly: true },
  PinEditor: { component: PinEditorScreen, isAdultsOnly: true },
  HandOver: { component: HandOverScreen, isAdultsOnly: true },
  LeaveChildMode: { component: LeaveChildModeScreen },
};
