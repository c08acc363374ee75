export { ServerConnection } from "@wrenhouse/client";
