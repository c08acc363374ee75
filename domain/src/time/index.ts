export * from "./days";
export * from "./formatting";
export * from "./memoize";
export * from "./repeat";
export * from "./wallClock";
