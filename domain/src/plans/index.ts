export * from "./limits";
export * from "./usage";
