import { findDatePhrases, removeDatePhrases } from "../dates";
import { cleanTitle, foldText, hasWord, type ReadingContext } from "../text";
import { GENERIC_EVENT_NOUNS, MESSAGE_WORDS, namesEvent } from "../vocabulary";

const SUBJECT_FILLER = /^(it's )?time (to|for) |\(no subject\)/i;
const TOPIC_SEPARATOR = /[:|!?()]| [-–—@] /;

function trimMessageWords(text: string): string {
  const words = text.split(" ");
  const isInformative = (word: string) => {
    const letters = foldText(word).replace(/[^\p{L}']/gu, "");
    return letters !== "" && !hasWord(MESSAGE_WORDS, letters);
  };
  const isKept = (word: string) => isInformative(word) || /^\d+$/.test(word);
  const keptWords = words.slice(words.findIndex(isKept), words.findLastIndex(isKept) + 1);
  return keptWords.some(isInformative) ? cleanTitle(keptWords.join(" ")) : "";
}

/**
 * Returns what a subject or heading is about: "Reminder: Swim gala is Friday!" gives "Swim gala". May be "".
 */
export function extractTopic(text: string, context: ReadingContext): string {
  const undatedText = removeDatePhrases(text, findDatePhrases(text, context));
  const parts = undatedText
    .replace(SUBJECT_FILLER, "")
    .split(TOPIC_SEPARATOR)
    .map(trimMessageWords)
    .filter(Boolean);
  return (
    parts.find(
      (part) => namesEvent(part) && !hasWord(GENERIC_EVENT_NOUNS, foldText(part).replace(/ \d+$/, "")),
    ) ??
    parts[0] ??
    ""
  );
}
