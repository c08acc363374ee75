export * from "./notification";
export * from "./planNotifications";
