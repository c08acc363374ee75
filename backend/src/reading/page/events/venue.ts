import { cleanTitle, pattern, splitWords, toAlternation } from "../../text";
import { hasPlaceHead, namesEvent } from "../../vocabulary";
import { findItemAbove, findMinimum, getDistance, getVerticalGap, isAbove } from "../layout/bounds";
import type { Segment } from "../layout/segments";
import { listContentWords, type DatedSegment } from "./datedSegments";
import { readLabelledValue } from "./labels";

const SCORES = { label: 5, address: 2.5, preposition: 1.5, placeNoun: 1 };
const MAX_VENUE_WORD_COUNT = 12;
/** Each line height between a place and the date takes this much from the place's score. */
const DISTANCE_PENALTY = 0.1;
const VENUE_LEAD_IN = toAlternation("meet, held, we're, we are, it's");
const LEADING_PREPOSITION = pattern`^[^\w@]*(?:(?:\b.*\b${VENUE_LEAD_IN} )?(?:at|in|on) |@ )(?:the )?`;
const STREET_NUMBER = /(?:^|[\s,])\d{1,5} \p{L}/u;
const PROPER_NAME = /^\p{Lu}[\p{Ll}'’]+(?: \p{Lu}[\p{Ll}'’.]+){1,3}$/u;
const ORGANIZER_WORD = toAlternation(`
  presents?, invites?, sponsored, hosted, event by, proceeds, benefits?, support, pt[aos]+, call, questions, welcome, admission`);
const ONLINE_ADDRESS = String.raw`\w@|\.(?:com|org)\b|#[a-z]`;
const NOT_A_VENUE = pattern`\b${ORGANIZER_WORD}\b|${ONLINE_ADDRESS}`;

interface Venue {
  name: string;
  segments: Segment[];
}

function getVenueText({ text, remainder, when }: DatedSegment): string {
  return when.day || when.time ? remainder : text;
}

/** Returns 0 for a line that names no place. A preposition and a street number each add to the score. */
export function scoreVenue(segment: DatedSegment): number {
  const text = getVenueText(segment);
  if (readLabelledValue(text, "location")) return SCORES.label;
  const words = splitWords(text).map(({ folded }) => folded);
  if (words.length > MAX_VENUE_WORD_COUNT || NOT_A_VENUE.test(text)) return 0;

  const placeScore = STREET_NUMBER.test(text) ? SCORES.address : SCORES.placeNoun;
  return (hasPlaceHead(words) ? placeScore : 0) + (LEADING_PREPOSITION.test(text) ? SCORES.preposition : 0);
}

function readVenueName(segment: DatedSegment): string {
  const text = getVenueText(segment);
  return cleanTitle((readLabelledValue(text, "location") ?? text).replace(LEADING_PREPOSITION, ""));
}

/** A name such as "Jump Town" has no word for a place, but stands where one is expected: under the time. */
function findUnmarkedVenue(segments: DatedSegment[]): Venue | undefined {
  const line = segments.find((segment) => {
    if (!PROPER_NAME.test(segment.text) || segment.remainder !== segment.text) return false;
    const upper = findItemAbove(segment, segments);
    return upper?.when.time && getVerticalGap(upper, segment) < segment.height;
  });
  const isName =
    line && listContentWords(line.text).length > 1 && !namesEvent(line.text) && !NOT_A_VENUE.test(line.text);
  return isName ? { name: line.text, segments: [line] } : undefined;
}

/** Finds the place of the event whose date is on `dateLine`. A venue and the address under it are joined. */
export function findVenue(segments: DatedSegment[], dateLine: Segment): Venue | undefined {
  const candidates = segments.filter((segment) => scoreVenue(segment) > 0);
  const best = findMinimum(candidates, (segment) => {
    const lineDistance = getDistance(segment, dateLine) / dateLine.height;
    // A name above the date is more often the organizer's.
    return DISTANCE_PENALTY * lineDistance + Number(isAbove(segment, dateLine)) - scoreVenue(segment);
  });
  if (!best) return findUnmarkedVenue(segments);

  const isDirectlyAbove = (upper: Segment, lower: Segment) =>
    findItemAbove(lower, segments) === upper && getVerticalGap(upper, lower) < lower.height;
  const lines = candidates.filter(
    (segment) => segment === best || isDirectlyAbove(segment, best) || isDirectlyAbove(best, segment),
  );
  return { name: lines.map(readVenueName).filter(Boolean).join(", "), segments: lines };
}
