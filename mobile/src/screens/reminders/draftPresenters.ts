import { formatDayOrInstant } from "@wrenhouse/domain";
import { defineDraftPresenter, type DraftPresenters } from "../drafts/draftPresenter";
import { ReminderForm, type ReminderFields } from "./ReminderForm";

export const reminderDraftPresenters: DraftPresenters = {
  reminder: defineDraftPresenter<ReminderFields>({
    noun: "reminder",
    icon: "notifications",
    summarize: ({ title, remindAt, memberIds }, { today, family }) => ({
      title,
      detail: remindAt === null ? "No date" : formatDayOrInstant(remindAt, today, family),
      memberIds,
    }),
    Form: ReminderForm,
  }),
};
