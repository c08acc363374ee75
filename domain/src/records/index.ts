export * from "./collection";
export * from "./derivedId";
export * from "./fieldClocks";
export * from "./fields";
export * from "./groupBy";
export * from "./protocol";
export * from "./recordChanges";
export * from "./validation";
