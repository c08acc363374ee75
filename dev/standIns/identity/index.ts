import { TEST_LOGINS } from "../../testLogins";
import type { StandIn } from "../standIn";
import { startOpenIdServer } from "./openIdServer";
import { createTokenSigner } from "./tokenSigner";

/** Offers the test logins, which need an emailed code once, and a new user whose address Google proves. */
export async function startIdentityStandIn(): Promise<StandIn> {
  const emails = [...Object.values(TEST_LOGINS).map(({ email }) => email), "new.user@gmail.com"];
  const provider = await startOpenIdServer(createTokenSigner(Date), { emails });
  return { createAdapters: () => provider.createAdapters() };
}
