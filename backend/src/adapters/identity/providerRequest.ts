import type { z } from "zod";
import { readResponseBody } from "../responseBody";

const REQUEST_TIMEOUT_MS = 5000;
const MAX_RESPONSE_BYTES = 1024 ** 2;

/** The credential that the app sent is not valid. */
export class IdentityRefusedError extends Error {}

/** The provider is unreachable or faulty, or refuses the operator's settings. */
export class ProviderUnavailableError extends Error {}

/** Returns the body of a 2xx response. `url` comes from the operator's settings, so it needs no address guard. */
export async function fetchProviderText(url: string, request: RequestInit = {}): Promise<string> {
  let response: Response;
  let body: string;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    response = await fetch(url, { ...request, redirect: "error", signal });
    body = (await readResponseBody(response, MAX_RESPONSE_BYTES, signal)).toString();
  } catch (cause) {
    throw new ProviderUnavailableError(`No response from ${url}`, { cause });
  }
  if (response.ok) return body;
  if (body.includes("invalid_grant")) throw new IdentityRefusedError(`${url} returned invalid_grant`);
  throw new ProviderUnavailableError(`${url} returned status ${response.status}`);
}

export async function fetchProviderJson<Body>(
  url: string,
  schema: z.ZodType<Body>,
  request?: RequestInit,
): Promise<Body> {
  const body = await fetchProviderText(url, request);
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    // The parser's error is dropped, because it can quote a token from the body.
    throw new ProviderUnavailableError(`${url} returned a body that does not match the expected schema`);
  }
}
