export * from "./datePhrases";
export * from "./payloads";
export * from "./resolveWhen";
export * from "./when";
