export * from "./datePhrases";
export * from "./numberWords";
export * from "./payloads";
export * from "./resolveWhen";
export * from "./when";
