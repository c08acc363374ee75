import {
  cleanTitle,
  containsWord,
  createWordSet,
  foldText,
  hasWord,
  pattern,
  splitWords,
  toAlternation,
} from "../text";
import { ACTION_VERBS, MESSAGE_WORDS, namesEvent, PAPERWORK_NOUNS, PAYMENT_NOUNS } from "../vocabulary";
import { listContextTitles } from "./contextTitles";
import type { Passage, ProseDocument } from "./passage";
import { joinTokens, splitRuns, type Token } from "./tokens";

const MAX_ACTION_WORDS = 10;
const REPLY_CUE = pattern`\b(?:rsvps?|r\.s\.v\.p|regrets|respond|reply|let(?: \S+){1,3} know|head ?count)\b`;
const SENDER_SUBJECT = "(?:we|i)(?:'re|'ll| are| will)?(?: still| also)?";
const NEED_VERB = toAlternation("need, missing, require, (?:have not|haven't)(?: yet)? received");
const VOLUNTEER_OBJECT = String.raw` your help|(?: \w+){0,2} (?:volunteer|chaperone|helper|driver)s`;
export const MISSING_ITEM_CUE = pattern`\b${SENDER_SUBJECT} ${NEED_VERB}\b(?! to|${VOLUNTEER_OBJECT})`;
const PAPERWORK = pattern`\w (?:${[...PAPERWORK_NOUNS].join("|")})s?$`;
const EXPIRY_CUE = pattern`\bexpires?\b`;
const RETURN_CUE = pattern`\b(?:returned|(?:due|come|be) back)\b`;
const MONEY = String.raw`[$£€]\d[\d,]*(?:\.\d\d)?`;
const AMOUNT_LABEL = toAlternation(`
  amount due, total due, balance due, new balance, total, bill of, payment of`);
const AMOUNT_DUE = pattern`\b${AMOUNT_LABEL}\W{0,4}(?:is )?(${MONEY})`;
const WORDS_BEFORE_ACTION = createWordSet(
  "please, kindly, to, you, must, should, can, could, would, and, also, just, so, him, her, them, child",
);
const ACTION_END_WORDS = createWordSet(`
  by, before, no, so, if, when, because, as, is, are, will, using, via, through, within, until, earliest,
  asap`);
const SUBJECT_END_WORDS = createWordSet(
  "due, deadline, back, no, by, before, that, closes, close, expires, expire, ends",
);
const RENEWABLE_NOUNS = createWordSet(`
  card, certificate, coverage, insurance, lease, licence, license, membership, pass, passport, permit, plan,
  policy, prescription, registration, subscription, warranty`);
const DEADLINE_WORDS = createWordSet("date, reminder, friendly, note, later");
/** Words that do not say what a task is about. */
const VAGUE_WORDS = createWordSet(`
  it, them, they, these, those, one, yours, following, item, form, online, here, back, in, out, off, early,
  today, and, or, remaining, current, final, full, child, spot, order, last, day`);

/** Finds a verb that is addressed to the reader. */
export function findActionVerb(tokens: Token[]): Token | undefined {
  return tokens.find((token, index) => {
    if (!ACTION_VERBS.has(token.word)) return false;
    const previous = tokens[index - 1];
    if (previous && !previous.endsPhrase) return WORDS_BEFORE_ACTION.has(previous.word);
    // "Order forms are due" and "Book Fair" start with a noun.
    const followingTokens = tokens.slice(index + 1);
    const boundary = followingTokens.find(({ role, word }) => role !== "content" && word !== "up");
    return boundary !== undefined && boundary.role !== "verb" && boundary.word !== "due" && !token.endsPhrase;
  });
}

function isVague(text: string, ...extraWordLists: ReadonlySet<string>[]): boolean {
  const wordLists = [VAGUE_WORDS, MESSAGE_WORDS, ...extraWordLists];
  return splitWords(text).every(
    ({ folded }) => /^\d/.test(folded) || wordLists.some((list) => hasWord(list, folded)),
  );
}

function mentionsPayment(text: string): boolean {
  return containsWord(text, PAYMENT_NOUNS);
}

