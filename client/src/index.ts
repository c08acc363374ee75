// Everything here also runs in plain Node. What needs React Native or a browser is in ./platform.
export * from "./axiosTransport";
export * from "./concurrency";
export * from "./errors";
export * from "./secretStorage";
export * from "./serverConnection";
export * from "./socketConnector";
export * from "./transport";
