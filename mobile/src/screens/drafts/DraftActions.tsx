import { useNavigation } from "@react-navigation/native";
import { NEEDS_CONNECTION } from "@wrenhouse/client";
import { canConfirmDraft, type Draft } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { useDraftActions } from "../../hooks/useDrafts";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsOnline } from "../../hooks/useSyncEngine";
import { DRAFT_PRESENTERS } from "./presenters";

export function DraftActions({ draft, isTargetMissing }: { draft: Draft; isTargetMissing: boolean }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { confirmDraft, discardDraft } = useDraftActions();
  const isAllowed = canConfirmDraft(useHousehold().currentMember, draft.kind);
  const isActionable = isAllowed && !isTargetMissing;
  const isDuplicate = draft.duplicateOfId !== null;
  const isEditable = draft.action !== "cancel" && DRAFT_PRESENTERS[draft.kind]?.Form !== undefined;

  return (
    <>
      {!isAllowed && (
        <Text variant="caption" color="secondary">
          Waiting for a grown-up to confirm.
        </Text>
      )}
      <Row>
        <Button label="Discard" variant="plain" isFlexible onPress={() => discardDraft(draft)} />
        {isActionable && isEditable && !isDuplicate && (
          <Button
            label="Edit"
            variant={draft.valid ? "secondary" : "primary"}
            isFlexible
            isDisabled={!isOnline}
            onPress={() => navigation.navigate("DraftEditor", { draftId: draft.id })}
          />
        )}
        {isActionable && draft.valid && (
          <Button
            label={isDuplicate ? "Add again" : "Confirm"}
            variant={isDuplicate ? "secondary" : "primary"}
            isFlexible
            isDisabled={!isOnline}
            onPress={() => confirmDraft(draft)}
          />
        )}
      </Row>
      {isActionable && !isOnline && (
        <Text variant="caption" color="secondary" align="right">
          {NEEDS_CONNECTION}
        </Text>
      )}
    </>
  );
}
