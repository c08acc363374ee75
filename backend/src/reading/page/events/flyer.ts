import type { Proposal } from "@wrenhouse/domain";
import { applyImpliedPeriod, buildEventPayload, listDateWarnings, mergeWhens, type When } from "../../dates";
import { findChildIds, findMemberIds } from "../../names";
import { cleanTitle, pattern, type ReadingContext } from "../../text";
import { namesEvent } from "../../vocabulary";
import { findMinimum, getDistance } from "../layout/bounds";
import { describeSource, joinTexts } from "../layout/segments";
import { hasCalendarDate, isDeadline, listContentWords, type DatedSegment } from "./datedSegments";
import { findHeadline, type Headline } from "./headline";
import { findPanel } from "./panels";
import { findVenue } from "./venue";

/** In line heights: how much nearer to the date a time must be to make up for each other word beside it. */
const EXTRA_WORD_PENALTY = 2;
const PRELIMINARY_TIME_PENALTY = 50;
/** Text that is smaller than this fraction of another panel's title is small print, not a title. */
const MIN_PANEL_TITLE_RATIO = 0.55;
const APPOINTMENT = pattern`\b(?:appointment|appt|next visit)\b`;

function findTimeLine(dateLine: DatedSegment, segments: DatedSegment[]): DatedSegment | undefined {
  if (dateLine.when.time) return undefined;
  const candidates = segments.filter(
    (segment) => segment.when.time && !hasCalendarDate(segment) && !isDeadline(segment),
  );
  return findMinimum(
    candidates,
    (segment) =>
      getDistance(segment, dateLine) / dateLine.height +
      EXTRA_WORD_PENALTY * listContentWords(segment.remainder).length +
      PRELIMINARY_TIME_PENALTY * Number(!segment.hasStartTime),
  );
}

/** A date badge has its weekday on a line of its own. */
function findWeekdayLine(dateLine: DatedSegment, segments: DatedSegment[]): DatedSegment | undefined {
  return segments.find(
    (segment) =>
      (segment.when.daySource === "weekday" || segment.when.repeat) &&
      listContentWords(segment.remainder).length === 0 &&
      getDistance(segment, dateLine) < dateLine.height,
  );
}

/** An appointment card is named after the practice, whose name is its first line. */
function findAppointmentHeadline(segments: DatedSegment[], context: ReadingContext): Headline | undefined {
  const headline = findHeadline(segments);
  const isCard =
    APPOINTMENT.test(joinTexts(segments)) &&
    (!headline || !namesEvent(headline.title) || APPOINTMENT.test(headline.title));
  if (!isCard) return headline;
  const letterhead = segments.find(
    ({ text, remainder }) =>
      !APPOINTMENT.test(text) &&
      listContentWords(remainder).length > 0 &&
      findMemberIds(text, context.members).length === 0,
  );
  const title = cleanTitle(`${cleanTitle(letterhead?.text ?? "")} appointment`);
  return { title, segments: letterhead ? [letterhead] : [], fontSize: 0 };
}

/** A line with nothing but dates, such as "April 6 and 13 at 7 pm", gives an event on each. */
function listOwnDates({ dates, remainder, when }: DatedSegment): When[] {
  return dates.length > 1 && !/\p{L}{2}/u.test(remainder.replace(/\band\b/gi, "")) ? dates : [when];
}

function readPanel(
  dateLine: DatedSegment,
  panel: DatedSegment[],
  shared: DatedSegment[],
  context: ReadingContext,
): Proposal[] {
  const headline = findAppointmentHeadline(panel, context) ?? findHeadline(shared);
  const title = headline?.title ?? "";
  const omitHeadline = (segments: DatedSegment[]) =>
    segments.filter((segment) => !headline?.segments.includes(segment));
  const venue =
    findVenue(omitHeadline(panel), dateLine) ??
    findVenue(headline?.venueName ? [] : omitHeadline(shared), dateLine);

  const timeLine = findTimeLine(dateLine, panel) ?? findTimeLine(dateLine, shared);
  const scheduleLines = [dateLine, timeLine, findWeekdayLine(dateLine, panel)].filter(
    (line) => line !== undefined,
  );

  const memberIds = [...new Set(panel.flatMap(({ text }) => findChildIds(text, context)))];
  const sources = new Set([...(headline?.segments ?? []), ...scheduleLines, ...(venue?.segments ?? [])]);
  return listOwnDates(dateLine).map((date) => {
    const when = applyImpliedPeriod(mergeWhens([date, ...scheduleLines.map((line) => line.when)]), title);
    return {
      kind: "event",
      payload: buildEventPayload(
        { title, when, location: venue?.name ?? headline?.venueName, memberIds },
        context,
      ),
      ...describeSource([...sources], "title", listDateWarnings(when, "start", context)),
    };
  });
}

/** Dates that do not each have a title are several showings of one event, and keep only their own times. */
function splitPanels(segments: DatedSegment[], dateLines: DatedSegment[]): DatedSegment[][] {
  const panels = dateLines.map((line) => findPanel(line, dateLines, segments));
  const titleSizes = panels.map((panel) => findHeadline(panel)?.fontSize ?? 0);
  return Math.min(...titleSizes) > MIN_PANEL_TITLE_RATIO * Math.max(...titleSizes)
    ? panels
    : panels.map((panel) => panel.filter(({ when }) => when.day ?? when.time));
}

/** Reads the event of each of `dateLines`. What an event's own panel lacks comes from the rest of the page. */
export function readFlyer(
  segments: DatedSegment[],
  dateLines: DatedSegment[],
  context: ReadingContext,
): Proposal[] {
  const panels = dateLines.length === 1 ? [segments] : splitPanels(segments, dateLines);
  const shared = segments.filter((segment) => !panels.some((panel) => panel.includes(segment)));
  return dateLines.flatMap((dateLine, index) => readPanel(dateLine, panels[index] ?? [], shared, context));
}
