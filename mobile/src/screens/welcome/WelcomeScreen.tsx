import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import type { PendingLink } from "@wrenhouse/domain";
import { useState, type ReactNode } from "react";
import { Button } from "../../controls/Button";
import { EmailSignIn } from "./EmailSignIn";
import { ProviderButtons } from "./ProviderButtons";

export function WelcomeScreen({ footer }: { footer: ReactNode }) {
  // The household's query client exists only after sign-in.
  const [queryClient] = useState(() => new QueryClient());
  const [pendingLink, setPendingLink] = useState<PendingLink>();

  if (pendingLink) {
    return (
      <EmailSignIn
        key={pendingLink.linkToken}
        title="Confirm your email"
        message={`Just this once. After that, ${pendingLink.providerName} signs you straight in.`}
        emailHint="Already use Wrenhouse? Enter the address that you sign in with."
        pendingLink={pendingLink}
      >
        <Button label="Cancel" variant="plain" onPress={() => setPendingLink(undefined)} />
      </EmailSignIn>
    );
  }
  return (
    <EmailSignIn
      title="Wrenhouse"
      message="Say it, snap it or forward it. One tap puts it on every phone in the family."
      emailHint="New or returning, we'll email you a code. There's no password."
    >
      <QueryClientProvider client={queryClient}>
        <ProviderButtons onPendingLink={setPendingLink} />
      </QueryClientProvider>
      {footer}
    </EmailSignIn>
  );
}
