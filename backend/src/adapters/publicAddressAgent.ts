import type { LookupAddress } from "node:dns";
import { isIP, type LookupFunction } from "node:net";
import ipaddr from "ipaddr.js";
import type { Dispatcher } from "undici";
import { FetchError } from "./fetchError";

// ipaddr.js also calls unassigned IPv6 ranges "unicast", such as the IPv4-compatible ::7f00:1.
const IPV6_GLOBAL_UNICAST_RANGE = ipaddr.parseCIDR("2000::/3");

export type AddressLookup = (hostname: string) => Promise<LookupAddress[]>;

export function isPublicAddress(text: string): boolean {
  const address = ipaddr.process(text);
  if (address.range() !== "unicast") return false;
  return address.kind() === "ipv4" || address.match(IPV6_GLOBAL_UNICAST_RANGE);
}

function createPublicLookup(lookupAddresses: AddressLookup): LookupFunction {
  return (hostname, _options, callback) => {
    lookupAddresses(hostname).then(
      (addresses) => {
        if (addresses.every(({ address }) => isPublicAddress(address))) callback(null, addresses);
        else callback(new FetchError("private_address"), []);
      },
      (error: Error) => callback(error, []),
    );
  };
}

/**
 * Checks each connection as it is opened, which covers every redirect. The socket connects to the addresses
 * that were checked, so a second DNS answer cannot replace them.
 */
export async function createPublicAddressAgent(
  allowedHosts: ReadonlySet<string>,
  lookupAddresses: AddressLookup,
): Promise<Dispatcher> {
  const { Agent, buildConnector } = await import("undici");
  const connectToAllowedHost = buildConnector({});
  // autoSelectFamily makes the socket call `lookup` with `all: true`, the only form that it implements.
  const connectToPublicHost = buildConnector({
    autoSelectFamily: true,
    lookup: createPublicLookup(lookupAddresses),
  });

  return new Agent({
    connect(options, callback) {
      const { hostname, protocol } = options;
      if (allowedHosts.has(hostname)) return connectToAllowedHost(options, callback);
      // A socket does not call `lookup` for an IP literal.
      if (isIP(hostname) && !isPublicAddress(hostname))
        return callback(new FetchError("private_address"), null);
      if (protocol !== "https:") return callback(new FetchError("insecure_redirect"), null);
      return connectToPublicHost(options, callback);
    },
  });
}
