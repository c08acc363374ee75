import { createWordSet, foldText, type ReadingContext } from "../text";
import { annotateDates, isIncidentalDate } from "./events/datedSegments";
import { groupRows } from "./layout/bounds";
import type { Segment } from "./layout/segments";

const STATUS_BAR_CLOCK = /^\d\d?:\d\d(?: ?\S)?$/;
const BUTTON_LABELS = createWordSet(`
  back, cancel, done, edit, share, save, search, more, like, comment, reply, send, follow, going, interested, invite`);
const BACK_BUTTON = /^[<‹] ?\p{L}/u;

/** If the top row is a phone's status bar, leaves out that row, the app's buttons, and its timestamps. */
export function omitScreenControls(fragments: Segment[], context: ReadingContext): Segment[] {
  const [topRow = []] = groupRows(fragments);
  // The first row of a timetable has a time too, but with words beside it.
  const isStatusBar =
    topRow.some(({ text }) => STATUS_BAR_CLOCK.test(text)) &&
    !topRow.some(({ text }) => /\p{Ll}{2}|\p{L}{4}/u.test(text));
  if (!isStatusBar) return fragments;
  const isTimestamp = (fragment: Segment) => {
    const dated = annotateDates(fragment, context);
    return dated.when.time !== undefined && isIncidentalDate(dated, context);
  };
  const isButton = ({ text }: Segment) => BUTTON_LABELS.has(foldText(text)) || BACK_BUTTON.test(text);
  return fragments.filter(
    (fragment) => !topRow.includes(fragment) && !isButton(fragment) && !isTimestamp(fragment),
  );
}
