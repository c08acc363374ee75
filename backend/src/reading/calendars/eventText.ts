import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@wrenhouse/domain";
import { textContent } from "domutils";
import { parseDocument } from "htmlparser2";
import type { ExternalEvent } from "./externalEvent";

const HTML_TAG_PATTERN = /<br\s*\/?>|<\/(a|b|i|u|p|div|span|li|strong)>/i;
const LINE_END_TAG_PATTERN = /<br\s*\/?>|<\/(p|div|li)>/gi;

function cleanLine(text: string): string {
  return text.replace(/\s+/g, " ").trim().slice(0, MAX_TITLE_LENGTH);
}

/** Google Calendar writes descriptions as HTML, in its API and in its feeds. */
function cleanNotes(notes: string): string {
  const text = HTML_TAG_PATTERN.test(notes)
    ? textContent(parseDocument(notes.replace(LINE_END_TAG_PATTERN, "$&\n")))
    : notes;
  return text.trim().slice(0, MAX_NOTES_LENGTH);
}

/** Returns plain text within the limits of the event schema. */
export function cleanEventText({
  title,
  location,
  notes,
}: Pick<ExternalEvent, "title" | "location" | "notes">) {
  return {
    title: cleanLine(title) || "Untitled event",
    location: cleanLine(location ?? "") || null,
    notes: cleanNotes(notes),
  };
}
