import { groupBy } from "@wrenhouse/domain";
import { createWordSet, foldText } from "../../text";
import { findItemAbove, sharesRow } from "../layout/bounds";
import { mergeSegments, type Segment } from "../layout/segments";

const LABELS = {
  title: createWordSet("what, event, for, occasion, in honor of, honoring, celebrating"),
  location: createWordSet("where, location, place, venue, address, at"),
  schedule: createWordSet("when, date, time, day, on, rsvp, rsvp by, rain date, deadline, due"),
};

function isLoneLabel({ text }: Segment): boolean {
  const label = foldText(text).replace(/\b\W+$/, "");
  return Object.values(LABELS).some((labels) => labels.has(label));
}

/** Returns the value of a line such as "Where: the gym", if its label names `field`. */
export function readLabelledValue(text: string, field: keyof typeof LABELS): string | undefined {
  const [, label = "", value] = /^\W*(\w[^:]*?) ?: ?(.+)/.exec(text) ?? [];
  return LABELS[field].has(foldText(label)) ? value : undefined;
}

/** Merges each label that stands alone with its value, which is to its right or below it. */
export function attachLabels(segments: Segment[]): Segment[] {
  const values = segments.filter((segment) => !isLoneLabel(segment));
  const valuesByItemAbove = groupBy(values, (value) => findItemAbove(value, segments));
  const labelsByValue = new Map<Segment | undefined, Segment>();
  for (const label of segments.filter(isLoneLabel)) {
    const value =
      values.find((other) => sharesRow(label, other) && other.x > label.x) ??
      valuesByItemAbove.get(label)?.[0];
    labelsByValue.set(value, label);
  }
  return values.map((value) => {
    const label = labelsByValue.get(value);
    return label ? mergeSegments([{ ...label, text: label.text.replace(/\b\W*$/, ":") }, value]) : value;
  });
}
