import type { z } from "zod";
import { fetchConfiguredUrl } from "../configuredFetch";
import { parseJson } from "../parseJson";

const REQUEST_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1024 ** 2;

/** The credential that the app sent is not valid. */
export class IdentityRefusedError extends Error {}

/** The provider is unreachable or faulty, or refuses the operator's settings. */
export class ProviderUnavailableError extends Error {}

/** Returns the body of a 2xx response. */
export async function fetchProviderText(url: string, request: RequestInit = {}): Promise<string> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const { ok, status, body } = await fetchConfiguredUrl(
    url,
    { ...request, signal },
    MAX_RESPONSE_BYTES,
  ).catch((cause: unknown) => {
    throw new ProviderUnavailableError(`No response from ${url}`, { cause });
  });
  if (ok) return body;
  if (body.includes("invalid_grant")) throw new IdentityRefusedError(`${url} returned invalid_grant`);
  throw new ProviderUnavailableError(`${url} returned status ${status}`);
}

export async function fetchProviderJson<Body>(
  url: string,
  schema: z.ZodType<Body>,
  request?: RequestInit,
): Promise<Body> {
  const body = parseJson(await fetchProviderText(url, request), schema);
  if (body === undefined)
    throw new ProviderUnavailableError(`${url} returned a body that does not match the expected schema`);
  return body;
}
