import { MONTH } from "../dates/calendarDays";
import {
  capitalize,
  cleanTitle,
  containsWord,
  createWordSet,
  foldText,
  hasWord,
  pattern,
  splitWords,
  toAlternation,
} from "../text";
import {
  ACTION_VERBS,
  BILL_NOUN,
  DEMAND_VERBS,
  MESSAGE_WORDS,
  namesEvent,
  PAPERWORK_NOUNS,
  PAYMENT_NOUNS,
  RENEWABLE_NOUNS,
} from "../vocabulary";
import { listContextTitles } from "./contextTitles";
import { listNounPhrases } from "./nounPhrases";
import type { Passage, ProseDocument } from "./passage";
import {
  findActionVerb,
  findRequestClause,
  findImperativeVerb,
  readAction,
  readPassiveVerb,
  readSubject,
} from "./taskPhrases";
import { measureTitleOverlap } from "./titleOverlap";
import { joinTokens, type Token } from "./tokens";

export const REPLY_CUE = pattern`\b${toAlternation(`
  rsvps?, r\\.s\\.v\\.p, regrets, respond, reply, let(?: \\S+){1,3} know, lmk, (?:i|we) need to know, (?:tell|text|email) me, head ?count,
  get back to`)}\b`;
const SENDER_SUBJECT = "(?:we|i)(?:'re|'ll| are| will)?(?: still| also)?";
const NEED_VERB = toAlternation("need, missing, require, (?:have not|haven't)(?: yet)? received");
const VOLUNTEER_OBJECT = String.raw` your help|(?: \w+){0,2} (?:volunteer|chaperone|helper|driver)s`;
export const MISSING_ITEM_CUE = pattern`\b${SENDER_SUBJECT} ${NEED_VERB}\b(?! to|${VOLUNTEER_OBJECT})`;
const PAPERWORK = pattern`\w (?:${[...PAPERWORK_NOUNS].join("|")})s?$`;
const EXPIRY_CUE = pattern`\b(?:expir(?:es?|ing|ation|y)|ends|lapses?|(?:valid|good) (?:through|until))\b`;
const RETURN_CUE = pattern`\b(?:returned|(?:due|come|be|it|them) back)\b`;
const MONEY = String.raw`[$£€]\d[\d,]*(?:\.\d\d)?`;
const AMOUNT_LABEL = toAlternation(`
  amount due, amount owed, total due, balance due, new balance, total, you owe, bill of, payment of`);
const AMOUNT_DUE = pattern`\b${AMOUNT_LABEL}\W{0,4}(?:is )?(${MONEY})`;
/** "Pay" adds nothing before these. */
const ACT_OF_PAYING = pattern`\b(?:payments?|money)\b| and `;
const OBJECT_PRONOUN = pattern`\b(?:it|them|these|those|yours|one(?= out| in|$))\b`;
const PROPER_FIRST_WORD = pattern`^(?:${MONTH}|\S+'s)\b`;
/** "Sam is due for a checkup" asks for an appointment. */
export const RECALL_CUE = pattern`\b(?:is|are) (?:now )?(?:over)?due for\b`;
/** Words that do not say what a task is about. */
const VAGUE_WORDS = createWordSet(`
  it, them, they, these, those, one, yours, me, following, item, form, online, here, back, in, out, off, early,
  rest,
  today, and, or, remaining, current, final, full, child, spot, order, ordering, sale, entries, submission, last, day`);

function isVague(text: string, ...extraWordLists: ReadonlySet<string>[]): boolean {
  const wordLists = [VAGUE_WORDS, MESSAGE_WORDS, ...extraWordLists];
  return splitWords(text).every(
    ({ folded }) => /^\d/.test(folded) || wordLists.some((list) => hasWord(list, folded)),
  );
}

function mentionsPayment(text: string): boolean {
  return containsWord(text, PAYMENT_NOUNS);
}

/** Whether `text` gives the last day of something that can be renewed. */
export function statesExpiry(text: string): boolean {
  return EXPIRY_CUE.test(text) && containsWord(text, RENEWABLE_NOUNS);
}

/** `phrase` keeps its first capital if it has others, as a name does, or starts with a month or an owner. */
function lowerFirstLetter(phrase: string): string {
  if (PROPER_FIRST_WORD.test(phrase)) return phrase;
  return phrase.replace(/^\p{Lu}(?=\P{Lu}*$)/u, (letter) => letter.toLowerCase());
}

/** "Pay First Bank credit card statement ($35.00)". */
function describeBill({ senderName, topic, text }: ProseDocument): string {
  const amount = AMOUNT_DUE.exec(text)?.[1];
  const payee = senderName || topic;
  const billName = BILL_NOUN.test(topic) || mentionsPayment(topic) ? lowerFirstLetter(topic) : "bill";
  const addedWords = billName.split(" ").filter((word) => !foldText(payee).includes(foldText(word)));
  return `Pay ${[payee, ...addedWords].join(" ")}${amount ? ` (${amount})` : ""}`;
}

function appendTopic(title: string, topic: string): string {
  return foldText(topic).includes(foldText(title)) ? topic : `${cleanTitle(title)} for ${topic}`;
}

