import { lookup as lookupWithSystemResolver } from "node:dns/promises";
import type { Dispatcher, RequestInit, Response } from "undici";
import { FetchError } from "./fetchError";
import { createLazyImport } from "./lazyImport";
import { createPublicAddressAgent, type AddressLookup } from "./publicAddressAgent";
import { readResponseBody } from "./responseBody";
import { createTimeoutSignal } from "./timeoutSignal";

const DEFAULT_MAX_BYTES = 10 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 20_000;
// Some calendar and recipe hosts refuse a user agent that does not start with "Mozilla/5.0".
const USER_AGENT = "Mozilla/5.0 (compatible; Wrenhouse)";

// Loaded on first use, to keep it out of start-up time and idle memory.
const importUndici = createLazyImport(() => import("undici"));

interface GuardedRequest extends Pick<RequestInit, "method" | "redirect"> {
  headers?: Record<string, string>;
  body?: string;
  /** Limit on the response body after decompression. */
  maxBytes?: number;
  /** Limit on the whole exchange, including redirects and the body. */
  timeoutMs?: number;
  /** Aborting it ends the request like a timeout. */
  signal?: AbortSignal;
}

export interface GuardedResponse extends Pick<Response, "url" | "ok" | "status" | "headers"> {
  body: Buffer;
}

/** Fetches a URL that a user gave. Resolves for every HTTP status, and rejects only with a FetchError. */
export type GuardedFetch = (url: string, request?: GuardedRequest) => Promise<GuardedResponse>;

/** Parses `url`, and upgrades http: to https: unless its host is in `allowedHosts`. */
function resolveRequestUrl(url: string, allowedHosts: ReadonlySet<string>): URL {
  const requestUrl = URL.parse(url);
  if (!requestUrl || !["http:", "https:"].includes(requestUrl.protocol)) throw new FetchError("invalid_url");
  if (!allowedHosts.has(normalizeHost(requestUrl.hostname))) requestUrl.protocol = "https:";
  return requestUrl;
}

function normalizeHost(host: string): string {
  return host.toLowerCase().replace(/^\[|\]$/g, "");
}

function convertToFetchError(error: unknown, signal: AbortSignal): FetchError {
  if (error instanceof FetchError) return error;
  // fetch wraps the error of its connector in a TypeError.
  const { cause } = error as Error;
  if (cause instanceof FetchError) return cause;
  return new FetchError(signal.aborted ? "timeout" : "unreachable", { cause: error });
}

/** `allowedHostNames` may be private and use plain HTTP. Every other host must be public and use HTTPS. */
export function createGuardedFetch(
  allowedHostNames: readonly string[],
  lookupAddresses: AddressLookup = (hostname) => lookupWithSystemResolver(hostname, { all: true }),
): GuardedFetch {
  const allowedHosts = new Set(allowedHostNames.map(normalizeHost));
  let dispatcher: Promise<Dispatcher> | undefined;

  return async (url, { maxBytes = DEFAULT_MAX_BYTES, timeoutMs = DEFAULT_TIMEOUT_MS, ...request } = {}) => {
    const { fetch } = await importUndici();
    dispatcher ??= createPublicAddressAgent(allowedHosts, lookupAddresses);

    const { signal, clearTimer } = createTimeoutSignal(timeoutMs, request.signal);
    try {
      const response = await fetch(resolveRequestUrl(url, allowedHosts).href, {
        ...request,
        headers: { "user-agent": USER_AGENT, ...request.headers },
        dispatcher: await dispatcher,
        signal,
      });
      const { ok, status, headers } = response;
      return {
        url: response.url,
        ok,
        status,
        headers,
        body: await readResponseBody(response, maxBytes, signal),
      };
    } catch (error) {
      throw convertToFetchError(error, signal);
    } finally {
      clearTimer();
    }
  };
}
