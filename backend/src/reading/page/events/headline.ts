import { cleanTitle, pattern, splitWords, toAlternation } from "../../text";
import { namesEvent } from "../../vocabulary";
import { findMinimum, getMedian, getVerticalGap, groupStacks } from "../layout/bounds";
import { estimateFontSize, joinTexts, type Segment } from "../layout/segments";
import { isDeadline, listContentWords, type DatedSegment } from "./datedSegments";
import { readLabelledValue } from "./labels";
import { scoreVenue } from "./venue";

const MIN_STACK_SIZE_RATIO = 0.66;
const MAX_HEADLINE_WORD_COUNT = 9;
const MIN_HEADLINE_CONFIDENCE = 0.7;
/** A line that scores more as a venue is one, however large it is. */
const MAX_HEADLINE_VENUE_SCORE = 1;
const EVENT_NOUN_WEIGHT = 1.8;
const SENTENCE_WEIGHT = 0.5;
const ORGANIZER_WEIGHT = 0.7;

const INVITATION = toAlternation(`
  you(?:'re| are) (?:cordially )?invited, (?:please |come )?join us, save the dates?, invites? you, presents?,
  mark your calendars?, come to`);
const INTRODUCTION = pattern`^.*\b${INVITATION}\b[\s!:.]*(?:(?:to|for|at|in) )?(?:(?:the|our|an?)\b)?`;
const ORGANIZER = pattern`\b${toAlternation(`
  association, pta, pto, ptsa, elementary, school, academy, church, library, department, council, society,
  foundation, committee, district, center, centre`)}$`;
export const LETTER_FORMULA = pattern`^(?:dear\b|sincerely|(?:kind|best|warm) regards)`;
const ATTRIBUTION = pattern`\b(?:event|hosted|organi[sz]ed|presented|sponsored) by\b`;
const LEADING_PREPOSITION = /^(?:for|with|to|from) /;
const CONTACT_DETAILS = /\w@|@\w|www\.|\.(?:com|org)\b|#\p{L}|\d{3}-\d{4}|\$\d/iu;

export interface Headline {
  title: string;
  segments: Segment[];
  fontSize: number;
  venueName?: string;
}

function getHeadlineText({ remainder }: DatedSegment): string {
  return remainder.replace(INTRODUCTION, "").trim();
}

function canBeHeadline(segment: DatedSegment): boolean {
  const text = getHeadlineText(segment);
  const isDateOnly = segment.remainder !== segment.text && listContentWords(text).length === 0;
  return (
    /\p{L}{2}/u.test(text) &&
    !isDateOnly &&
    !isDeadline(segment) &&
    !CONTACT_DETAILS.test(text) &&
    !ATTRIBUTION.test(text) &&
    !LETTER_FORMULA.test(text) &&
    segment.confidence >= MIN_HEADLINE_CONFIDENCE &&
    scoreVenue(segment) <= MAX_HEADLINE_VENUE_SCORE
  );
}

function continuesHeadline(upper: DatedSegment, lower: DatedSegment, first: DatedSegment): boolean {
  const sizes = [first, upper, lower].map(estimateFontSize);
  return (
    Math.min(...sizes) >= MIN_STACK_SIZE_RATIO * Math.max(...sizes) &&
    getVerticalGap(upper, lower) < Math.min(upper.height, lower.height) &&
    !(ORGANIZER.test(upper.text) && splitWords(lower.text).length > 1)
  );
}

/** The title ends before a place or a second sentence, if that much of it names the event. */
function toHeadline(segments: DatedSegment[]): Headline {
  const text = segments.map(getHeadlineText).join(" ");
  const [, firstPart = "", venueName] = /^(.*?)(?: at (?:the )?([^!?]+)|[!?] )/i.exec(text) ?? [];
  const headline = { title: cleanTitle(text), segments, fontSize: getMedian(segments.map(estimateFontSize)) };
  return namesEvent(firstPart) ? { ...headline, title: cleanTitle(firstPart), venueName } : headline;
}

function scoreHeadline({ title, fontSize, segments }: Headline): number {
  if (splitWords(title).length > MAX_HEADLINE_WORD_COUNT) return fontSize * SENTENCE_WEIGHT;
  // An event noun in "for staff training" gives the reason for the event, not its name.
  if (LEADING_PREPOSITION.test(joinTexts(segments))) return fontSize;
  if (namesEvent(title)) return fontSize * EVENT_NOUN_WEIGHT;
  return ORGANIZER.test(title) ? fontSize * ORGANIZER_WEIGHT : fontSize;
}

function findLabelledTitle(segments: DatedSegment[]): Headline | undefined {
  const segment = segments.find((candidate) => readLabelledValue(candidate.text, "title"));
  const title = segment && cleanTitle(readLabelledValue(segment.text, "title") ?? "");
  return segment && title ? { title, segments: [segment], fontSize: estimateFontSize(segment) } : undefined;
}

/** Finds what names the event: the largest stack of lines, with a preference for one that has an event noun. */
export function findHeadline(segments: DatedSegment[]): Headline | undefined {
  const headlines = groupStacks(segments.filter(canBeHeadline), continuesHeadline)
    .map(toHeadline)
    .filter(({ title }) => listContentWords(title).length > 0);
  const largest = findMinimum(headlines, (headline) => -scoreHeadline(headline));
  const labelled = findLabelledTitle(segments);
  if (!labelled) return largest;

  // On a printed invitation the headline says "Birthday Party", and the blank after "For:" holds only a name.
  const needsHeadline = largest && namesEvent(largest.title) && !namesEvent(labelled.title);
  if (!needsHeadline) return labelled;
  return {
    ...largest,
    title: cleanTitle(`${largest.title} for ${labelled.title}`),
    segments: [...largest.segments, ...labelled.segments],
  };
}
