import { namesProduct } from "../../vocabulary";

/** What OCR returns, and what it may stand for. Books set "fi" and "fl" as ligatures, which the OCR alphabet lacks. */
const OCR_CONFUSIONS: [recognized: RegExp, printed: string][] = [
  [/f[il1]?/g, "fl"],
  [/f[il1]?/g, "fi"],
  [/f/g, "ff"],
  [/rn/g, "m"],
  [/m/g, "rn"],
  [/[I1]/g, "l"],
];

/** If `ingredient` names no known food, but does once a single OCR confusion is undone, returns that reading. */
export function correctFoodName(ingredient: string): string {
  // After a comma comes the preparation, whose words are no foods: "1 yuzu, cut in four".
  return ingredient.replace(/\w+(?=,|$)/, (headNoun) => {
    if (namesProduct(ingredient)) return headNoun;
    const readings = OCR_CONFUSIONS.flatMap(([recognized, printed]) =>
      [...headNoun.matchAll(recognized)].map(
        (match) => headNoun.slice(0, match.index) + printed + headNoun.slice(match.index + match[0].length),
      ),
    );
    return readings.find(namesProduct) ?? headNoun;
  });
}
