const MESSAGES = {
  invalid_url: "That isn't a web address. It should start with https://.",
  private_address: "That address is on a private network, which this server isn't allowed to reach.",
  insecure_redirect: "That address leads to a page that isn't secure (https://).",
  too_large: "What that address sent is too large to read.",
  timeout: "That address took too long to answer.",
  unreachable: "That address couldn't be reached, or its answer was cut off.",
};

/** A request that got no complete response. Its message can be shown to the user. */
export class FetchError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[reason], options);
  }
}
