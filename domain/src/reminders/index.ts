export * from "./reminder";
