import { Card, Text } from "@wrenhouse/ui";
import { useStore } from "zustand";
import { Button } from "../../controls/Button";
import { EmptyView } from "../../components/EmptyView";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { showToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import { collectTypedText, type OutboxEntry } from "../../offline/outboxEntry";

function RefusedChangeCard({ entry }: { entry: OutboxEntry }) {
  const { outbox, writer } = useSyncEngine();
  const { dialogs, textSharing } = useDevice();
  const typedText = collectTypedText(entry.body).join("\n");

  async function dismissEntry() {
    const isConfirmed =
      typedText === "" ||
      (await dialogs.confirm({
        title: "Discard this text?",
        message: "It isn't saved anywhere else.",
        confirmLabel: "Discard",
      }));
    if (isConfirmed) await outbox.remove([entry.id]);
  }

  return (
    <Card>
      <Text variant="label" numberOfLines={2}>
        {entry.label}
      </Text>
      {entry.refusalReason !== undefined && <Notice tone="danger" message={entry.refusalReason} />}
      {typedText !== "" && <Text selectable>{typedText}</Text>}
      <Row>
        <Button label="Dismiss" variant="secondary" isFlexible onPress={dismissEntry} />
        {typedText !== "" && (
          <Button
            label="Copy text"
            isFlexible
            onPress={() => textSharing.copyText(typedText).then(() => showToast("Text copied"))}
          />
        )}
      </Row>
      {entry.isRetryable && (
        <Button label="Try again" variant="secondary" onPress={() => writer.releaseEntry(entry.id)} />
      )}
    </Card>
  );
}

export function RefusedChangesScreen() {
  const { entries } = useStore(useSyncEngine().outbox.store);
  const refusedEntries = entries.filter((entry) => entry.status === "refused");
  return (
    <Screen title="Changes not saved">
      {refusedEntries.map((entry) => (
        <RefusedChangeCard key={entry.id} entry={entry} />
      ))}
      {refusedEntries.length === 0 && (
        <EmptyView icon="checkmark-done" title="All clear" message="There is nothing left to look at." />
      )}
    </Screen>
  );
}
