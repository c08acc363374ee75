import type { AppContext } from "../../context";
import { resumeSuspendedSyncs } from "../../models/connections";
import { getSecretFingerprint, setSecretFingerprint } from "../../models/secretFingerprint";
import { hashWithSecret } from "../auth/secrets";

/** Logs a change of APP_SECRET since the last start. */
export function detectSecretChange({ database, settings, clock, logger }: AppContext): void {
  const fingerprint = hashWithSecret(settings, "fingerprint", "");
  const previousFingerprint = getSecretFingerprint(database);
  if (previousFingerprint === fingerprint) return;
  if (previousFingerprint !== null) {
    logger.warn(
      "APP_SECRET has changed; calendar credentials, PINs, invites and feed addresses work only with the one that made them",
    );
    // This may be the original secret again, and then the credentials that a wrong one failed to decrypt work.
    resumeSuspendedSyncs(database, clock.now());
  }
  setSecretFingerprint(database, fingerprint);
}
