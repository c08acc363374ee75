import { findMemberMentions } from "../names";
import { foldText, hasWord, pattern, toAlternation } from "../text";
import { MESSAGE_WORDS, PLACE_NOUNS } from "../vocabulary";
import { isChange } from "./changes";
import { findDestination, listNounPhrases, listPlaces, hasEventNoun } from "./nounPhrases";
import type { ProseDocument } from "./passage";
import { readPredicateTitle } from "./predicateTitles";
import { readSentenceTitle } from "./sentenceTitles";
import { isFragment, removeReasonClause, type Statement } from "./statements";
import { joinTokens, splitRuns, type Token } from "./tokens";
import { isCapitalized } from "./wordRoles";

const REMINDER_WORD = toAlternation("reminder, confirmation, confirming");
const REMINDER_LEAD_IN = pattern`^.*\b${REMINDER_WORD} (?:about |of |for )?(?:the |your |our )?`;
const DURATION_UNIT = pattern`^(?:min|minute|hr|hour)s?$`;
const ENTRY_NUMBER = pattern`^(?:week|session|day|round) \d+$`;
const CLOSURE = pattern`\bno school\b|\b(?:is|are|be) closed\b`;
const SIGN_UP_OPENING = pattern`\b(registration|sign-?ups?|enroll?ment|booking)(?: \S+){0,6} opens?\b`;
const HOME_GAME = pattern`\b(?:vs|versus)\b`;
export const OPPONENT = pattern`^(?:vs?\.?|versus|at|@) `;
/** Group 1 names what is cancelled even if it is no event noun, so that the subject line does not. */
const CANCELLED_NOUN = pattern`\b(?:my|our|the) (\w+)(?: on(?: \S+){1,3})? (?:is|are|was|got|\w+ been) cancell?ed\b`;

/** The words of a list line other than its date, its place and who it is for. */
function readFragmentTitle(tokens: Token[], { context, text: documentText }: ProseDocument): string {
  const phrases = listNounPhrases(tokens);
  // Among lines that say "vs Owls", "at Foxes" names the host of an away game.
  const opponent = HOME_GAME.test(documentText) ? phrases[0] : undefined;
  const placeTokens = listPlaces(phrases).flatMap((place) =>
    place.governor === "to" || place === opponent ? [] : place.tokens,
  );
  const isInformative = ({ role, word, text }: Token) =>
    role !== "function" &&
    /^\p{L}/u.test(word) &&
    !hasWord(MESSAGE_WORDS, word) &&
    !DURATION_UNIT.test(word) &&
    findMemberMentions(text, context.members).length === 0;
  const runs = splitRuns(tokens, (token) => !token.date && !placeTokens.includes(token)).filter((run) =>
    run.some(isInformative),
  );
  const [first = [], ...others] = runs;
  const isNumberedEntry = ENTRY_NUMBER.test(joinTokens(first));
  const addition = others.find(
    (run) =>
      OPPONENT.test(joinTokens(run)) ||
      (!hasEventNoun(first) && hasEventNoun(run)) ||
      (isNumberedEntry && run.every(isCapitalized)),
  );
  return `${joinTokens(first)} ${joinTokens(addition ?? [])}`.trim();
}

function readClosureTitle({ text, tokens }: Statement, { senderName }: ProseDocument): string {
  if (/school/i.test(text)) return "No school";
  const subject = listNounPhrases(tokens).find(({ governor }) => governor === "");
  return `${subject?.text ?? senderName} closed`;
}

function readProseTitle({ text, tokens }: Statement, document: ProseDocument): string {
  const title = readSentenceTitle(removeReasonClause(tokens), document);
  const signUpNoun = SIGN_UP_OPENING.exec(text)?.[1];
  if (signUpNoun) {
    const subject = title.replace(/ opens$/i, "") || document.topic;
    return foldText(subject).includes(foldText(signUpNoun))
      ? `${subject} opens`
      : `${signUpNoun} opens for ${subject}`;
  }
  if (title !== "") return title;
  const cancelledNoun = CANCELLED_NOUN.exec(text)?.[1];
  if (cancelledNoun) return cancelledNoun;
  const destination = findDestination(tokens);
  if (destination) return `${destination.text} trip`;
  // With no time and no place, "prices will rise on May 1" is news and not a plan.
  const isPlan = tokens.some(
    ({ date, word }) => date?.when.time ?? (word === "at" || hasWord(PLACE_NOUNS, word)),
  );
  return isPlan && !isChange(text) ? readPredicateTitle(removeReasonClause(tokens)) : "";
}

/** Returns the title that `statement` itself gives, or "". */
export function readOwnTitle(statement: Statement, document: ProseDocument): string {
  const { text, tokens, fields } = statement;
  if (fields.opponent) return OPPONENT.test(fields.opponent) ? fields.opponent : `vs. ${fields.opponent}`;
  if (fields.homeTeam && fields.awayTeam) return `${fields.homeTeam} vs. ${fields.awayTeam}`;
  if (fields.title) return fields.title;
  if (fields.date ?? fields.time) return hasEventNoun(tokens) ? readFragmentTitle(tokens, document) : "";
  if (isFragment(statement)) return readFragmentTitle(tokens, document).replace(REMINDER_LEAD_IN, "");
  if (CLOSURE.test(text)) return readClosureTitle(statement, document);
  return readProseTitle(statement, document);
}
