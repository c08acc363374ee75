import { draftCollection, type Draft } from "@wrenhouse/domain";
import { Fragment } from "react";
import { ListCard, ListRow } from "../../components/ListCard";
import { OnlineButton } from "../../components/OnlineButton";
import { useBulkConfirmation } from "../../hooks/useDrafts";
import { useRecords } from "../../hooks/useRecords";
import type { Exchange } from "../../voice/useConversation";
import { DraftCard } from "../drafts/DraftCard";
import { AnswerLinks } from "./AnswerLinks";
import { ReplyBubble, SpeakerBubble } from "./MessageBubbles";

interface Props {
  exchanges: Exchange[];
  /** Sends an answer to "which one?". When undefined, no choices are offered. */
  onChoose?: (choice: string) => Promise<void>;
}

/** Shows the response's copy of a draft until the cache has one, so that the card needs no second request. */
function ExchangeDrafts({ responseDrafts }: { responseDrafts: Draft[] }) {
  const cachedDrafts = useRecords(draftCollection);
  const drafts = responseDrafts.map((draft) => cachedDrafts.find(({ id }) => id === draft.id) ?? draft);
  const { newDraftCount, confirmNewDrafts } = useBulkConfirmation(drafts);
  return (
    <>
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {newDraftCount > 1 && (
        <OnlineButton label={`Confirm ${newDraftCount} new`} onPress={confirmNewDrafts} />
      )}
    </>
  );
}

export function ExchangeList({ exchanges, onChoose }: Props) {
  const choices = exchanges.at(-1)?.response.choices ?? [];
  // An amended draft moves down to the exchange that changed it last.
  const exchangeIndexesByDraftId = new Map(
    exchanges.flatMap(({ response }, index) => response.drafts.map(({ id }) => [id, index] as const)),
  );
  return (
    <>
      {exchanges.map(({ transcript, response }, index) => (
        <Fragment key={index}>
          <SpeakerBubble text={transcript} />
          <ReplyBubble text={response.reply} />
          {response.links.length > 0 && <AnswerLinks links={response.links} />}
          <ExchangeDrafts
            responseDrafts={response.drafts.filter(({ id }) => exchangeIndexesByDraftId.get(id) === index)}
          />
        </Fragment>
      ))}
      {onChoose && choices.length > 0 && (
        <ListCard>
          {choices.map((choice, index) => (
            <ListRow key={index} title={choice} onPress={() => onChoose(choice)} />
          ))}
        </ListCard>
      )}
    </>
  );
}
