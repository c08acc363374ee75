import { findDatePhrases, removeDatePhrases } from "../dates";
import { cleanTitle, foldText, splitWords, type ReadingContext } from "../text";
import { EVENT_NOUNS, hasWord, MESSAGE_WORDS } from "./vocabulary";

const TOPIC_SEPARATOR = /[:|!?()]| [-–—@] /;

function trimMessageWords(text: string): string {
  const words = text.split(" ");
  const isInformative = (word: string) => {
    const letters = foldText(word).replace(/[^\p{L}']/gu, "");
    return letters !== "" && !hasWord(MESSAGE_WORDS, letters);
  };
  const endIndex = words.findLastIndex(isInformative) + 1;
  const startIndex = words.findIndex((word) => isInformative(word) || /^\d+$/.test(word));
  return cleanTitle(words.slice(startIndex, endIndex).join(" "));
}

/** Returns what a subject or heading is about: "Reminder: Swim gala is Friday!" gives "Swim gala". May be "". */
export function extractTopic(text: string, context: ReadingContext): string {
  const undatedText = removeDatePhrases(text, findDatePhrases(text, context));
  const parts = undatedText.split(TOPIC_SEPARATOR).map(trimMessageWords).filter(Boolean);
  return (
    parts.find((part) => splitWords(part).some(({ folded }) => hasWord(EVENT_NOUNS, folded))) ??
    parts[0] ??
    ""
  );
}
