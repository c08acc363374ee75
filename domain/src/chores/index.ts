import { pointEntryCollection } from "./pointEntry";
import { redemptionCollection, rewardCollection } from "./reward";
import { taskCollection } from "./task";

export * from "./childMode";
export * from "./pointEntry";
export * from "./reward";
export * from "./task";
export * from "./taskDeadlines";
export * from "./taskGroups";
export * from "./taskProjection";
export * from "./taskSeries";
export * from "./taskTransitions";

export const choreCollections = [
  taskCollection,
  rewardCollection,
  redemptionCollection,
  pointEntryCollection,
];
