export * from "./convertPayload";
export * from "./draft";
