import {
  addDays,
  createDayRange,
  formatCount,
  formatShoppingItem,
  groupOpenItemsByAisle,
  hasEnded,
  isAdult,
  MEALS,
  toInstant,
  type DayRange,
} from "@wrenhouse/domain";
import type { Question } from "../../../reading/speech/intents";
import { capitalize } from "../../../reading/text";
import { memberRules } from "../../family/memberRules";
import { shoppingItemRules } from "../../meals/shoppingItemRules";
import { listVisibleRecords } from "../../records/recordQueries";
import {
  describeDay,
  describeEntry,
  describeRange,
  formatNames,
  labelEntry,
} from "../entries/describeEntries";
import { findEntries, getStatedRange } from "../entries/findEntries";
import type { Entry } from "../entries/listEntries";
import { formatList, type Outcome, type Turn } from "../turn";

/** A reply may be read aloud, so a list stops once it is this long. */
const MAX_LIST_LENGTH = 520;
const UPCOMING_DAY_COUNT = 7;

export function buildListAnswer<E extends Pick<Entry, "link">>(
  heading: string,
  entries: E[],
  formatLine: (entry: E) => string,
): Outcome {
  const lines: string[] = [];
  for (const entry of entries) {
    const line = `• ${formatLine(entry)}`;
    if (lines.length > 0 && lines.join("").length + line.length > MAX_LIST_LENGTH) break;
    lines.push(line);
  }
  const remainder = entries.length > lines.length ? [`and ${entries.length - lines.length} more.`] : [];
  return {
    reply: [`${heading}:`, ...lines, ...remainder].join("\n"),
    links: entries.slice(0, lines.length).map(({ link }) => link),
  };
}

function getOnlyDay(range: DayRange | undefined) {
  return range && addDays(range.from, 1) === range.to ? range.from : undefined;
}

function describeOwners(turn: Turn, { memberIds }: Question, isPersonal: boolean): string {
  if (isPersonal) return " for you";
  return memberIds.length > 0 ? ` for ${formatNames(turn, memberIds)}` : "";
}

function isForSpeaker({ caller }: Turn, { memberIds }: Entry): boolean {
  return memberIds.length === 0 || memberIds.includes(caller.member.id);
}

export function answerSchedule(turn: Turn, question: Question): Outcome {
  const { aspect, when, isAboutSpeaker } = question;
  const statedRange = getStatedRange(turn, when);
  const range = statedRange ?? createDayRange(turn.today, aspect === "availability" ? 1 : UPCOMING_DAY_COUNT);
  const reference =
    statedRange || aspect === "next"
      ? question
      : { ...question, when: { day: range.from, lastDay: addDays(range.to, -1) } };
  // "My calendar" is the family's, but "am I free" and "my next appointment" are the speaker's own.
  const isPersonal =
    isAboutSpeaker && (aspect === "availability" || aspect === "next") && question.memberIds.length === 0;
  const entries = findEntries(turn, reference, ["event"]).filter(
    (entry) =>
      (!isPersonal || isForSpeaker(turn, entry)) &&
      (statedRange !== undefined || !hasEnded({ end: entry.end }, toInstant(turn.context.referenceMs))),
  );

  const [firstEntry] = entries;
  const period = `${when.time || when.dayPeriod ? "at that time " : ""}${describeRange(turn, range)}`;
  if (!firstEntry)
    return {
      reply: `Nothing is on the calendar${describeOwners(turn, question, isPersonal)} ${period}.`,
    };
  if (aspect === "next" || entries.length === 1)
    return { reply: describeEntry(turn, firstEntry), links: [firstEntry.link] };
  const heading = statedRange ? capitalize(describeRange(turn, range)) : "Coming up";
  return buildListAnswer(heading, entries, (entry) => {
    const location = aspect === "where" && entry.location ? `, at ${entry.location}` : "";
    return labelEntry(turn, entry, getOnlyDay(range)) + location;
  });
}

export function answerToDos(turn: Turn, question: Question, kind: "task" | "reminder"): Outcome {
  const range = getStatedRange(turn, question.when);
  const isPersonal = question.isAboutSpeaker && question.memberIds.length === 0;
  const entries = findEntries(turn, question, [kind]).filter(
    (entry) => !isPersonal || isForSpeaker(turn, entry),
  );
  const scope = `${describeOwners(turn, question, isPersonal)}${range ? ` ${describeRange(turn, range)}` : ""}`;
  if (entries.length === 0) {
    // "What do I have to do today?" may as well mean the calendar.
    const schedule = range && answerSchedule(turn, question);
    const reply = `No ${kind}s are left${scope}.`;
    return schedule?.links ? { ...schedule, reply: `${reply}\n${schedule.reply}` } : { reply };
  }
  return buildListAnswer(`${formatCount(entries.length, kind)} left${scope}`, entries, (entry) =>
    labelEntry(turn, entry, getOnlyDay(range)),
  );
}

export function answerMeals(turn: Turn, question: Question): Outcome {
  const when = { day: question.when.day ?? turn.today, lastDay: question.when.lastDay };
  const getMealIndex = ({ fields }: Entry) => MEALS.findIndex((meal) => meal === fields.meal);
  const entries = findEntries(turn, { terms: [], memberIds: [], when }, ["meal"])
    .filter(({ fields }) => !question.meal || fields.meal === question.meal)
    .sort(
      (left, right) =>
        (left.start ?? "").localeCompare(right.start ?? "") || getMealIndex(left) - getMealIndex(right),
    );
  const describeMeal = (entry: Entry) =>
    `${capitalize(MEALS[getMealIndex(entry)] ?? "")} ${describeDay(turn, entry.start ?? turn.today)} is ${entry.link.label}`;

  const [firstEntry] = entries;
  const range = { from: when.day, to: addDays(when.lastDay ?? when.day, 1) };
  if (!firstEntry)
    return { reply: `No ${question.meal ?? "meal"} is planned ${describeRange(turn, range)}.` };
  if (entries.length > 1) return buildListAnswer("On the meal plan", entries, describeMeal);
  return { reply: `${describeMeal(firstEntry)}.`, links: [firstEntry.link] };
}

export function answerShoppingList({ caller, today }: Turn): Outcome {
  const entries = groupOpenItemsByAisle(listVisibleRecords(caller, shoppingItemRules), [], today)
    .flatMap((group) => group.items)
    .map((item) => ({ link: { kind: "shopping" as const, id: item.id, label: formatShoppingItem(item) } }));
  if (entries.length === 0) return { reply: "The shopping list is empty." };
  return buildListAnswer(
    `${formatCount(entries.length, "thing")} on the shopping list`,
    entries,
    ({ link }) => link.label,
  );
}

/** A child is told only their own balance. */
export function answerBalances({ caller }: Turn, { memberIds }: Question): Outcome {
  const balances = listVisibleRecords(caller, memberRules)
    .filter((member) => (memberIds.length > 0 ? memberIds.includes(member.id) : !isAdult(member)))
    .filter(({ id }) => isAdult(caller.member) || id === caller.member.id)
    .map(
      ({ id, displayName, pointsBalance }) =>
        `${id === caller.member.id ? "you have" : `${displayName} has`} ${formatCount(pointsBalance, "point")}`,
    );
  if (balances.length > 0) return { reply: `${capitalize(formatList(balances))}.` };
  return {
    reply: isAdult(caller.member) ? "Nobody collects points yet." : "I can only tell you your own points.",
  };
}
