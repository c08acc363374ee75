export * from "./account";
export * from "./aiConsent";
export * from "./family";
export * from "./invite";
export * from "./member";
export * from "./memberSelection";
export * from "./permissions";
