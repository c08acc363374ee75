import { albumDraftPresenters } from "../album/draftPresenters";
import { calendarDraftPresenters } from "../calendar/draftPresenters";
import { mealDraftPresenters } from "../meals/draftPresenters";
import { noteDraftPresenters } from "../memory/draftPresenters";
import { reminderDraftPresenters } from "../reminders/draftPresenters";
import { taskDraftPresenters } from "../tasks/draftPresenters";
import type { DraftPresenters } from "./draftPresenter";

export const DRAFT_PRESENTERS: DraftPresenters = {
  ...albumDraftPresenters,
  ...calendarDraftPresenters,
  ...mealDraftPresenters,
  ...noteDraftPresenters,
  ...reminderDraftPresenters,
  ...taskDraftPresenters,
};
