import { parseShoppingLine, type Proposal } from "@wrenhouse/domain";
import {
  buildTaskPayload,
  findDatePhrases,
  listDateWarnings,
  mergeWhens,
  removeDatePhrases,
} from "../../dates";
import { findMemberMentions, type MemberMention } from "../../names";
import { cleanTitle, removeSpans, type ReadingContext } from "../../text";
import { namesEvent, namesProduct } from "../../vocabulary";
import { describeSource, type Segment } from "../layout/segments";
import { readListHeading } from "./listHeadings";
import { findListItems, isMajority, type ListItem } from "./listItems";
import { startsWithVerb } from "./listLines";

const POINTS = /\(?\b(\d{1,3}) ?(?:points?|pts?|stars?)\b\)?/i;

/** A name assigns the task if it leads the line, or is set off at its end. In "call Sam" it does not. */
function findAssignee(text: string, context: ReadingContext): MemberMention | undefined {
  return findMemberMentions(text, context.members).find(({ startIndex, endIndex, isPossessive }) => {
    const isSetOff = /[-–—(:>@=,] ?$/.test(text.slice(0, startIndex)) && !/\w/.test(text.slice(endIndex));
    return !isPossessive && (startIndex === 0 || isSetOff);
  });
}

function parseTaskLine(text: string, context: ReadingContext) {
  const unscoredText = text.replace(POINTS, "");
  const datePhrases = findDatePhrases(unscoredText, context);
  const undatedText = removeDatePhrases(unscoredText, datePhrases);
  const assignee = findAssignee(undatedText, context);
  return {
    title: cleanTitle(removeSpans(undatedText, assignee ? [assignee] : [])),
    whens: datePhrases.map(({ when }) => when),
    assigneeId: assignee?.memberId,
    points: Number(POINTS.exec(text)?.[1] ?? 0),
  };
}

function proposeTask(item: ListItem, context: ReadingContext): Proposal {
  const { whens, assigneeId = item.scope.assigneeId, ...fields } = parseTaskLine(item.text, context);
  const when = mergeWhens(whens.some(({ day }) => day) ? whens : [...whens, item.scope.when ?? {}]);
  return {
    kind: "task",
    payload: buildTaskPayload({ ...fields, when, assigneeId }, context),
    ...describeSource([item], "title", listDateWarnings(when, "dueAt", context)),
  };
}

function proposeShoppingItems(item: ListItem): Proposal[] {
  const parts = item.text.split(/, ?/);
  return (parts.every(namesProduct) ? parts : [item.text]).map((text) => ({
    kind: "shopping",
    payload: { ...parseShoppingLine(text) },
    ...describeSource([item], "name"),
  }));
}

function isProduct({ text }: ListItem): boolean {
  return namesProduct(text) && !startsWithVerb(text);
}

function isAction({ text }: ListItem, context: ReadingContext): boolean {
  return startsWithVerb(parseTaskLine(text, context).title);
}

/** A flyer's text is often imperative too, but it has a line with only a time, or only an event's date. */
function announcesEvent(fragments: Segment[], context: ReadingContext): boolean {
  const whens = fragments.map(({ text }) => readListHeading(text, context)?.when ?? {});
  const hasEventName = fragments.some(({ text }) => namesEvent(text) && !startsWithVerb(text));
  return whens.some(({ time, daySource }) => time?.isExact || (daySource === "date" && hasEventName));
}

/** Whether most lines are things to do or to buy, or stand under a heading that says so. */
export function isList(fragments: Segment[], context: ReadingContext): boolean {
  const items = findListItems(fragments, context);
  if (isMajority(items, ({ scope }) => scope.kind !== undefined)) return true;
  if (announcesEvent(fragments, context)) return false;
  return isMajority(items, (item) => isProduct(item) || isAction(item, context));
}

/** Reads a to-do list, a chore chart or a shopping list. Checked and crossed-out items are left out. */
export function readList(fragments: Segment[], context: ReadingContext): Proposal[] {
  const items = findListItems(fragments, context).filter(
    ({ isCrossedOut, isChecked }) => !isCrossedOut && !isChecked,
  );
  const isShoppingList = isMajority(items, (item) => isProduct(item) && !isAction(item, context));
  return items.flatMap((item) => {
    const kind = item.scope.kind ?? (isShoppingList && !isAction(item, context) ? "shopping" : "task");
    return kind === "shopping" ? proposeShoppingItems(item) : proposeTask(item, context);
  });
}
