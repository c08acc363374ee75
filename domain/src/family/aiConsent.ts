import { z } from "zod";

export type AiServerKind = "model" | "image";

/** The host of each AI server that the operator has configured. */
export type AiServerHosts = Partial<Record<AiServerKind, string>>;

export const aiConsentRequestSchema = z.object({
  isGranted: z.boolean(),
  /** The hosts that the parent was shown. The decision covers no other. */
  hosts: z.array(z.string().max(300)).max(2),
});
export type AiConsentRequest = z.infer<typeof aiConsentRequestSchema>;

/** A parent's latest decision on sending the family's data to AI servers. */
export interface AiConsent extends AiConsentRequest {
  decidedBy: string;
  decidedAt: string;
}

export function isConsentGranted(consent: AiConsent | null, host: string | undefined): boolean {
  return host !== undefined && consent?.isGranted === true && consent.hosts.includes(host);
}

/** Whether a server is configured that no parent has decided on. */
export function isConsentPending(consent: AiConsent | null, hosts: AiServerHosts): boolean {
  return Object.values(hosts).some((host) => !consent?.hosts.includes(host));
}
