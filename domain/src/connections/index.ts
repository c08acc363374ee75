import { connectionCollection } from "./connection";

export * from "./connection";
export * from "./signIn";

export const connectionCollections = [connectionCollection];
