import { computeOnce, isKnownProduct, splitList, toFoodKey, toFoodTerms } from "@wrenhouse/domain";
import { DIETS, FOOD_GROUPS } from "./foodGroups";

export interface DietaryNotes {
  /** Keys of FOOD_GROUPS, and names of single foods. */
  excludedFoods: string[];
  /** Unknown words in a refusal. They are excluded where a recipe names them, but not where another food hides them. */
  excludedWords: string[];
  /** The clauses, as typed, that were not understood in full. */
  unrecognizedNotes: string[];
}

const MAX_FOOD_TERM_COUNT = 3;
const CLAUSE_SEPARATOR = /[,;.!\n()]|\bbut\b|(?=\bexcept\b)/i;

const createTermSet = (list: string) => new Set(toFoodTerms(list));

const NEGATIVE_TERMS =
  createTermSet(`no not non none nothing never without free avoid avoiding skip exclude hate
  dislike allergy allergic intolerant intolerance sensitive cant cannot dont doesnt wont`);
const POSITIVE_TERMS = createTermSet(
  "love like want prefer enjoy eat ok okay fine allowed except only more extra lots with",
);
const FILLER_TERMS =
  createTermSet(`a an the and or nor any all also is are am has have to of for too very please we i im
  were it that food meal dish diet product severe strict kid contain containing`);

const getFoodsByPhrase = computeOnce(() => {
  const groupEntries = Object.entries(FOOD_GROUPS).map(([name, { aliases = name }]): [string, string[]] => [
    `${name}, ${aliases}`,
    [name],
  ]);
  return new Map(
    [...groupEntries, ...Object.entries(DIETS)].flatMap(([phrases, foods]) =>
      splitList(phrases).map((phrase) => [toFoodKey(phrase), foods]),
    ),
  );
});

const DIET_TERMS = createTermSet(Object.keys(DIETS).join(" "));

/** Finds the longest food or diet at the start of `terms`. */
function matchFoods(terms: string[]): { foods: string[]; termCount: number } | undefined {
  for (let termCount = Math.min(MAX_FOOD_TERM_COUNT, terms.length); termCount > 0; termCount--) {
    const phrase = terms.slice(0, termCount).join(" ");
    const foods = getFoodsByPhrase().get(phrase) ?? (isKnownProduct(phrase) ? [phrase] : undefined);
    if (foods) return { foods, termCount };
  }
  return undefined;
}

function readClause(terms: string[]) {
  const hasAny = (termSet: Set<string>) => terms.some((term) => termSet.has(term));
  const isNegative = hasAny(NEGATIVE_TERMS);
  if (hasAny(POSITIVE_TERMS) && !isNegative && !hasAny(DIET_TERMS))
    return { foods: [], excludedWords: [], isUnderstood: false };

  const foods: string[] = [];
  const unknownTerms: string[] = [];
  for (let index = 0; index < terms.length;) {
    const match = matchFoods(terms.slice(index));
    const term = terms[index] ?? "";
    if (match) foods.push(...match.foods);
    else if (![NEGATIVE_TERMS, POSITIVE_TERMS, FILLER_TERMS].some((set) => set.has(term)))
      unknownTerms.push(term);
    index += match?.termCount ?? 1;
  }
  return { foods, excludedWords: isNegative ? unknownTerms : [], isUnderstood: unknownTerms.length === 0 };
}

/** Reads notes such as "vegetarian, Sam is allergic to nuts". A food that is only named counts as excluded. */
export function readDietaryNotes(text: string, memberNames: string[] = []): DietaryNotes {
  const nameTerms = createTermSet(memberNames.join(" "));
  const isName = (term: string) => nameTerms.has(term) && !matchFoods([term]);
  const clauses = text.split(CLAUSE_SEPARATOR).map((clause) => ({
    text: clause.trim(),
    ...readClause(toFoodTerms(clause).filter((term) => !isName(term))),
  }));
  return {
    excludedFoods: [...new Set(clauses.flatMap(({ foods }) => foods))],
    excludedWords: clauses.flatMap(({ excludedWords }) => excludedWords),
    unrecognizedNotes: clauses.filter(({ isUnderstood }) => !isUnderstood).map((clause) => clause.text),
  };
}
