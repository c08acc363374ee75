import type { Draft } from "@wrenhouse/domain";
import { Card, Pill, SPACING, Text, useTheme } from "@wrenhouse/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/layout";
import { MemberAvatars } from "../../components/MemberAvatars";
import { Notice } from "../../components/Notice";
import { DraftActions } from "./DraftActions";
import { DraftNotices } from "./DraftNotices";
import type { DraftSummary } from "./presenters/draftPresenter";
import { DRAFT_PRESENTERS } from "./presenters";
import { useDraftTarget, useSummaryContext } from "./useDraftTarget";

const CONFIRMED_LABELS = { create: "Added", change: "Changed", cancel: "Removed" };

function DraftStatus({ draft }: { draft: Draft }) {
  if (draft.status === "confirmed")
    return <Pill tone="success" icon="checkmark" label={CONFIRMED_LABELS[draft.action]} />;
  return draft.status === "discarded" ? (
    <Pill label="Discarded" />
  ) : (
    <Pill tone="success" label="Already added" />
  );
}

function EarlierSummary({ summary }: { summary: DraftSummary }) {
  return (
    <Row>
      <Pill label="Before" />
      <Text variant="caption" color="secondary" style={styles.flexible}>
        {summary.title} · {summary.detail}
      </Text>
      <MemberAvatars memberIds={summary.memberIds ?? []} />
    </Row>
  );
}

interface Props {
  draft: Draft;
  isHighlighted?: boolean;
  /** Shown above the buttons, such as the sentence that the draft was read from. */
  children?: ReactNode;
}

/** The one card for every draft, whatever its kind and origin. */
export function DraftCard({ draft, isHighlighted, children }: Props) {
  const { colors } = useTheme();
  const context = useSummaryContext();
  const target = useDraftTarget(draft);
  const presenter = DRAFT_PRESENTERS[draft.kind];
  if (!presenter) return null;

  const isPending = draft.status === "pending";
  const isTargetMissing = draft.targetId !== null && !target;
  const isReadable = draft.valid && !isTargetMissing;
  const fields = { ...target, ...draft.payload };
  const fallbackTitle = isTargetMissing ? `That ${presenter.noun} is gone` : "Couldn't read this";
  const summary = isReadable
    ? presenter.summarize(fields, context)
    : { title: fallbackTitle, detail: draft.rawText };

  return (
    <Card
      role="group"
      aria-label={`Draft: ${summary.title}`}
      style={[styles.card, isHighlighted && { borderColor: colors.accent }]}
    >
      <Row gap="md">
        <IconTile icon={draft.valid ? presenter.icon : "help"} tone={draft.valid ? "accent" : "warning"} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={4}>
            {summary.title}
          </Text>
          {summary.detail !== "" && (
            <Text variant="caption" color="secondary" selectable>
              {summary.detail}
            </Text>
          )}
        </Column>
        {isPending && draft.duplicateOfId === null ? (
          <MemberAvatars memberIds={summary.memberIds ?? []} />
        ) : (
          <DraftStatus draft={draft} />
        )}
      </Row>
      {isPending && (
        <>
          {target && draft.action === "change" && (
            <EarlierSummary summary={presenter.summarize(target, context)} />
          )}
          {target && draft.action === "cancel" && (
            <Notice icon="trash" message={`Confirming removes this ${presenter.noun}.`} />
          )}
          {isReadable && presenter.CardDetails && <presenter.CardDetails fields={fields} draft={draft} />}
          <DraftNotices draft={draft} />
          {children}
          <DraftActions draft={draft} isTargetMissing={isTargetMissing} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.md }, flexible: { flex: 1 } });
