import type { Clock, ErrorResponse, PlanLimit } from "@wrenhouse/domain";
import { createStore } from "zustand/vanilla";
import { ConnectionError, ResponseError } from "./errors";
import type { HttpRequest, Transport } from "./transport";

/** A request that takes longer counts as offline. */
const REQUEST_TIMEOUT_MS = 10_000;

interface Options {
  transport: Transport;
  clock: Clock;
  token?: string;
  onUnauthorized?: () => void;
}

/** Sends requests with one token, and learns from them whether the server is reachable and what time it has. */
export class ServerConnection {
  readonly store = createStore(() => ({ isOnline: true, clockOffsetMs: 0 }));
  private readonly planLimitListeners = new Set<(limit: PlanLimit) => void>();

  constructor(private readonly options: Options) {}

  onPlanLimit(listener: (limit: PlanLimit) => void): () => void {
    this.planLimitListeners.add(listener);
    return () => this.planLimitListeners.delete(listener);
  }

  getServerTime(): number {
    return this.options.clock.now() + this.store.getState().clockOffsetMs;
  }

  async request<T = unknown>(request: HttpRequest): Promise<T> {
    const { transport, clock, token, onUnauthorized } = this.options;
    const headers = { ...request.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const sentAtMs = clock.now();
    const response = await transport({ timeoutMs: REQUEST_TIMEOUT_MS, ...request, headers }).catch(
      () => undefined,
    );

    if (response?.serverTimeMs === undefined) {
      if (!request.signal?.aborted) this.store.setState({ isOnline: false });
      throw new ConnectionError(`No response from the server to ${request.method} ${request.path}`);
    }
    this.store.setState({
      isOnline: true,
      clockOffsetMs: this.estimateClockOffset(response.serverTimeMs, sentAtMs),
    });
    if (response.status < 400) return response.body as T;

    const error = new ResponseError(response.status, response.body as ErrorResponse);
    if (error.status === 401) onUnauthorized?.();
    if (error.limit) for (const listener of this.planLimitListeners) listener(error.limit);
    throw error;
  }

  get<T>(path: string): Promise<T> {
    return this.request<T>({ method: "GET", path });
  }

  post<T = unknown>(path: string, body?: unknown): Promise<T> {
    return this.request<T>({ method: "POST", path, body });
  }

  /**
   * The server read its clock at some time between `sentAtMs` and now. The offset moves only as far as that requires,
   * so a late response, as after the app was suspended, cannot backdate later edits.
   */
  private estimateClockOffset(serverTimeMs: number, sentAtMs: number): number {
    const minOffsetMs = serverTimeMs - this.options.clock.now();
    const maxOffsetMs = serverTimeMs - sentAtMs;
    return Math.max(minOffsetMs, Math.min(this.store.getState().clockOffsetMs, maxOffsetMs));
  }
}
