import type { Element, ParentNode } from "domhandler";
import { findAll, textContent } from "domutils";
import { parseDocument } from "htmlparser2";
import { CalendarContentError } from "./calendarContentError";
import type { SyncWindow } from "./externalEvent";
import { readIcs } from "./readIcs";

/** The parser closes open elements silently, so the end of the document is checked on its text. */
const DOCUMENT_END_PATTERN = /<\/([\w-]+:)?multistatus\s*>|<([\w-]+:)?multistatus[^<>]*\/>/;
/** A server that limits the number of results reports it with this status. */
const TRUNCATED_STATUS_PATTERN = /\b507\b/;

/** Servers choose their own namespace prefixes. */
function findElements(parent: ParentNode, localName: string): Element[] {
  return findAll(({ name }) => name.split(":").at(-1) === localName, parent.children);
}

function listTexts(parent: ParentNode, localName: string): string[] {
  return findElements(parent, localName).flatMap((element) => textContent(element).trim() || []);
}

/** Reads the response to a CalDAV calendar-query. An object without data is counted in `skippedCount`. */
export function readMultistatus(bytes: Uint8Array, window: SyncWindow): ReturnType<typeof readIcs> {
  const xml = new TextDecoder().decode(bytes);
  const [root] = findElements(parseDocument(xml, { xmlMode: true }), "multistatus");
  if (!root) throw new CalendarContentError("not_a_calendar");
  const isLimited = listTexts(root, "status").some((status) => TRUNCATED_STATUS_PATTERN.test(status));
  if (isLimited || !DOCUMENT_END_PATTERN.test(xml)) throw new CalendarContentError("truncated");

  // Some servers also list the calendar itself.
  const objectCount = listTexts(root, "href").filter((href) => !href.endsWith("/")).length;
  const documents = listTexts(root, "calendar-data");
  if (objectCount === 0 && documents.length === 0) return { events: [], skippedCount: 0 };
  const { events, skippedCount } = readIcs(Buffer.from(documents.join("\n")), window);
  return { events, skippedCount: skippedCount + Math.max(0, objectCount - documents.length) };
}
