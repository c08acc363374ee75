export * from "./reminder";
export * from "./reminderTimes";
