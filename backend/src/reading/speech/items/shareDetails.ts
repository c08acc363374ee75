import { addDays } from "@wrenhouse/domain";
import { ORDINAL_SUFFIX } from "../../dates/calendarDays";
import { cleanTitle, pattern, toAlternation } from "../../text";
import { SPOKEN_EVENT_NOUN, THIRD_PERSON_PRONOUN } from "../../vocabulary";
import { getMemberIds, restoreText, type Clause } from "../clause";
import { opensRequest } from "../clauseBoundaries";
import type { SpokenItem } from "../intents";
import { classifyClause } from "./classifyClause";
import { readItems } from "./readItems";
import { isProductList } from "./shoppingItems";

const DAY_BEFORE = pattern`\b(?:the )?(?:day|(?<night>night|evening)) before\b`;
const ENDS_WITH_DAY = pattern`(?:day|tomorrow|\d${ORDINAL_SUFFIX})$`;
const SHARED_VERB = pattern`\b(?:has|have|needs?|remind)\b`;
const THIRD_PERSON = pattern`\b${THIRD_PERSON_PRONOUN}\b`;
/** Before these, "her" is an object: "pick her up". */
const WORD_AFTER_OBJECT = toAlternation("to, up, at, a, the, about, back, from");
const POSSESSIVE_PRONOUN = pattern`\b(?:his|her(?= (?!${WORD_AFTER_OBJECT})\w))\b`;

/** "…and pay the rent on Friday" has no request of its own, so it continues the one before it. */
function continuesKind(clause: Clause, previous: SpokenItem): boolean {
  if (opensRequest(clause) || previous.kind === "shopping" || previous.kind === "memory") return false;
  const ownKind = classifyClause(clause);
  if (ownKind === "event") return !SPOKEN_EVENT_NOUN.test(clause.text);
  return ownKind === undefined || (ownKind === "task" && previous.kind === "reminder");
}

function inheritDay(item: SpokenItem, previous: SpokenItem): SpokenItem {
  const { day, daySource } = previous.when;
  if (!day || item.when.day || item.when.repeat) return item;
  const dayBefore = DAY_BEFORE.exec(item.title);
  if (dayBefore) {
    const when = {
      ...item.when,
      day: addDays(day, -1),
      dayPeriod: dayBefore.groups?.night ? ("night" as const) : undefined,
    };
    return { ...item, when, title: cleanTitle(item.title.replace(DAY_BEFORE, "")) };
  }
  const sharesDay = item.kind === previous.kind && (item.kind !== "reminder" || item.when.time);
  return sharesDay ? { ...item, when: { ...item.when, day, daySource } } : item;
}

/** Resolves "he", "his" and a left-out subject to the people of `previous`. */
function inheritPeople(item: SpokenItem, previous: SpokenItem, clause: Clause): SpokenItem {
  if (getMemberIds(clause).length > 0) return item;
  const { members, speakerId } = clause.context;
  const [owner, ...otherOwners] = members.filter(
    ({ id }) => previous.memberIds.includes(id) && id !== speakerId,
  );
  const title =
    owner && otherOwners.length === 0
      ? item.title.replace(POSSESSIVE_PRONOUN, () => `${owner.displayName}'s`)
      : item.title;

  const sharesSubject =
    item.kind === previous.kind && !opensRequest(clause) && SHARED_VERB.test(previous.rawText);
  const refersBack = item.kind !== "reminder" && THIRD_PERSON.test(clause.text);
  return { ...item, title, memberIds: sharesSubject || refersBack ? previous.memberIds : item.memberIds };
}

function inheritDetails(item: SpokenItem, previous: SpokenItem, clause: Clause): SpokenItem {
  return { ...inheritPeople(inheritDay(item, previous), previous, clause), meal: item.meal ?? previous.meal };
}

/** Reads the items of `clause`, which takes what it leaves unsaid from the `previous` item of the same transcript. */
export function readItemsAfter(clause: Clause, previous: SpokenItem | undefined): SpokenItem[] {
  const kind = previous && continuesKind(clause, previous) ? previous.kind : classifyClause(clause);
  if (!kind && !isProductList(restoreText(clause))) return [];
  const items = readItems(clause, kind ?? "shopping");
  if (!previous) return items;
  return items.map((item) =>
    // "Swimming on Monday at 5 and on Thursday" names one thing twice.
    item.title === ""
      ? { ...previous, when: { ...previous.when, weekday: undefined, ...item.when } }
      : inheritDetails(item, previous, clause),
  );
}

/** Applies a detail that is said once at the end, as in "… 3 points each" or "Monday and Thursday at 5". */
export function shareTrailingDetails(items: SpokenItem[]): SpokenItem[] {
  const last = items.at(-1);
  return items.map((item) => {
    if (item.kind !== last?.kind) return item;
    const { day, daySource, time, endTime } = last.when;
    const sharesDay =
      day && item.when.time && !item.when.day && !item.when.repeat && ENDS_WITH_DAY.test(last.rawText);
    const when = sharesDay ? { ...item.when, day, daySource } : item.when;
    return {
      ...item,
      points: item.points ?? (/\b(?:each|apiece)\b/i.test(last.rawText) ? last.points : undefined),
      when: item.title === last.title && !when.time && time ? { ...when, time, endTime } : when,
    };
  });
}
