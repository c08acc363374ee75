import type { DraftPayload } from "./draft";

/** Repeats a payload's title, time and members under each kind's field names, for saving it as another kind. */
export function convertPayload(payload: DraftPayload): DraftPayload {
  const title = payload.title ?? payload.text;
  const time = payload.start ?? payload.dueAt ?? payload.remindAt ?? undefined;
  const memberIds: unknown[] = [payload.memberIds ?? payload.assigneeId ?? []].flat();
  return {
    title,
    text: title,
    start: time,
    dueAt: time,
    remindAt: time,
    memberIds,
    assigneeId: memberIds[0],
  };
}
