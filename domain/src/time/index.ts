export * from "./days";
export * from "./formatting";
export * from "./repeat";
