import pluralize from "pluralize";

/** Turns a comma-separated word list into an array. */
export function splitList(list: string): string[] {
  return list.split(",").map((entry) => entry.trim().replace(/\s+/g, " "));
}

// pluralize leaves these plurals different from their singulars, or does not know the regional spelling.
const SINGULAR_OVERRIDES = new Map([
  ...splitList("chile, chiles, chilies, chilli, chillies").map((word) => [word, "chili"] as const),
  ["brownies", "brownie"],
  ["cookies", "cookie"],
  ["smoothies", "smoothie"],
  ["veggies", "veggie"],
  ["lasagne", "lasagna"],
  ["yoghurt", "yogurt"],
]);

/** Returns the words of `text` in lower case, singular and without accents, for comparing names of food. */
export function toFoodTerms(text: string): string[] {
  const words = text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return (words ?? []).map((word) => SINGULAR_OVERRIDES.get(word) ?? pluralize.singular(word));
}

/** Returns the same key for names that differ only in case, plurals, accents or punctuation. */
export function toFoodKey(name: string): string {
  return toFoodTerms(name).join(" ") || name;
}

const MAX_PHRASE_LENGTH = 3;

/** Lists every run of up to MAX_PHRASE_LENGTH `terms`, ordered by last term and then by length. */
export function listPhrases(terms: string[]): string[] {
  return terms.flatMap((_, endIndex) =>
    Array.from({ length: Math.min(MAX_PHRASE_LENGTH, endIndex + 1) }, (_, extraLength) =>
      terms.slice(endIndex - extraLength, endIndex + 1).join(" "),
    ),
  );
}

/** Defers building an index of a long word list from start-up to its first use. */
export function computeOnce<T>(compute: () => T): () => T {
  let result: T | undefined;
  return () => (result ??= compute());
}
