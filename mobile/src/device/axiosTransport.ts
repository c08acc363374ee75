export { createAxiosTransport } from "@wrenhouse/client";
