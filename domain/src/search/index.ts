export * from "./searchOccurrences";
export * from "./textMatcher";
