export { createSocketConnector } from "@wrenhouse/client";
