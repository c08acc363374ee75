const CDATA_MARKER = /<!\[CDATA\[|\]\]>/g;

/** Tolerates what templates commonly add: a comment or CDATA wrapper, and raw line breaks inside strings. */
export function parseJsonLd(script: string): unknown {
  const text = script.replace(CDATA_MARKER, "").replace(/\p{Cc}/gu, " ");
  const endIndex = Math.max(text.lastIndexOf("}"), text.lastIndexOf("]"));
  try {
    return JSON.parse(text.slice(text.search(/[{[]/), endIndex + 1));
  } catch {
    // The page's other scripts or its markup may still hold the same data.
    return undefined;
  }
}
