import { buildAnswerPrompt } from "../../reading/model/answerPrompt";
import { createGroundingCheck } from "../../reading/model/grounding";
import { MAX_PROMPT_TEXT_LENGTH } from "../../reading/model/prompt";
import type { Question } from "../../reading/speech/intents";
import { createTextScorer, type extractSearchTerms } from "../../reading/speech/questions/searchTerms";
import { answerFromEntries, listSearchedKinds } from "../assistant/answers/searchAnswers";
import { labelEntry } from "../assistant/entries/describeEntries";
import { findEntries } from "../assistant/entries/findEntries";
import type { Entry } from "../assistant/entries/listEntries";
import { SPEECH_WORKER } from "../assistant/readTranscript";
import type { Outcome, Turn } from "../assistant/turn";
import type { ModelSession } from "./modelSession";

const MAX_CANDIDATE_COUNT = 150;
const SEARCH_TERMS_TASK = { ...SPEECH_WORKER, method: "extractSearchTerms" };

interface Candidate {
  entry: Entry;
  kind: string;
  text: string;
}

/** Entries that share a word with the question come first. After them the kinds alternate, each in its own order. */
function rankEntries(turn: Turn, question: Question): Entry[] {
  const scoreText = createTextScorer(question.terms.map((term) => ({ ...term, isRequired: false })));
  return listSearchedKinds(question)
    .flatMap((kind) =>
      findEntries(turn, { ...question, terms: [] }, [kind]).map((entry, indexInKind) => ({
        entry,
        indexInKind,
        score: scoreText(entry.searchText),
      })),
    )
    .sort((left, right) => right.score - left.score || left.indexInKind - right.indexInKind)
    .map(({ entry }) => entry);
}

/** Lists the best entries that fit in one prompt. `findEntries` gives only what the asker may read. */
function listCandidates(turn: Turn, question: Question): Candidate[] {
  const candidates: Candidate[] = [];
  let remainingLength = MAX_PROMPT_TEXT_LENGTH;
  for (const entry of rankEntries(turn, question).slice(0, MAX_CANDIDATE_COUNT)) {
    const text = [labelEntry(turn, entry), entry.location].filter(Boolean).join(", at ");
    if (text.length > remainingLength) continue;
    remainingLength -= text.length;
    candidates.push({ entry, kind: entry.link.kind, text });
  }
  return candidates;
}

/** Lets the model choose a record for a question that search could not answer. Returns undefined if none fits. */
export async function answerWithModel(
  model: ModelSession,
  turn: Turn,
  question: Question,
): Promise<Outcome | undefined> {
  const candidates = listCandidates(turn, question);
  if (candidates.length === 0) return undefined;
  const prompt = buildAnswerPrompt(turn.transcript, turn.caller.member.displayName, candidates);
  const answer = (await model.requestReply(prompt))?.answer;
  const chosen = answer && candidates[answer.recordNumber];
  if (!chosen || !createGroundingCheck(chosen.text)(answer.quote)) return undefined;

  const { adapters, family } = turn.caller;
  // The quote's terms select the sentences that are read out from a long note.
  const terms = await adapters.workerPool.run<typeof extractSearchTerms>(
    SEARCH_TERMS_TASK,
    family.id,
    answer.quote,
  );
  const outcome = answerFromEntries(turn, { ...question, terms }, [chosen.entry]);
  return (
    outcome && {
      ...outcome,
      reply: `This looks like the closest match. ${outcome.reply}`,
      state: { question, subject: chosen.entry.link },
      isChargeable: true,
    }
  );
}
