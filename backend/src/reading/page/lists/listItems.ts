import { findMemberIds } from "../../names";
import type { ReadingContext } from "../../text";
import { namesProduct } from "../../vocabulary";
import { getMedian, groupColumns, groupRows } from "../layout/bounds";
import { estimateFontSize, joinFragments, joinTexts, mergeSegments, type Segment } from "../layout/segments";
import { readListHeading, type ListScope } from "./listHeadings";
import { hasListMarker, isNumbered, joinWrappedItems, removeMarker, startsWithVerb } from "./listLines";

const MIN_TITLE_PROMINENCE = 1.25;
const COUNT_AND_UNIT = /^\d[\d./]* ?\p{L}+$/u;

/** One entry of a list, without its bullet or number. */
export interface ListItem extends Segment {
  scope: ListScope;
}

export function isMajority<T>(items: readonly T[], predicate: (item: T) => boolean): boolean {
  return items.filter(predicate).length > items.length / 2;
}

/** A first line is a title if it differs from the rest in marker, letter case or size. */
function isTitle(line: Segment, rest: Segment[], context: ReadingContext): boolean {
  const { text } = line;
  if (readListHeading(text, context) ?? text.endsWith(":")) return true;
  if (rest.length < 2 || hasListMarker(text) || startsWithVerb(text) || namesProduct(text)) return false;
  if (findMemberIds(text, context.members).length > 0) return false;
  return (
    isMajority(rest, (other) => hasListMarker(other.text)) ||
    (/^\p{Lu}/u.test(text) && isMajority(rest, (other) => /^\p{Ll}/u.test(other.text))) ||
    (text === text.toUpperCase() && isMajority(rest, (other) => /\p{Ll}{2}/u.test(other.text))) ||
    estimateFontSize(line) > MIN_TITLE_PROMINENCE * getMedian(rest.map(estimateFontSize))
  );
}

/** Columns of items are separate lists. A column of names, days or amounts describes the items beside it. */
function splitLists(segments: Segment[], context: ReadingContext): Segment[][] {
  const isAttribute = ({ text }: Segment) =>
    readListHeading(text, context) !== undefined || (COUNT_AND_UNIT.test(text) && !namesProduct(text));
  const columns = groupColumns(segments);
  const areSeparate = columns.every(
    (column) => column.length > 1 && !isMajority(column.slice(1), isAttribute),
  );
  return (areSeparate ? columns : [segments]).map((list) =>
    groupRows(list).map((cells) => ({ ...mergeSegments(cells), text: joinTexts(cells, " - ") })),
  );
}

function readItems(lines: Segment[], pageScope: ListScope, context: ReadingContext): ListItem[] {
  const isNumberedList = isNumbered(lines);
  const items: ListItem[] = [];
  let scope = pageScope;
  for (const line of joinWrappedItems(lines)) {
    const text = removeMarker(line.text, isNumberedList);
    const hasMarker = text !== line.text;
    const heading = hasMarker ? undefined : readListHeading(text, context);
    if (heading ?? text.endsWith(":")) scope = { ...scope, ...heading };
    else items.push({ ...line, text, scope });
  }
  return items;
}

/** Finds the items of one or more lists, each with what the headings above it say. */
export function findListItems(fragments: Segment[], context: ReadingContext): ListItem[] {
  const segments = joinFragments(fragments).filter(({ text }) => /\p{L}{2}/u.test(text));
  const [firstRow = [], ...otherRows] = groupRows(segments);
  const [title] =
    firstRow.length === 1 ? firstRow.filter((line) => isTitle(line, otherRows.flat(), context)) : [];
  const pageScope = (title && readListHeading(title.text, context)) ?? {};
  const body = segments.filter((segment) => segment !== title);
  return splitLists(body, context).flatMap((lines) => readItems(lines, pageScope, context));
}
