export * from "./characters";
export * from "./grammar";
export * from "./lazyLibrary";
export * from "./readingContext";
export * from "./spans";
export * from "./titles";
export * from "./words";
