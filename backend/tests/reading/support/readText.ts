import { isDay } from "@wrenhouse/domain";
import { DateTime } from "luxon";
import { parsePlainTextBody } from "../../../src/reading/mail/plainTextBlocks";
import { listProseFindings } from "../../../src/reading/prose";
import { READING_CONTEXT } from "./readingContext";

export const readText = (text, source) =>
  listProseFindings(parsePlainTextBody(text), READING_CONTEXT, source);

function formatLocal(date) {
  return (
    date &&
    DateTime.fromISO(date, { zone: READING_CONTEXT.timeZone }).toFormat(isDay(date) ? "MM-dd" : "MM-dd HH:mm")
  );
}

export function summarizeText(text, source) {
  return readText(text, source).map(({ kind, payload }) =>
    [kind, payload.title, formatLocal(payload.start ?? payload.dueAt), payload.location]
      .filter(Boolean)
      .join(" | "),
  );
}
