export {
  ConnectionError,
  describeError,
  hasStatus,
  NEEDS_CONNECTION,
  ResponseError,
} from "@wrenhouse/client";
