export * from "./secretStorage";
export * from "./serverUrl";
export * from "./serviceWorkerRegistration";
