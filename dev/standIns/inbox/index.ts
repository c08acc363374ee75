import { DEV_PORTS } from "../../ports";
import type { StandIn } from "../standIn";
import { createDnsStandIn, LOOPBACK_SPF_RECORD } from "./dnsStandIn";

/** The real SMTP listener, with a DNS in which this machine may send for the test logins' domain. */
export function createInboxStandIn(): StandIn {
  return {
    settings: {
      INBOX_DOMAIN: "inbox.wrenhouse.test",
      INBOX_SMTP_HOST: "127.0.0.1",
      INBOX_SMTP_PORT: String(DEV_PORTS.inbox),
    },
    createAdapters: () => ({ resolveDns: createDnsStandIn({ "wrenhouse.test": LOOPBACK_SPF_RECORD }) }),
  };
}
