import { pattern } from "../../text";
import { getMemberIds, type Clause } from "../clause";
import type { SpokenItem } from "../intents";
import { opensRequest } from "../splitClauses";
import { EVENT_NOUN } from "../vocabulary/activities";
import { classifyClause } from "./classifyClause";
import { readItems } from "./readItems";

const THIRD_PERSON = pattern`\b(?:he|she|they)\b`;
const POSSESSIVE_PRONOUN = pattern`\b(?:his|her(?= (?!to|up|at|a|the|about|back|from)\b\w))\b`;

/** "…and pay the rent on Friday" has no request of its own, so it continues the one before it. */
function continuesKind(clause: Clause, previous: SpokenItem): boolean {
  if (opensRequest(clause) || previous.kind === "shopping" || previous.kind === "memory") return false;
  const ownKind = classifyClause(clause);
  if (ownKind === "event") return !EVENT_NOUN.test(clause.text);
  return ownKind === undefined || (ownKind === "task" && previous.kind === "reminder");
}

function inheritDetails(item: SpokenItem, previous: SpokenItem, clause: Clause): SpokenItem {
  const isSameKind = item.kind === previous.kind;
  const sharesDay =
    !item.when.day && !item.when.repeat && isSameKind && (item.kind !== "reminder" || item.when.time);
  const { day, daySource } = previous.when;
  const sharesPeople =
    THIRD_PERSON.test(clause.text) ||
    (isSameKind && !opensRequest(clause) && /\b(?:has|have|needs?|remind)\b/i.test(previous.rawText));
  const namesNobody = getMemberIds(clause).length === 0;
  const [owner, ...others] = clause.context.members.filter(
    ({ id }) => previous.memberIds.includes(id) && id !== clause.context.speakerId,
  );
  const title =
    owner && others.length === 0 && namesNobody
      ? item.title.replace(POSSESSIVE_PRONOUN, `${owner.displayName}'s`)
      : item.title;
  return {
    ...item,
    title,
    when: sharesDay && day ? { ...item.when, day, daySource } : item.when,
    memberIds:
      namesNobody && sharesPeople && (item.kind !== "reminder" || isSameKind)
        ? previous.memberIds
        : item.memberIds,
    meal: item.meal ?? previous.meal,
  };
}

/** Reads the items of `clause`, which takes what it leaves unsaid from the `previous` item of the same breath. */
export function readItemsAfter(clause: Clause, previous: SpokenItem | undefined): SpokenItem[] {
  const kind = previous && continuesKind(clause, previous) ? previous.kind : classifyClause(clause);
  const items = kind ? readItems(clause, kind) : [];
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
    const { time, endTime } = last.when;
    return {
      ...item,
      points: item.points ?? (/\b(?:each|apiece)\b/i.test(last.rawText) ? last.points : undefined),
      when:
        item.title === last.title && !item.when.time && time ? { ...item.when, time, endTime } : item.when,
    };
  });
}