function namesThing({ tags }: Token): boolean {
  return !["Actor", "Adjective", "Adverb", "Person", "PhrasalVerb"].some((tag) => tags.has(tag));
}

/** Finds what the "it" or "them" of `clause` stands for: what the words before it ask for, or else name first. */
function findAntecedent({ statement, document }: Passage, clause: Token[]): string | undefined {
  const { sentence, paragraphIndex } = statement;
  const previous = document.statements[document.statements.indexOf(statement) - 1];
  const earlierClauses = [
    sentence.slice(
      0,
      sentence.findIndex((token) => clause.includes(token)),
    ),
    previous?.paragraphIndex === paragraphIndex ? previous.tokens : [],
  ];
  const phrases = earlierClauses
    .flatMap(listNounPhrases)
    .filter(({ text, tokens }) => !isVague(text) && tokens.slice(-1).every(namesThing));
  return (phrases.find(({ governor }) => DEMAND_VERBS.has(governor)) ?? phrases[0])?.text;
}

/** What a task's own words leave unsaid. */
interface TaskSetting {
  document: ProseDocument;
  topic: string;
  /** The event that a payment or a reply is for. */
  occasion: string | undefined;
  antecedent: string | undefined;
}

function describeAction(action: string, { document, topic, occasion, antecedent }: TaskSetting): string {
  const object = action.replace(/^\S+/, "");
  const isPayment = /^pay\b/i.test(action) || mentionsPayment(object.replace(/.* /, ""));
  if (isPayment && isVague(object, PAYMENT_NOUNS))
    return occasion ? appendTopic(action, occasion) : describeBill(document);
  if (!isVague(object, ACTION_VERBS)) {
    const needsTopic = document.topic !== "" && object.trim().search(OBJECT_PRONOUN) === 0;
    return needsTopic ? `${document.topic}: ${capitalize(action)}` : action;
  }
  return OBJECT_PRONOUN.test(action)
    ? action.replace(OBJECT_PRONOUN, () => lowerFirstLetter(antecedent ?? topic))
    : appendTopic(action, topic);
}

function describePayment(subject: string, { document, occasion }: TaskSetting): string {
  const action = ACT_OF_PAYING.test(subject) ? subject : `Pay ${lowerFirstLetter(subject)}`;
  if (!isVague(subject, PAYMENT_NOUNS)) return action;
  return occasion ? `${action} for ${occasion}` : describeBill(document);
}

/** For a clause that names what is due, and no action. */
function describeSubject(subject: string, clause: Token[], { topic }: TaskSetting): string {
  if (isVague(subject)) return appendTopic(subject, topic);
  const text = joinTokens(clause);
  const impliedVerbs: [verb: string, isImplied: boolean][] = [
    ["Send", MISSING_ITEM_CUE.test(text)],
    ["Return", PAPERWORK.test(subject) || RETURN_CUE.test(text)],
    ["Renew", statesExpiry(text)],
  ];
  const verb = readPassiveVerb(clause) ?? impliedVerbs.find(([, isImplied]) => isImplied)?.[0];
  return verb ? `${verb} ${lowerFirstLetter(subject)}` : subject;
}

function describeTask(passage: Passage, eventTitle: string | undefined): string {
  const { statement, document } = passage;
  const [topic = eventTitle ?? document.senderName] = listContextTitles(passage).filter(
    (title) => !isVague(title),
  );
  if (REPLY_CUE.test(statement.text)) return `RSVP for ${eventTitle ?? topic}`;
  if (RECALL_CUE.test(statement.text)) return joinTokens(statement.tokens.filter(({ date }) => !date));

  const clause = findRequestClause(statement.tokens);
  const occasion = eventTitle ?? (namesEvent(topic) && !BILL_NOUN.test(document.text) ? topic : undefined);
  const antecedent = OBJECT_PRONOUN.test(joinTokens(clause)) ? findAntecedent(passage, clause) : undefined;
  const setting = { document, topic, occasion, antecedent };
  const verb = findActionVerb(clause) ?? findImperativeVerb(clause);
  if (verb && !MISSING_ITEM_CUE.test(joinTokens(clause)))
    return describeAction(readAction(clause, verb), setting);

  const statedSubject = statement.fields.title ?? readSubject(clause);
  const amount = clause.find(({ tags }) => tags.has("Money"));
  if (amount && document.isPersonal && isVague(statedSubject)) return `Pay ${amount.text}`;
  const subject = isVague(statedSubject) ? (antecedent ?? statedSubject) : statedSubject;
  const isPayment = mentionsPayment(subject || document.text) && !EXPIRY_CUE.test(statement.text);
  return isPayment ? describePayment(subject, setting) : describeSubject(subject, clause, setting);
}

export function readTaskTitle(passage: Passage, eventTitle: string | undefined): string {
  const { isPersonal, topic } = passage.document;
  const title = cleanTitle(describeTask(passage, eventTitle));
  // A person's request leans on the subject line: "Get those to me by Friday".
  const needsTopic =
    isPersonal &&
    title !== "" &&
    !REPLY_CUE.test(title) &&
    !isVague(topic) &&
    measureTitleOverlap(title, topic) === 0;
  return needsTopic ? cleanTitle(`${topic}: ${title}`) : title;
}
