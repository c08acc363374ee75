import { findDraftTarget, type AnswerLink } from "@wrenhouse/domain";
import type { EntryLink } from "../../../models/conversations";
import type { ReadingContext } from "../../../reading/text";

const MAX_LABEL_LENGTH = 60;

/** Shopping items share one screen, and a birthday, whose id is its member's, has none. */
export function buildAnswerLinks(links: EntryLink[], { members }: ReadingContext): AnswerLink[] {
  return links
    .filter(
      ({ kind, id }, index) =>
        (kind !== "shopping" || index === 0) && !members.some((member) => member.id === id),
    )
    .map(({ kind, id, label, originalDay }) => ({
      kind,
      label: kind === "shopping" ? "Shopping list" : label.slice(0, MAX_LABEL_LENGTH),
      collectionName: findDraftTarget(kind)?.name ?? "",
      recordId: id,
      originalDay: originalDay ?? undefined,
    }));
}
