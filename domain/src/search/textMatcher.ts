/** Folds letter case, accents and punctuation, so that "wi-fi" finds "WiFi" and "zoes" finds "Zoë's". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’.-]/g, "")
    .replace(/[\s_/,;:!?#"“”()]+/g, " ")
    .toLowerCase();
}

/** Returns a predicate for normalized text that contains every word of `query`. A blank query matches everything. */
export function createTextMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(" ");
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}

/** Returns a search over records that normalizes each record's text once, however many keystrokes follow. */
export function createRecordSearch<R extends object>(listTexts: (record: R) => (string | null)[]) {
  const normalizedTexts = new WeakMap<R, string>();

  function getNormalizedText(record: R): string {
    const text = normalizedTexts.get(record) ?? normalizeForSearch(listTexts(record).join(" "));
    normalizedTexts.set(record, text);
    return text;
  }

  return (records: readonly R[], query: string): R[] => {
    const isMatch = createTextMatcher(query);
    return records.filter((record) => isMatch(getNormalizedText(record)));
  };
}
