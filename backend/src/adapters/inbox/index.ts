import dns from "node:dns/promises";
import type { DNSResolver } from "mailauth";
import { KeyedLoops } from "./keyedLoops";

export function createInboxAdapters() {
  return {
    resolveDns: ((name, recordType) => dns.resolve(name, recordType)) as DNSResolver,
    /** One parsing loop for each family that has unparsed email. */
    emailLoops: new KeyedLoops(),
  };
}
