import http from "node:http";
import { SERVER_TIME_HEADER } from "@wrenhouse/domain";

/** Real HTTP for jest-expo, where neither XMLHttpRequest nor fetch reaches the network. */
export function createNodeTransport(serverUrl) {
  return async ({ method, path, body, headers }) => {
    const response = await new Promise((resolve, reject) => {
      http
        .request(
          serverUrl + path,
          { method, headers: { ...headers, "content-type": "application/json" }, agent: false },
          resolve,
        )
        .on("error", reject)
        .end(JSON.stringify(body));
    });
    const text = Buffer.concat(await response.toArray()).toString();
    return {
      status: response.statusCode,
      body: text ? JSON.parse(text) : undefined,
      serverTimeMs: Number(response.headers[SERVER_TIME_HEADER]),
    };
  };
}
