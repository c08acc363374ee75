import { MINUTE_MS } from "@wrenhouse/domain";

const RESPONSE_LIFETIME_MS = 10 * MINUTE_MS;

/** Responses by idempotency key. They stay in memory, because they hold invite codes and users' text. */
export class ResponseCache {
  private readonly responses = new Map<string, Promise<unknown>>();

  /** A repeat that arrives during the first run waits for it. A failure is not kept, so its request can be retried. */
  runOnce(key: string, handleRequest: () => Promise<unknown>): Promise<unknown> {
    const earlierResponse = this.responses.get(key);
    if (earlierResponse) return earlierResponse;

    const response = handleRequest();
    const removeResponse = () => this.responses.delete(key);
    this.responses.set(key, response);
    response.then(() => setTimeout(removeResponse, RESPONSE_LIFETIME_MS).unref(), removeResponse);
    return response;
  }
}
