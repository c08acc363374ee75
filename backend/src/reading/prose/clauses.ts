import { createWordSet } from "../text";
import type { Token } from "./tokens";
import { isAuxiliary, isPersonalPronoun } from "./wordRoles";

const CLAUSE_CONJUNCTIONS = createWordSet("although, because, but, so, though, unless, while");
/** These also join nouns or govern them, so they start a clause only after a comma, or before a pronoun or an auxiliary. */
const AMBIGUOUS_CONJUNCTIONS = createWordSet("and, once, or, since, until");

function startsClause(tokens: Token[], index: number): boolean {
  const [token, next] = tokens.slice(index, index + 2);
  if (!token || !next) return false;
  if (CLAUSE_CONJUNCTIONS.has(token.word)) return true;
  const followsPunctuation = tokens[index - 1]?.endsPhrase === true;
  if (AMBIGUOUS_CONJUNCTIONS.has(token.word))
    return followsPunctuation || isPersonalPronoun(next) || isAuxiliary(next);
  return followsPunctuation && isPersonalPronoun(token);
}

/** Returns the clause of a run-on sentence that holds `token`, starting at its conjunction. */
export function findClause(tokens: Token[], token: Token): Token[] {
  const tokenIndex = tokens.indexOf(token);
  const startIndexes = [...tokens.keys()].filter((index) => startsClause(tokens, index));
  return tokens.slice(
    startIndexes.findLast((index) => index <= tokenIndex),
    startIndexes.find((index) => index > tokenIndex),
  );
}
