import type { DKIMVerifyResult, DNSResolver, SPFResult } from "mailauth";
import { createLazyImport } from "../lazyImport";
import type { Delivery } from "./smtpListener";

const SPF_TIMEOUT_MS = 20_000;

// Loaded with the first delivery, to keep mailauth out of start-up time and idle memory.
const importDkim = createLazyImport(() => import("mailauth/lib/dkim/verify"));
const importSpf = createLazyImport(() => import("mailauth/lib/spf"));

/** An address that a message claims to come from, in lower case. */
interface SenderClaim {
  address: string;
  isVerified: boolean;
}

export interface SenderAuthentication {
  headerFrom: SenderClaim;
  envelopeSender: SenderClaim;
  /** A DNS lookup failed, so an unverified claim might be verified later. */
  hasTemporaryError: boolean;
}

function isSameOrSubdomain(domain: string, parentDomain: string): boolean {
  return `.${domain.toLowerCase()}`.endsWith(`.${parentDomain}`);
}

/**
 * Requires an aligned SPF or DKIM pass for the From header. DMARC policies are not consulted, because the largest
 * providers publish p=none, which would admit forged mail.
 */
function evaluateResults(
  envelopeSender: string,
  dkimResult: DKIMVerifyResult,
  spfResult: SPFResult,
): SenderAuthentication {
  const fromAddress = dkimResult.headerFrom[0]?.toLowerCase() ?? "";
  const fromDomain = fromAddress.slice(fromAddress.lastIndexOf("@") + 1);
  const hasSingleAuthor =
    dkimResult.fromFields === 1 && dkimResult.headerFrom.length === 1 && dkimResult.fromSyntax !== "invalid";

  const hasSpfPass = spfResult.status.result === "pass";
  const hasAlignedSpf = hasSpfPass && isSameOrSubdomain(spfResult.domain, fromDomain);
  // `underSized` marks a signature that covers only the start of the body, so anyone could have appended text.
  const hasAlignedDkim = dkimResult.results.some(
    ({ status }) => status.result === "pass" && status.aligned && !status.underSized,
  );

  return {
    headerFrom: { address: fromAddress, isVerified: hasSingleAuthor && (hasAlignedSpf || hasAlignedDkim) },
    envelopeSender: { address: envelopeSender.toLowerCase(), isVerified: hasSpfPass },
    hasTemporaryError: [spfResult, ...dkimResult.results].some(({ status }) => status.result === "temperror"),
  };
}

export async function authenticateSender(
  { raw, envelopeSender, clientIp, heloName }: Delivery,
  resolver: DNSResolver,
): Promise<SenderAuthentication> {
  const { dkimVerify } = await importDkim();
  const { spf } = await importSpf();
  const [dkimResult, spfResult] = await Promise.all([
    dkimVerify(raw, { resolver }),
    spf({ resolver, sender: envelopeSender, ip: clientIp, helo: heloName, maxElapsedTime: SPF_TIMEOUT_MS }),
  ]);
  return evaluateResults(envelopeSender, dkimResult, spfResult);
}
