import { findMemberMentions } from "../names";
import { hasWord, pattern, toAlternation } from "../text";
import { MESSAGE_WORDS } from "../vocabulary";
import { findDestination, listNounPhrases, listPlaces, hasEventNoun } from "./nounPhrases";
import type { ProseDocument } from "./passage";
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
export const OPPONENT = pattern`^(?:vs?\.?|versus|at|@) `;

/** The words of a list line other than its date, its place and who it is for. */
function readFragmentTitle(tokens: Token[], { context }: ProseDocument): string {
  const placeTokens = listPlaces(listNounPhrases(tokens)).flatMap((place) =>
    place.governor === "to" ? [] : place.tokens,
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
  if (signUpNoun)
    return title.includes(signUpNoun)
      ? `${title} opens`
      : `${signUpNoun} opens for ${title || document.topic}`;
  const destination = findDestination(tokens);
  return title === "" && destination ? `${destination.text} trip` : title;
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
