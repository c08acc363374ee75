import { defineDraftPresenter, type DraftPresenters } from "./draftPresenter";
import { describeReminder } from "../../reminders/describeReminder";
import { ReminderForm, type ReminderFields } from "../../reminders/ReminderForm";

export const reminderDraftPresenters: DraftPresenters = {
  reminder: defineDraftPresenter<ReminderFields>({
    noun: "reminder",
    icon: "notifications",
    summarize: (reminder, { today, family }) => ({
      title: reminder.title,
      detail: describeReminder(reminder, reminder.remindAt, today, family),
      memberIds: reminder.memberIds,
    }),
    Form: ReminderForm,
  }),
};
