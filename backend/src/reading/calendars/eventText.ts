import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@wrenhouse/domain";
import { splitMarkupLines } from "../recipes/htmlLines";
import type { ExternalEvent } from "./externalEvent";

const TEXT_FIELDS = ["title", "location", "notes"] as const;
type EventText = Pick<ExternalEvent, (typeof TEXT_FIELDS)[number]>;

const HTML_TAG_PATTERN = /<br\s*\/?>|<\/(a|b|i|u|p|div|span|li|strong)>/i;
const HTML_ENTITY_PATTERN = /&#?\w+;/;
/** A link whose text is not itself an address. */
const LABELLED_LINK_PATTERN = /<a\s[^<>]*href="(https?:[^"<>]+)"[^<>]*>(?!https?:)([^<]*)<\/a>/gi;
/** Leaves room for the markup around the text that is kept. */
const MAX_MARKUP_LENGTH = 2 * MAX_NOTES_LENGTH;

/** WordPress and other site builders leave HTML entities in plain text. */
function decodeEntities(text: string): string {
  return HTML_ENTITY_PATTERN.test(text) ? splitMarkupLines(text.replaceAll("<", "&lt;")).join("\n") : text;
}

function cleanLine(text: string): string {
  return decodeEntities(text.slice(0, MAX_MARKUP_LENGTH))
    .replace(/\s+/g, " ")
    .trim()
    .slice(0, MAX_TITLE_LENGTH);
}

/** Google Calendar writes descriptions as HTML, in its API and in its feeds. */
function cleanNotes(notes: string): string {
  const markup = notes.slice(0, MAX_MARKUP_LENGTH);
  const text = HTML_TAG_PATTERN.test(markup)
    ? splitMarkupLines(markup.replace(LABELLED_LINK_PATTERN, "$2 ($1)")).join("\n")
    : decodeEntities(markup);
  return text.trim().slice(0, MAX_NOTES_LENGTH);
}

/** Returns plain text within the limits of the event schema. */
export function cleanEventText({ title, location, notes }: EventText): EventText {
  return {
    title: cleanLine(title) || "Untitled event",
    location: cleanLine(location ?? "") || null,
    notes: cleanNotes(notes),
  };
}

/** The occurrences of a series follow each other and share their text, whose HTML is then parsed only once. */
export function createTextCleaner(): typeof cleanEventText {
  let previous: { source: EventText; text: EventText } | undefined;
  return (source) => {
    const isRepeat = TEXT_FIELDS.every((field) => previous?.source[field] === source[field]);
    if (!previous || !isRepeat) previous = { source, text: cleanEventText(source) };
    return previous.text;
  };
}
