export * from "./textMatcher";
