import {
  countDaysBetween,
  createDayRange,
  findClashes,
  getSpanDays,
  type ClashSubject,
  type Occurrence,
} from "@wrenhouse/domain";
import { Notice } from "../../../components/Notice";
import { useHousehold } from "../../../hooks/useHousehold";
import { describeClash } from "./clashText";
import { useOccurrences } from "./useOccurrences";

const MAX_NOTICE_COUNT = 3;
/** Without a limit, a mistyped year in the form would expand every series over centuries. */
const MAX_CHECKED_DAYS = 31;

interface Props {
  subject: ClashSubject;
  /** The event or series that `subject` is a new version of, which cannot clash with it. */
  ignoredId?: string | null;
}

export function ClashNotices({ subject, ignoredId }: Props) {
  const household = useHousehold();
  const { firstDay, lastDay } = getSpanDays(subject, household.family.timeZone);
  const range = createDayRange(firstDay, Math.min(countDaysBetween(firstDay, lastDay) + 1, MAX_CHECKED_DAYS));
  const isIgnored = ({ id, seriesId }: Occurrence) => ignoredId === id || ignoredId === (seriesId ?? id);
  const others = useOccurrences(range).filter((other) => !isIgnored(other));
  return findClashes(subject, others)
    .slice(0, MAX_NOTICE_COUNT)
    .map((clash) => <Notice key={clash.occurrence.key} message={describeClash(clash, subject, household)} />);
}
