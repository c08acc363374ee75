import { useNavigation } from "@react-navigation/native";
import { inboundEmailCollection, type Draft, type DraftOrigin } from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { Section } from "../../components/Section";
import { useRecord } from "../../hooks/useRecords";
import { DraftCard } from "../drafts/DraftCard";
import { formatSubject } from "../inbox/emailStatus";

/** A photographed schedule can give dozens of drafts, which its review screen confirms at once. */
const MAX_REVIEWABLE_CARDS = 3;
const ORIGIN_TITLES: Record<DraftOrigin, string> = {
  voice: "From the assistant",
  photo: "From a photo",
  email: "From an email",
  app: "Made for you",
};

interface Batch {
  origin: DraftOrigin;
  /** The capture or email that has a review screen. */
  sourceId: string | null;
  drafts: Draft[];
}

export function groupIntoBatches(drafts: Draft[]): Batch[] {
  const batches = new Map<string, Batch>();
  for (const draft of drafts) {
    const { origin } = draft;
    const sourceId = origin === "photo" || origin === "email" ? draft.batchId : null;
    const batch = batches.get(sourceId ?? origin) ?? { origin, sourceId, drafts: [] };
    batch.drafts.push(draft);
    batches.set(sourceId ?? origin, batch);
  }
  return [...batches.values()];
}

export function DraftBatch({ origin, sourceId, drafts }: Batch) {
  const navigation = useNavigation();
  const email = useRecord(inboundEmailCollection, sourceId);
  const shownDrafts = sourceId === null ? drafts : drafts.slice(0, MAX_REVIEWABLE_CARDS);

  function openReview(id: string) {
    if (origin === "email") navigation.navigate("InboxEmail", { emailId: id });
    else navigation.navigate("PhotoReview", { captureId: id });
  }

  const reviewLabel = shownDrafts.length < drafts.length ? `Review all ${drafts.length}` : `See ${origin}`;
  return (
    <Section
      title={email ? formatSubject(email) : ORIGIN_TITLES[origin]}
      trailing={
        sourceId !== null && (
          <Button label={reviewLabel} variant="secondary" isCompact onPress={() => openReview(sourceId)} />
        )
      }
    >
      {shownDrafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Section>
  );
}
