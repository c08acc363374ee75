import { pattern } from "../../text";
import { removeMatches } from "../clause";
import type { SpokenItem } from "../intents";
import { NOTE_CUE } from "./cues";

const CREDENTIAL = pattern`\b(?:password|passphrase|username|login)\b.*`;

/** Clean-up rewrites number words and drops closing punctuation, so a final note gets its password back as typed. */
export function restorePassword(items: SpokenItem[], transcript: string): SpokenItem[] {
  const lastItem = items.at(-1);
  const credential = CREDENTIAL.exec(removeMatches(transcript, NOTE_CUE))?.[0];
  if (lastItem?.kind !== "memory" || !credential) return items;
  return items.with(-1, { ...lastItem, title: lastItem.title.replace(CREDENTIAL, () => credential) });
}
