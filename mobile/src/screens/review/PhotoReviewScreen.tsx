import { captureCollection, type Capture, type CaptureIntent, type Draft } from "@wrenhouse/domain";
import { useIsWideWindow } from "@wrenhouse/ui";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "../../controls/Button";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { Notice } from "../../components/Notice";
import { Touchable } from "../../controls/Touchable";
import { useQueuedCaptures } from "../../hooks/useCaptures";
import { useDraftBatch } from "../../hooks/useDraftBatch";
import { useDraftActions } from "../../hooks/useDrafts";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { QueuedPhotoScreen } from "../capture/QueuedPhotoScreen";
import { DraftReview } from "./DraftReview";
import { MarkedPhoto } from "./MarkedPhoto";

/** As fractions of the window's height. */
const PHOTO_HEIGHTS = { normal: 0.24, enlarged: 0.5 };

const MISSING_CONTENT: Record<CaptureIntent, string> = {
  auto: "Wrenhouse couldn't make out the words.",
  event: "Wrenhouse found no upcoming date.",
  tasks: "Wrenhouse couldn't make out a list.",
  recipe: "Wrenhouse found no recipe or dish that it knows, and it can't recognize food in a photo.",
  memory: "Wrenhouse couldn't make out the words.",
};

function SourcePhoto({ capture, selectedDraft }: { capture: Capture; selectedDraft: Draft | undefined }) {
  const [isEnlarged, setIsEnlarged] = useState(useIsWideWindow());
  const height = useWindowDimensions().height * PHOTO_HEIGHTS[isEnlarged ? "enlarged" : "normal"];
  return (
    <Touchable
      aria-label={isEnlarged ? "Shrink the photo" : "Enlarge the photo"}
      onPress={() => setIsEnlarged(!isEnlarged)}
    >
      <MarkedPhoto capture={capture} marks={selectedDraft?.sourceBoxes ?? []} style={{ height }} />
    </Touchable>
  );
}

export function PhotoReviewScreen({ route, navigation }: ScreenProps<"PhotoReview">) {
  const { captureId } = route.params;
  const upload = useQueuedCaptures().find(({ id }) => id === captureId);
  const capture = useRecord(captureCollection, captureId);
  const drafts = useDraftBatch(captureId);
  const { discardDraft } = useDraftActions();

  async function retakePhoto(intent: CaptureIntent) {
    await Promise.all(drafts.filter(({ status }) => status === "pending").map(discardDraft));
    if (navigation.isFocused()) navigation.replace("Capture", { intent });
  }

  if (upload) return <QueuedPhotoScreen upload={upload} />;
  if (!capture) return <MissingRecordScreen noun="photo" />;

  const isUnreadable = drafts.every(({ valid }) => !valid);
  return (
    <DraftReview
      batchId={captureId}
      title={isUnreadable ? "Review photo" : undefined}
      isSourcePinned
      renderSource={(selectedDraft) => <SourcePhoto capture={capture} selectedDraft={selectedDraft} />}
    >
      {capture.isTruncated && (
        <Notice message="This page had more text than could be read at once. Photograph the rest in smaller parts." />
      )}
      {isUnreadable && (
        <>
          <Notice
            tone="neutral"
            icon="information-circle"
            message={`${MISSING_CONTENT[capture.intent]} It reads print and neat hand-printing, but not cursive. Choose Edit to type it in. This didn't use an assistant action.`}
          />
          <Button
            label="Try another photo"
            icon="camera-outline"
            variant="link"
            onPress={() => retakePhoto(capture.intent)}
          />
        </>
      )}
    </DraftReview>
  );
}
