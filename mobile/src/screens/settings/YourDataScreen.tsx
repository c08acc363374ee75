import { isAdult, isLastParent, type IdentityProviderSummary } from "@wrenhouse/domain";
import { Card, Text } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useLinkedProviders } from "../../hooks/useLinkedProviders";
import { useSignOut } from "../../hooks/useSignOut";
import type { ScreenProps } from "../../routeParams";
import { SubscriptionWarning } from "../plans/SubscriptionWarning";
import { ExportButton } from "./ExportButton";

function ActionCard({ title, message, children }: { title: string; message: string; children: ReactNode }) {
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
      {children}
    </Card>
  );
}

function LinkedProviderCards() {
  const { dialogs } = useDevice();
  const { providers, unlinkProvider } = useLinkedProviders();

  async function confirmUnlink({ id, name }: IdentityProviderSummary) {
    const confirmation = {
      title: `Unlink ${name}?`,
      message: "You stay signed in. Next time, sign in with an emailed code.",
      confirmLabel: "Unlink",
    };
    if (await dialogs.confirm(confirmation)) await unlinkProvider(id);
  }

  return providers.map((provider) => (
    <ActionCard
      key={provider.id}
      title={`${provider.name} sign-in`}
      message={`Your ${provider.name} account can sign in to Wrenhouse as you.`}
    >
      <OnlineButton
        label={`Unlink ${provider.name}`}
        variant="secondary"
        onPress={() => confirmUnlink(provider)}
      />
    </ActionCard>
  ));
}

export function YourDataScreen({ navigation }: ScreenProps<"YourData">) {
  const { currentMember, members } = useHousehold();
  const { dialogs } = useDevice();
  const { signOutEverywhere, signOutWithRequest } = useSignOut();

  async function deleteAccount() {
    const confirmation = {
      title: "Delete your account?",
      message: "This can't be undone.",
      confirmLabel: "Delete",
    };
    if (await dialogs.confirm(confirmation)) await signOutWithRequest("DELETE", "/me");
  }

  return (
    <Screen title="Your data">
      {isAdult(currentMember) && (
        <ActionCard
          title="Export"
          message="One zip file with your family's calendar, lists, notes, recipes and photos."
        >
          <ExportButton />
        </ActionCard>
      )}
      <ActionCard title="Lost a phone?" message="Sign out on every device, including this one.">
        <OnlineButton label="Sign out everywhere" variant="secondary" onPress={signOutEverywhere} />
      </ActionCard>
      <LinkedProviderCards />
      <ActionCard
        title="Delete your account"
        message="Your notes, photos, emails and connected calendars are erased. Shared events, tasks and recipes stay, without your name."
      >
        <SubscriptionWarning />
        {isLastParent(currentMember, members) ? (
          <Notice
            tone="neutral"
            icon="information-circle"
            message="You're the only parent. First make someone else a parent, or delete the family."
          />
        ) : (
          <OnlineButton label="Delete account" variant="danger" onPress={deleteAccount} />
        )}
      </ActionCard>
      {currentMember.role === "parent" && (
        <ActionCard title="Delete the family" message="Everything is erased, for everyone.">
          <OnlineButton
            label="Delete family"
            variant="danger"
            onPress={() => navigation.navigate("DeleteFamily")}
          />
        </ActionCard>
      )}
    </Screen>
  );
}