/** The verb and its object: "return the signed slip". */
function readAction(tokens: Token[], verb: Token): string {
  const rest = tokens.slice(tokens.indexOf(verb)).slice(0, MAX_ACTION_WORDS);
  const [action = []] = splitRuns(rest, ({ date, word }) => !date && !ACTION_END_WORDS.has(word));
  return joinTokens(action.slice(0, action.findLastIndex(({ word }) => word !== "your") + 1));
}

/**
 * What is due: the "Health forms" of "Health forms must be in by Friday" and of "The deadline for health
 * forms".
 */
function readSubject(tokens: Token[]): string {
  const isSubjectWord = ({ role, word }: Token) =>
    role !== "verb" && role !== "date" && !SUBJECT_END_WORDS.has(word);
  const isInformative = ({ role, word }: Token) =>
    role === "content" && /\p{L}/u.test(word) && !DEADLINE_WORDS.has(word);
  const runs = splitRuns(tokens, isSubjectWord).filter((run) => run.some(isInformative));

  const cueIndex = tokens.findIndex(({ word }) => word !== "that" && SUBJECT_END_WORDS.has(word));
  const verbIndex = tokens.slice(0, cueIndex).findLastIndex(({ role }) => role === "verb");
  const predicateIndex = verbIndex < 0 ? cueIndex : verbIndex;
  const subject =
    runs.findLast(
      ([first]) => first && !first.tags.has("Preposition") && tokens.indexOf(first) < predicateIndex,
    ) ??
    runs[0] ??
    [];
  return joinTokens(subject.slice(subject.findIndex(({ role }) => role === "content")));
}

function describeBill({ senderName, topic, text }: ProseDocument): string {
  const amount = AMOUNT_DUE.exec(text)?.[1];
  const payee = senderName || topic;
  return `Pay ${payee}${mentionsPayment(payee) ? "" : " bill"}${amount ? ` (${amount})` : ""}`;
}

function appendTopic(title: string, topic: string): string {
  return foldText(topic).includes(foldText(title)) ? topic : `${cleanTitle(title)} for ${topic}`;
}

/** `subject` keeps its first capital only if it has others, as a name does. */
function prependVerb(verb: string, subject: string): string {
  return `${verb} ${subject.replace(/^\p{Lu}(?=\P{Lu}*$)/u, (letter) => letter.toLowerCase())}`;
}

function describeTask(passage: Passage, eventTitle: string | undefined): string {
  const { statement, document } = passage;
  const { tokens, text, fields } = statement;
  const [topic = eventTitle ?? document.senderName] = listContextTitles(passage).filter(
    (title) => !isVague(title),
  );
  if (REPLY_CUE.test(text)) return `RSVP for ${eventTitle ?? topic}`;

  const verb = findActionVerb(tokens);
  if (verb && !MISSING_ITEM_CUE.test(text)) {
    const action = readAction(tokens, verb);
    if (!isVague(action, ACTION_VERBS)) return action;
    if (verb.word === "pay" && !eventTitle) return describeBill(document);
    const pronoun = /\b(it|them|these|yours)\b/i;
    return pronoun.test(action) ? action.replace(pronoun, () => topic) : appendTopic(action, topic);
  }

  const subject = fields.title ?? readSubject(tokens);
  const isPayment = subject === "" ? mentionsPayment(document.text) : mentionsPayment(subject);
  if (isPayment && !isVague(subject, PAYMENT_NOUNS))
    return / and /.test(subject) ? subject : `Pay ${subject}`;
  const purpose = eventTitle ?? (namesEvent(topic) ? topic : undefined);
  if (isPayment) return purpose ? `Pay ${subject} for ${purpose}` : describeBill(document);
  if (MISSING_ITEM_CUE.test(text) && !isVague(subject)) return `Send ${subject}`;
  if (PAPERWORK.test(subject) || (RETURN_CUE.test(text) && !isVague(subject)))
    return prependVerb("Return", subject);
  if (EXPIRY_CUE.test(text) && containsWord(subject, RENEWABLE_NOUNS)) return prependVerb("Renew", subject);
  return isVague(subject) ? appendTopic(subject, topic) : subject;
}

export function readTaskTitle(passage: Passage, eventTitle: string | undefined): string {
  return cleanTitle(describeTask(passage, eventTitle));
}
