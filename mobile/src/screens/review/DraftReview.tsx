import { useNavigation } from "@react-navigation/native";
import { formatCount, type Draft } from "@wrenhouse/domain";
import { SPACING, useIsWideWindow } from "@wrenhouse/ui";
import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "../../controls/Button";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { LIST_COLUMN_STYLE } from "../../components/ScreenList";
import { useDraftBatch } from "../../hooks/useDraftBatch";
import { useBulkConfirmation } from "../../hooks/useDrafts";
import { DraftCard } from "../drafts/DraftCard";
import { BatchMembers } from "./BatchMembers";

const isPending = ({ status }: Draft) => status === "pending";

function ConfirmAllButton({ drafts }: { drafts: Draft[] }) {
  const navigation = useNavigation();
  const { newDraftCount, confirmNewDrafts } = useBulkConfirmation(drafts);

  if (newDraftCount === 0) {
    const variant = drafts.some(isPending) ? "secondary" : "primary";
    return <Button label="Done" variant={variant} onPress={() => navigation.goBack()} />;
  }
  return <OnlineButton label={`Confirm ${newDraftCount} new`} onPress={confirmNewDrafts} />;
}

interface Props {
  batchId: string;
  /** Defaults to "Review 3 drafts". */
  title?: string;
  headerActions?: ReactNode;
  /** Draws the photo or email that the drafts came from. */
  renderSource: (selectedDraft: Draft | undefined) => ReactNode;
  /** Keeps the source in view while the cards scroll: above them, or beside them in a wide window. */
  isSourcePinned?: boolean;
  /** Draws further content on a pending draft's card. */
  renderCardContent?: (draft: Draft) => ReactNode;
  /** Shown under the cards. */
  children?: ReactNode;
}

/** The screen on which the drafts of one photo or email are checked, edited and confirmed. */
export function DraftReview({
  batchId,
  title,
  headerActions,
  renderSource,
  isSourcePinned,
  renderCardContent,
  children,
}: Props) {
  const drafts = useDraftBatch(batchId);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedDraft = drafts.find(({ id }) => id === selectedId) ?? drafts.find(isPending);
  const source = renderSource(selectedDraft);
  const isSideBySide = useIsWideWindow() && isSourcePinned;

  const cards = (
    <ScrollView
      tabIndex={0}
      style={styles.flexible}
      contentContainerStyle={[styles.cards, !isSideBySide && LIST_COLUMN_STYLE]}
    >
      {!isSourcePinned && source}
      <BatchMembers batchId={batchId} drafts={drafts} />
      {drafts.map((draft) => (
        // Selecting only moves the marks on the source, so screen readers go straight to the card's controls.
        <Pressable key={draft.id} accessible={false} tabIndex={-1} onPress={() => setSelectedId(draft.id)}>
          <DraftCard draft={draft} isHighlighted={draft === selectedDraft && draft.sourceBoxes.length > 0}>
            {renderCardContent?.(draft)}
          </DraftCard>
        </Pressable>
      ))}
      {children}
    </ScrollView>
  );

  return (
    <Screen
      title={title ?? `Review ${formatCount(drafts.length, "draft")}`}
      headerActions={headerActions}
      isScrollable={false}
      isFullWidth={isSideBySide}
      list={!isSideBySide && cards}
      footer={<ConfirmAllButton drafts={drafts} />}
    >
      {isSideBySide ? (
        <View style={styles.sideBySide}>
          <View style={styles.flexible}>{source}</View>
          {cards}
        </View>
      ) : (
        isSourcePinned && source
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: "row", gap: SPACING.xl },
  flexible: { flex: 1 },
  cards: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
});
