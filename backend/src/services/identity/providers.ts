import type { IdentityProviderId, IdentityProviderSummary } from "@wrenhouse/domain";
import type { IdentityProviders } from "../../adapters/identity";
import { IdentityRefusedError, ProviderUnavailableError } from "../../adapters/identity/providerRequest";
import type { AppContext } from "../../context";
import { ConflictError, HttpError } from "../../errors";

const PROVIDER_IDS: IdentityProviderId[] = ["apple", "openid"];

export function listProviders({ adapters }: AppContext): IdentityProviderSummary[] {
  return PROVIDER_IDS.flatMap((id) => {
    const provider = adapters.identityProviders[id];
    return provider ? [{ id, name: provider.name }] : [];
  });
}

/** Runs `action` with the provider `id`, and converts the adapter's errors to HTTP errors. */
export async function callProvider<Id extends IdentityProviderId, Result>(
  { adapters, logger }: AppContext,
  id: Id,
  action: (provider: NonNullable<IdentityProviders[Id]>) => Result | Promise<Result>,
): Promise<Result> {
  const provider = adapters.identityProviders[id];
  if (!provider)
    throw new ConflictError("provider_unavailable", "That way of signing in isn't set up on this server.");
  try {
    return await action(provider);
  } catch (error) {
    const advice = "Try again, or use your email address.";
    if (error instanceof IdentityRefusedError) {
      logger.warn({ provider: id }, error.message);
      throw new HttpError(
        401,
        "invalid_credential",
        `We couldn't sign you in with ${provider.name}. ${advice}`,
      );
    }
    if (error instanceof ProviderUnavailableError) {
      logger.warn(
        { provider: id, detail: error.message, err: error.cause },
        "Identity provider request failed",
      );
      throw new HttpError(
        503,
        "provider_failed",
        `${provider.name} sign-in isn't working right now. ${advice}`,
      );
    }
    throw error;
  }
}
