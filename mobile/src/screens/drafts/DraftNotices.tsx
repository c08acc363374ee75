import {
  addDays,
  countDaysBetween,
  DRAFT_LIFETIME_DAYS,
  getDayOf,
  isAdult,
  type Draft,
} from "@wrenhouse/domain";
import { Notice } from "../../components/Notice";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";

/** Indexed by the days that a draft has left. With more days, its expiry is not mentioned. */
const EXPIRY_PHRASES = ["today", "tomorrow", "in 2 days", "in 3 days"];

/** What to know before deciding a pending draft: the reader's doubts, a child who asked, and a near expiry. */
export function DraftNotices({ draft }: { draft: Draft }) {
  const { family, members, currentMember } = useHousehold();
  const expiryDay = addDays(getDayOf(draft.createdAt, family.timeZone), DRAFT_LIFETIME_DAYS);
  const expiryPhrase = EXPIRY_PHRASES[countDaysBetween(useToday(), expiryDay)];
  const author = members.find(({ id }) => id === draft.createdBy);
  return (
    <>
      {draft.warnings.map(({ message }) => (
        <Notice key={message} message={message} />
      ))}
      {author && !isAdult(author) && isAdult(currentMember) && (
        <Notice tone="neutral" icon="person" message={`${author.displayName} asked for this.`} />
      )}
      {expiryPhrase !== undefined && (
        <Notice icon="hourglass-outline" message={`This draft expires ${expiryPhrase}.`} />
      )}
    </>
  );
}
