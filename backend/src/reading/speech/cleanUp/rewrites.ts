import { collapseSpaces, toGlobal } from "../../text";

export type Rewrite = [regex: RegExp, replacement: string | ((match: string, ...groups: string[]) => string)];

function applyRewrite(text: string, [regex, replacement]: Rewrite): string {
  // Each branch selects one overload of `replace`, which accepts no union of the two.
  return typeof replacement === "string"
    ? text.replace(toGlobal(regex), replacement)
    : text.replace(toGlobal(regex), replacement);
}

/** Applies `rewrites` in order, each to every match. */
export function applyRewrites(text: string, rewrites: Rewrite[]): string {
  return collapseSpaces(rewrites.reduce(applyRewrite, text));
}
