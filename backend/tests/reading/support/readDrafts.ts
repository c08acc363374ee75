import { readEmail } from "../../../src/reading/mail/readEmail";
import { unpackEmail } from "../../../src/reading/mail/unpackEmail";
import { READING_CONTEXT } from "./readingContext";

export async function readDrafts(raw) {
  const unpacked = await unpackEmail(raw);
  const findings = unpacked
    ? readEmail({ content: { ...unpacked, pages: [] }, context: READING_CONTEXT })
    : [];
  return findings.map(({ kind, payload, update }) => ({ kind, update, ...payload }));
}
