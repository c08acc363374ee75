export { coalesceRuns, createSerialQueue } from "@wrenhouse/client";
