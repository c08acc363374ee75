import { Button } from "../../controls/Button";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { useAiServers } from "../../hooks/useAiServers";
import { AiConsentView } from "./AiConsentView";

function AiServersContent() {
  const { hosts, isLoading, reloadHosts, saveConsent } = useAiServers();
  if (isLoading) return <LoadingView />;
  if (!hosts) {
    return (
      <EmptyView
        icon="cloud-offline"
        title="Needs connection"
        message="Connect to see or change this setting."
      >
        <Button label="Try again" variant="secondary" onPress={reloadHosts} />
      </EmptyView>
    );
  }
  if (Object.keys(hosts).length === 0) {
    return (
      <EmptyView
        icon="shield-checkmark"
        title="No AI server is set up"
        message="Your Wrenhouse server reads your words, photos and email by itself. Whoever runs it can add an AI server, and a parent is asked first."
      />
    );
  }
  return <AiConsentView hosts={hosts} onDecide={saveConsent} />;
}

export function AiServersScreen() {
  return (
    <Screen title="AI server">
      <AiServersContent />
    </Screen>
  );
}
