import { inboundEmailCollection, type InboundEmail } from "@wrenhouse/domain";
import { createThemedStyles, SPACING, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Button } from "../../controls/Button";
import { IconButton } from "../../controls/IconButton";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Screen } from "../../components/Screen";
import { useDeleteWithUndo } from "../../hooks/useDeleteWithUndo";
import { useDraftBatch } from "../../hooks/useDraftBatch";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { DraftReview } from "../review/DraftReview";
import { EmailOverview } from "./EmailOverview";
import { EmailText } from "./EmailText";

function SourceSentence({ text }: { text: string }) {
  return (
    <Text variant="caption" color="secondary" numberOfLines={6} style={useStyles().quotation}>
      {text}
    </Text>
  );
}

function CollapsedEmailText({ email }: { email: InboundEmail }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <EmailText emailId={email.id} />;
  return <Button label="Show the whole email" variant="link" onPress={() => setIsExpanded(true)} />;
}

export function EmailScreen({ route, navigation }: ScreenProps<"InboxEmail">) {
  const { emailId } = route.params;
  const email = useRecord(inboundEmailCollection, emailId);
  const hasDrafts = useDraftBatch(emailId).length > 0;
  const deleteWithUndo = useDeleteWithUndo();
  if (!email) return <MissingRecordScreen noun="email" />;

  function deleteEmail() {
    navigation.goBack();
    return deleteWithUndo(inboundEmailCollection, emailId, "Email deleted");
  }

  const deleteButton = <IconButton icon="trash-outline" label="Delete email" onPress={deleteEmail} />;
  const overview = <EmailOverview email={email} hasDrafts={hasDrafts} />;
  return hasDrafts ? (
    <DraftReview
      batchId={emailId}
      headerActions={deleteButton}
      renderSource={() => overview}
      renderCardContent={({ rawText }) => <SourceSentence text={rawText} />}
    >
      <CollapsedEmailText email={email} />
    </DraftReview>
  ) : (
    <Screen title="Email" headerActions={deleteButton}>
      {overview}
      <EmailText emailId={emailId} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: { borderLeftColor: colors.edge, borderLeftWidth: 3, paddingLeft: SPACING.md },
}));
