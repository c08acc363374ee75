import type { Question } from "../../../reading/speech/intents";
import { describeEntry } from "../entries/describeEntries";
import { findLinkedEntry } from "../entries/findEntries";
import type { Entry } from "../entries/listEntries";
import type { Outcome, Turn } from "../turn";
import { answerBalances, answerMeals, answerSchedule, answerShoppingList, answerToDos } from "./listAnswers";
import { answerBySearch } from "./searchAnswers";

const NOT_FOUND_REPLIES: Partial<Record<string, string>> = {
  event: "I can't find that on the calendar.",
  shopping: "That isn't on the shopping list.",
  recipe: "I can't find that in your recipes.",
};

/** "What about Sunday?" keeps whatever it does not restate. */
function completeFollowUp(question: Question, previous: Question | undefined): Question {
  if (!question.isFollowUp || !previous) return question;
  const { terms, memberIds, when, kind = previous.kind, meal = previous.meal } = question;
  return {
    ...previous,
    kind,
    meal,
    ...(terms.length > 0 && !question.meal && { terms }),
    ...(memberIds.length > 0 && { memberIds }),
    ...(Object.keys(when).length > 0 && { when }),
  };
}

function answerByListing(turn: Turn, question: Question): Outcome {
  const { kind, aspect } = question;
  if (aspect === "points") return answerBalances(turn, question);
  if (kind === "task" || kind === "reminder") return answerToDos(turn, question, kind);
  if (kind === "shopping") return answerShoppingList(turn);
  if (kind === "memory" || kind === "recipe") return { reply: "What should I look for?" };
  return kind === "meal" ? answerMeals(turn, question) : answerSchedule(turn, question);
}

/** Finds the event or to-do that "where is it?" is about. */
function findPronounSubject(turn: Turn, { terms, when, kind }: Question): Entry | undefined {
  const { subject } = turn.state;
  const refersBack = terms.length === 0 && !when.day && !kind && /\b(?:it|that)\b/i.test(turn.transcript);
  return subject && subject.kind !== "memory" && refersBack ? findLinkedEntry(turn, subject) : undefined;
}

function findAnswer(turn: Turn, question: Question): Outcome {
  const { terms, kind, aspect, when } = question;
  const subject = findPronounSubject(turn, question);
  if (subject) return { reply: describeEntry(turn, subject), links: [subject.link] };
  if (terms.length === 0) return answerByListing(turn, question);
  // Unknown verbs alone do not make it a search: "how is Saturday shaping up".
  const isListing =
    terms.every(({ isRequired }) => !isRequired) &&
    (kind !== undefined || when.day !== undefined || aspect === "points");
  const notFound = {
    reply: NOT_FOUND_REPLIES[kind ?? ""] ?? "I can't find anything about that in your plans or notes.",
    isUnanswered: true,
  };
  return (
    answerBySearch(turn, question) ??
    (isListing ? answerByListing(turn, { ...question, terms: [] }) : notFound)
  );
}

export function answerQuestion(turn: Turn, spokenQuestion: Question): Outcome {
  const question = completeFollowUp(spokenQuestion, turn.state.question);
  const { reply, links = [], isUnanswered } = findAnswer(turn, question);
  const subject = links.length === 1 ? links[0] : undefined;
  return { reply, links, isUnanswered, state: { question, subject }, isChargeable: !isUnanswered };
}
