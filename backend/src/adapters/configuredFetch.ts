import { readResponseBody } from "./responseBody";

/**
 * Fetches a URL from the operator's settings, which needs no address guard. It follows no redirect, because a
 * credential or a parent's consent covers only the configured host.
 */
export async function fetchConfiguredUrl(
  url: string,
  request: RequestInit & { signal: AbortSignal },
  maxBytes: number,
): Promise<{ ok: boolean; status: number; body: string }> {
  const response = await fetch(url, { ...request, redirect: "error" });
  const body = await readResponseBody(response, maxBytes, request.signal);
  return { ok: response.ok, status: response.status, body: body.toString() };
}
