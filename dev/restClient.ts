/** A caller of the server's HTTP API, for the demo data, the tests and the benchmarks. */
export class RestClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  /** Resolves for any status. `body` is sent as JSON, or as multipart if it is a FormData. */
  async send<T = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method: method.toUpperCase(),
      headers: {
        ...(isJsonRequest && { "content-type": "application/json" }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonResponse = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: (isJsonResponse ? JSON.parse(bytes.toString()) : null) as T,
    };
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async request<T = unknown>(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    const response = await this.send<T>(method, path, body, headers);
    if (response.status >= 300)
      throw new Error(`${method} ${path} returned ${response.status}: ${response.bytes.toString()}`);
    return response.body;
  }

  get<T = unknown>(path: string) {
    return this.request<T>("GET", path);
  }

  post<T = { id: string }>(path: string, body?: unknown, headers?: Record<string, string>) {
    return this.request<T>("POST", path, body, headers);
  }

  patch<T = { id: string }>(path: string, body: unknown, headers?: Record<string, string>) {
    return this.request<T>("PATCH", path, body, headers);
  }

  delete(path: string) {
    return this.request("DELETE", path);
  }

  /** Returns the items of every page of a collection. */
  async list<T = { id: string }>(path: string): Promise<T[]> {
    const items: T[] = [];
    let page = { items, cursor: "", more: true };
    while (page.more) {
      page = await this.get(`${path}?since=${page.cursor}`);
      items.push(...page.items);
    }
    return items;
  }
}
