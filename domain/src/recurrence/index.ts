export * from "./describeRecurrence";
export * from "./recurrenceDays";
export * from "./rrule";
export * from "./rule";
