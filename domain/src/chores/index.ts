import { taskCollection } from "./task";

export * from "./task";

export const choreCollections = [taskCollection];
