import { SERVER_TIME_HEADER } from "@wrenhouse/domain";
import axios from "axios";
import type { Transport } from "./transport";

export function createAxiosTransport(serverUrl: string): Transport {
  const client = axios.create({ baseURL: serverUrl, allowAbsoluteUrls: false, validateStatus: () => true });
  return async ({ method, path, body, headers, timeoutMs, signal, onUploadProgress }) => {
    const response = await client.request<unknown>({
      method,
      url: path,
      data: body,
      headers,
      timeout: timeoutMs,
      signal,
      onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
    });
    return {
      status: response.status,
      body: response.data,
      serverTimeMs: Number(response.headers[SERVER_TIME_HEADER]) || undefined,
    };
  };
}
