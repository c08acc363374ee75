// Finds the words of a sentence that say what is to be done.
import { createWordSet, pattern, tagWords } from "../text";
import { ACTION_VERBS, DEMAND_VERBS, VERB_PARTICLES } from "../vocabulary";
import { findClause } from "./clauses";
import { getPrecedingWords, joinTokens, splitRuns, type Token } from "./tokens";
import { isPersonalPronoun } from "./wordRoles";

const MAX_ACTION_WORDS = 10;
const WORDS_BEFORE_ACTION = createWordSet(
  "please, kindly, to, you, must, should, can, could, would, and, also, just, so, him, her, them, child",
);
/** After these words any verb is an order. So is one that starts its clause. */
const ORDER_LEAD_IN = pattern`^(?:so)?$|\b(?:please|kindly|must|should|(?:can|could|would) you|(?:needs?|has|have|sure|remember|forget|try|want) to)$`;
/** These introduce an order, or have the thing that is due as their subject: "books must come back". */
const NON_ACTION_VERBS = createWordSet(
  `arrive, be, believe, come, go, reach, do, don't, forget, hope, imagine, join, let, like, need, note, remember, see,
  thank, try, want`,
);
const ACTION_END_WORDS = createWordSet(`
  by, before, prior, no, so, if, when, because, as, is, are, will, using, via, through, within, until, earliest,
  asap`);
const SUBJECT_END_WORDS = createWordSet(
  "due, deadline, back, no, by, before, prior, that, who, closes, close, expires, expire, expiration, ends, valid",
);
const DEADLINE_WORDS = createWordSet("date, reminder, friendly, note, later");
const OBJECT_PRONOUNS = createWordSet("it, that, them, these, those");
const PARTICLE_WORDS = createWordSet(VERB_PARTICLES);

/** Finds one of ACTION_VERBS that is addressed to the reader. */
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

/** True for the verbs of "please remit" and "get me". */
function hasImperativeForm(tokens: Token[], verb: Token): boolean {
  if (tokens[tokens.indexOf(verb) + 1]?.word === "me")
    return !verb.tags.has("PastTense") && !verb.tags.has("Gerund");
  return verb.tags.has("Infinitive") && ORDER_LEAD_IN.test(getPrecedingWords(tokens, verb, 2));
}

/** Finds a verb that only the tagger and its position mark as an order: "please remit payment". */
export function findImperativeVerb(tokens: Token[]): Token | undefined {
  return tokens.find(
    (token, index) =>
      token.role === "verb" &&
      !NON_ACTION_VERBS.has(token.word) &&
      hasImperativeForm(tokens, token) &&
      // In "Display boards are due", the tagger takes the first noun for a verb.
      !(
        index === 0 &&
        findClause(tokens, token).some(
          ({ word, tags }) => word === "due" || tags.has("Modal") || tags.has("Copula"),
        )
      ),
  );
}

/** Returns the active form of the "be turned in" of "forms must be turned in". */
export function readPassiveVerb(tokens: Token[]): string | undefined {
  const index = tokens.findIndex(({ word }) => word === "be");
  const [participle, next] = index < 0 ? [] : tokens.slice(index + 1);
  const root = participle && tagWords(`we have ${participle.word} it`)[2]?.root;
  if (!root || !ACTION_VERBS.has(root)) return undefined;
  return next && PARTICLE_WORDS.has(next.word) ? `${root} ${next.word}` : root;
}

/** The verb and its object: "return the signed slip". */
export function readAction(tokens: Token[], verb: Token): string {
  const clause = findClause(tokens, verb);
  const rest = clause.slice(clause.indexOf(verb)).slice(0, MAX_ACTION_WORDS);
  const [action = []] = splitRuns(rest, ({ date, word }) => !date && !ACTION_END_WORDS.has(word));
  return joinTokens(action.slice(0, action.findLastIndex(({ word }) => word !== "your") + 1));
}

/** In "the office needs the form", the subject is who asks. What is due is the object, or comes before an "it". */
function omitRequester(tokens: Token[]): Token[] {
  const verbIndex = tokens.findIndex(({ word }) => DEMAND_VERBS.has(word));
  const object = tokens.slice(verbIndex + 1);
  const firstWord = object[0]?.word ?? "";
  const lacksObject = firstWord === "" || firstWord === "to" || SUBJECT_END_WORDS.has(firstWord);
  return lacksObject || OBJECT_PRONOUNS.has(firstWord) ? tokens : object;
}

/** What is due: the "Health forms" of "Health forms must be in by Friday" and of "The deadline for health forms". */
export function readSubject(tokens: Token[]): string {
  const isSubjectWord = (token: Token) =>
    token.role !== "verb" && !token.date && !SUBJECT_END_WORDS.has(token.word) && !isPersonalPronoun(token);
  const isInformative = ({ role, word, tags }: Token) =>
    role === "content" && /\p{L}/u.test(word) && !DEADLINE_WORDS.has(word) && !tags.has("Adjective");
  const runs = splitRuns(omitRequester(tokens), isSubjectWord).filter((run) => run.some(isInformative));

  const cueIndex = tokens.findIndex(({ word }) => word !== "that" && SUBJECT_END_WORDS.has(word));
  const verbIndex = tokens.slice(0, cueIndex).findLastIndex(({ role }) => role === "verb");
  // In "forms went home and are due", two verbs share the subject of the first.
  const subjectVerbIndex =
    tokens[verbIndex - 1]?.word === "and"
      ? tokens.findIndex(({ role }, index) => index > 0 && role === "verb")
      : verbIndex;
  const hasPronounObject = verbIndex > 0 && OBJECT_PRONOUNS.has(tokens[verbIndex + 1]?.word ?? "");
  const predicateIndex = verbIndex < 0 ? cueIndex : subjectVerbIndex;
  const subject =
    runs.findLast(
      ([first]) =>
        first &&
        !hasPronounObject &&
        !first.tags.has("Preposition") &&
        tokens.indexOf(first) < predicateIndex,
    ) ??
    runs[0] ??
    [];
  return joinTokens(subject.slice(subject.findIndex(({ role }) => role === "content")));
}

/** Drops the clauses around the one with the date: "[I am ordering shirts, so] send sizes by Friday [we are late]". */
export function findRequestClause(tokens: Token[]): Token[] {
  const dateIndex = tokens.findLastIndex(({ date }) => date?.when.day);
  const startIndex = tokens.findLastIndex((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const followsBreak = /^(?:so|but)$/.test(token.word)
      ? previous?.endsPhrase === true || next?.role !== "content"
      : previous?.separator.includes(";");
    return index < dateIndex && followsBreak;
  });
  const nextToken = tokens[dateIndex + 1];
  const followsVerb = tokens.slice(0, dateIndex + 1).some(({ role }) => role === "verb");
  const endsAtDate = followsVerb && nextToken !== undefined && isPersonalPronoun(nextToken);
  return tokens.slice(Math.max(0, startIndex), endsAtDate ? dateIndex + 1 : undefined);
}
