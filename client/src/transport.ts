export interface HttpRequest {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
  onUploadProgress?: (fraction: number) => void;
}

interface HttpResponse {
  status: number;
  body: unknown;
  /** Absent when something other than our server answered, such as a proxy or a captive portal. */
  serverTimeMs: number | undefined;
}

/** Resolves for any HTTP status, and rejects when no response arrives in time. */
export type Transport = (request: HttpRequest) => Promise<HttpResponse>;

interface SocketListener {
  onConnect: () => void;
  onDisconnect: () => void;
  onHint: (hintName: string) => void;
}

/** Opens a socket that reconnects by itself, and returns the function that closes it. */
export type SocketConnector = (token: string, listener: SocketListener) => () => void;
