import { getWeekday, type SourceBox } from "@wrenhouse/domain";
import { pattern, type ReadingContext } from "../text";
import { isChange } from "./changes";
import { findClause } from "./clauses";
import { groupFields, type FieldBlock, type Fields } from "./labelledFields";
import type { TextBlock } from "./textBlock";
import { tokenizeSentences } from "./tokenizer";
import { getPrecedingWords, joinTokens, type Token } from "./tokens";
import { isPersonalPronoun } from "./wordRoles";

/** A clause, list line or record that is about at most one date. */
export interface Statement {
  text: string;
  tokens: Token[];
  /** The tokens of the whole sentence, of which `tokens` may be one clause. */
  sentence: Token[];
  fields: Fields;
  /** The whole sentence or record, as written. */
  rawText: string;
  sourceBoxes: SourceBox[];
  isHeading: boolean;
  isTableRow: boolean;
  paragraphIndex: number;
}

/**
 * Reading is quadratic in a sentence's length, so text goes in chunks that end at a sentence or word if they
 * can.
 */
const TEXT_CHUNK = /.{1,1000}$|.{1,1000}\p{Ll}{4}[.!?] |.{1,1000} |.{1,1000}/gsu;
const CLAUSE_CONJUNCTION = pattern`^(?:and|but|then|while|so|followed|with)$`;
const REASON_CUE = pattern`^(?:because|due to|owing to)\b`;
const RANGE_END_CUE = pattern`\b(?:until|till|through|thru|ends?|ending|returning)(?: on)?$`;

export function hasDay({ date }: Token): boolean {
  return date?.when.day !== undefined && date.when.daySource !== "period";
}

export function isDated({ tokens }: Statement): boolean {
  return tokens.some(hasDay);
}

export function findDayClause({ tokens }: Statement): Token[] {
  const dayToken = tokens.findLast(hasDay);
  return dayToken ? findClause(tokens, dayToken) : tokens;
}

export function isRangeEnd(tokens: Token[], token: Token): boolean {
  return RANGE_END_CUE.test(getPrecedingWords(tokens, token, 2));
}

/** Whether `statement` is a line such as "May 3 – Bake sale", as opposed to a sentence. */
export function isFragment({ tokens, isTableRow }: Statement): boolean {
  const startsWithDate = tokens[0]?.date !== undefined && /[-–—:]/.test(tokens[0].separator);
  const hasPronoun = tokens.some((token) => isPersonalPronoun(token) || /^t?here's$/.test(token.word));
  return !hasPronoun && (startsWithDate || isTableRow || tokens.every(({ role }) => role !== "verb"));
}

/** In "No choir on Friday because of the concert", the reason names another event. */
export function removeReasonClause(tokens: Token[]): Token[] {
  const reasonIndex = tokens.findIndex((_, index) =>
    REASON_CUE.test(joinTokens(tokens.slice(index, index + 2))),
  );
  if (reasonIndex === 0) return tokens.slice(tokens.findIndex(({ endsPhrase }) => endsPhrase) + 1);
  return reasonIndex > tokens.findLastIndex(({ date }) => date) ? tokens.slice(0, reasonIndex) : tokens;
}

/**
 * Returns the index at which the clause of the day at `dayIndex` starts, given the index of the previous day.
 */
function findClauseStart(tokens: Token[], previousDayIndex: number, dayIndex: number): number {
  const between = tokens.slice(previousDayIndex, dayIndex);
  const isConjunction = (token: Token | undefined) => CLAUSE_CONJUNCTION.test(token?.word ?? "");
  const offsetsByStrength = [
    between.findIndex(
      (token, index) =>
        token.separator.includes(";") || (token.endsPhrase && isConjunction(between[index + 1])),
    ),
    between.findIndex((_, index) => between[index + 1]?.word === "and"),
    between.findLastIndex((token) => token.endsPhrase),
  ];
  return previousDayIndex + 1 + (offsetsByStrength.find((offset) => offset >= 0) ?? 0);
}

/** As in "Saturday's workshop (March 13)". */
function isSameDayRestated(previous: Token | undefined, token: Token): boolean {
  const [first, second] = [previous?.date?.when, token.date?.when];
  if (!first?.day || !second?.day || first.daySource === second.daySource) return false;
  return getWeekday(first.day) === getWeekday(second.day) && !(first.time && second.time);
}

function splitClauses(tokens: Token[]): Token[][] {
  if (isChange(joinTokens(tokens))) return [tokens];
  const dayIndexes = tokens
    .filter((token) => hasDay(token) && !isRangeEnd(tokens, token))
    .filter((token, index, dayTokens) => !isSameDayRestated(dayTokens[index - 1], token))
    .map((token) => tokens.indexOf(token));
  const startIndexes = dayIndexes
    .slice(1)
    .map((dayIndex, index) => findClauseStart(tokens, dayIndexes[index] ?? 0, dayIndex));
  return [0, ...startIndexes].map((startIndex, index) => tokens.slice(startIndex, startIndexes[index]));
}

function getReadableText({ text, cells, fields }: FieldBlock): string {
  if (!fields) return cells?.filter(Boolean).join(" | ") ?? text;
  const { weekday, date, time, endTime, due } = fields;
  if (due) return `Due ${due}`;
  return [weekday, date, time, endTime && `until ${endTime}`].filter(Boolean).join(", ");
}

export function splitStatements(blocks: TextBlock[], context: ReadingContext): Statement[] {
  let paragraphIndex = 0;
  return groupFields(blocks).flatMap((block) => {
    const { fields, sourceBoxes = [], isHeading = false } = block;
    const isTableRow = block.cells !== undefined;
    if (!block.isAttached) paragraphIndex += 1;
    const sentences = (getReadableText(block).match(TEXT_CHUNK) ?? []).flatMap((chunk) =>
      tokenizeSentences(chunk, context),
    );
    return (fields ? [sentences.flat()] : sentences).flatMap((sentence) => {
      const finalPunctuation = sentence.at(-1)?.separator.trim() ?? "";
      const sentenceText = joinTokens(sentence).replace(/\.$/, "") + finalPunctuation;
      const rawText = fields || sentences.length === 1 ? block.text : sentenceText;
      const shared = {
        sentence,
        fields: fields ?? {},
        rawText,
        sourceBoxes,
        isHeading,
        isTableRow,
        paragraphIndex,
      };
      return splitClauses(sentence).map((tokens) => ({ ...shared, tokens, text: joinTokens(tokens) }));
    });
  });
}
