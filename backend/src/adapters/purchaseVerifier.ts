interface VerifiedPurchase {
  /** Identifies the subscription, and stays the same across its renewals. */
  transactionId: string;
  paidUntilMs: number;
}

/** Checks a store's proof of a premium subscription. A server with no verifier sells nothing. */
export interface PurchaseVerifier {
  /** Resolves to null for a forged or revoked proof, and rejects if the store cannot be asked. */
  verifyProof: (proof: string) => Promise<VerifiedPurchase | null>;
}
