import path from "node:path";
import type { Adapters } from "@wrenhouse/backend/src/adapters";

export const LOOPBACK_SPF_RECORD = "v=spf1 ip4:127.0.0.1 -all";
/** For `node --require`, where the server is built and so takes no adapter. */
export const LOOPBACK_DNS_PRELOAD = path.join(__dirname, "loopbackDns.cjs");

/** Answers TXT queries from `txtRecords` without any network access. An Error value is the lookup's failure. */
export function createDnsStandIn(txtRecords: Record<string, string | Error>): Adapters["resolveDns"] {
  return (name, recordType) => {
    const notFoundError = Object.assign(new Error(`No ${recordType} record for ${name}`), {
      code: "ENOTFOUND",
    });
    const record = (recordType === "TXT" && txtRecords[name]) || notFoundError;
    return typeof record === "string" ? Promise.resolve([[record]]) : Promise.reject(record);
  };
}
