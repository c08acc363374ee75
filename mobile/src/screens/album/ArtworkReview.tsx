import type { ArtworkFields, Draft } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { Notice } from "../../components/Notice";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { useDraftActions } from "../../hooks/useDrafts";
import { FittedImage, FramedImage } from "./albumImages";
import { describeKind } from "./photoLabels";

export function ArtworkImage({ fields }: { fields: ArtworkFields }) {
  return <FramedImage path={fields.storagePath} label="Your artwork" size={fields} />;
}

export function ArtworkReview({ draft, onKeep }: { draft: Draft; onKeep: (draft: Draft) => Promise<void> }) {
  const { discardDraft } = useDraftActions();
  const fields = draft.payload as ArtworkFields;

  const footer = (
    <Row>
      <Button label="Discard" variant="secondary" isFlexible onPress={() => discardDraft(draft)} />
      <OnlineButton label="Keep" isFlexible onPress={() => onKeep(draft)} />
    </Row>
  );
  return (
    <Screen title={describeKind(fields)} isFullWidth footer={footer}>
      {draft.warnings.map(({ message }) => (
        <Notice key={message} message={message} />
      ))}
      <FittedImage path={fields.storagePath} label="Your artwork" />
      <Text variant="caption" color="secondary" align="center">
        Keep adds it to the album. Your photo stays as it is.
      </Text>
    </Screen>
  );
}
