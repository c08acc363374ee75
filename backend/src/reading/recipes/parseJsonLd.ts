/** Tolerates what templates commonly add: a comment or CDATA wrapper, and raw line breaks inside strings. */
export function parseJsonLd(script: string): unknown {
  const endIndex = Math.max(script.lastIndexOf("}"), script.replace("]]>", "").lastIndexOf("]"));
  try {
    return JSON.parse(script.slice(script.search(/\{|\[\s*\{/), endIndex + 1).replace(/\p{Cc}/gu, " "));
  } catch {
    // The page's other scripts or its markup may still hold the same data.
    return undefined;
  }
}
