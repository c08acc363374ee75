export * from "./oauth";
export * from "./providerSignIn";
