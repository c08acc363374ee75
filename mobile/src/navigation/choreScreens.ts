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
  TaskEditor: { getComponent: () => TaskEditorScreen, isAdultsOnly: true },
  TaskDetail: { getComponent: () => TaskDetailScreen },
  TaskRejection: { getComponent: () => TaskRejectionScreen, isAdultsOnly: true },
  Rewards: { getComponent: () => RewardsScreen },
  RewardEditor: { getComponent: () => RewardEditorScreen, isAdultsOnly: true },
  PointHistory: { getComponent: () => PointHistoryScreen },
  PointAdjustment: { getComponent: () => PointAdjustmentScreen, isAdultsOnly: true },
  PinEditor: { getComponent: () => PinEditorScreen, isAdultsOnly: true },
  HandOver: { getComponent: () => HandOverScreen, isAdultsOnly: true },
  LeaveChildMode: { getComponent: () => LeaveChildModeScreen },
};
