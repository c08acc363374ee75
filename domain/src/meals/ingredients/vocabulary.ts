import { splitList } from "../words";

const createWordSet = (list: string) => new Set(splitList(list));

/** May stand between the quantity and the unit, or before the name. */
export const SIZE_WORDS =
  createWordSet(`small, medium, large, big, little, tiny, jumbo, extra-large, sm, md, med,
  lg, medium-size, medium-sized, medium-large, good-sized, thumb-size, thumb-sized, bite-size, bite-sized, smallish, largish,
  size, sized, heaped, heaping, level, rounded, scant,
  generous, good, quality, packed, few`);

/** May stand before a unit, but belong to the name elsewhere: "2 thin slices ham", "thin spaghetti". */
export const UNIT_ADJECTIVES = createWordSet(
  "thin, thick, whole, fat, fresh, full, very, loosely, lightly, firmly, tightly",
);

/** Says what the cook does to an ingredient, not what the shopper buys. */
export const PREPARATION_WORDS =
  createWordSet(`beaten, blanched, boiled, boiling, chilled, chopped, cleaned, cold,
  cooked, cooled, cored, cracked, crumbled, crushed, cubed, cut, defrosted, deseeded, deveined, diced, drained, grated,
  halved, hard-boiled, hulled, ice-cold, julienned, lukewarm, mashed, melted, minced, peeled, quartered, rinsed,
  room-temperature, scrubbed, seeded, shaved, shelled, shredded, sifted, sliced, slivered, smashed, snipped,
  softened, squeezed, steamed, stemmed, thawed, toasted, torn, trimmed, uncooked, warm, warmed, washed, whisked,
  fresh-squeezed, fresh-ground, freshly-ground, fresh-grated, coarse-ground, hard-cooked, dissolved, soaked,
  juiced, zested, separated, pounded, shucked, bruised, optional, additional`);

/** These turn the participle after them into preparation: "freshly ground", but not "ground beef". */
export const PREPARATION_ADVERBS =
  createWordSet(`coarsely, finely, firmly, freshly, lightly, loosely, roughly,
  slightly, thickly, thinly, tightly, very, well`);

/** A preparation word that is part of what the shop sells. Entries are in the form of `toFoodKey`. */
export const PREPARED_PRODUCTS = createWordSet(`crushed tomato, crushed pineapple, minced beef, minced pork,
  minced lamb, minced chicken, minced turkey, minced meat, sliced bread, cold cut, cold brew, cracked wheat,
  shredded wheat, shredded coconut, toasted sesame oil, little gem`);

/** After the name's first word, each of these starts a remark. */
export const REMARK_OPENERS =
  createWordSet(`for, to, as, plus, at, such, like, if, about, preferably, optional,
  divided, per, into, more, see, room`);

/** Units that may follow the name, as in "2 garlic cloves". */
export const POSTFIX_UNITS = createWordSet("clove, stalk, sprig, rasher, slice");

/** Units that recipes write with no number: "pinch salt". */
export const UNCOUNTED_UNITS = createWordSet("pinch, dash, splash, handful, bunch, knob, sprig");

/** After a preparation word, each of these continues an instruction: "egg beaten with milk". */
export const PREPOSITIONS = createWordSet(
  "with, in, on, through, until, overnight, up, lengthwise, crosswise",
);

/** May stand between the amount and the name: "1 tsp each salt and pepper". */
export const PARTITIVES = createWordSet("a, an, of, each, ea");

export const CONJUNCTIONS = createWordSet("and, or, &");

/** Adjectives that are often followed by a comma inside a name: "boneless, skinless chicken". */
export const LISTED_ADJECTIVES = createWordSet(`boneless, skinless, bone-in, skin-on, ripe, firm, fresh, raw,
  unsalted, unsweetened, roasted, dried, frozen, plain, soft, lean, thick, thin, sweet, organic, whole`);
