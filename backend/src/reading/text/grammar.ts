import type nlp from "compromise/two";
import { loadOnFirstUse } from "./lazyLibrary";

const getCompromise = loadOnFirstUse<typeof nlp>("compromise/two");

export interface TaggedWord {
  text: string;
  /** The dictionary form: "sweep" for "sweeps". */
  root: string;
  tags: ReadonlySet<string>;
}

/** Tagging time grows with length, and every caller decides from the first words. */
const MAX_TAGGED_LENGTH = 160;

/** Tags the first words of `text` with compromise's parts of speech, such as "Verb" and "PastTense". */
export function tagWords(text: string): TaggedWord[] {
  const document = getCompromise()(text.slice(0, MAX_TAGGED_LENGTH).toLowerCase());
  document.compute("root");
  return document.termList().map((term) => ({
    text: term.normal,
    root: "root" in term && typeof term.root === "string" ? term.root : term.normal,
    tags: term.tags ?? new Set(),
  }));
}

export function hasTag(text: string, tag: string): boolean {
  return tagWords(text).some(({ tags }) => tags.has(tag));
}
