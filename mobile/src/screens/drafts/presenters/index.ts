import { albumDraftPresenters } from "./albumDraftPresenters";
import { calendarDraftPresenters } from "./calendarDraftPresenters";
import { mealDraftPresenters } from "./mealDraftPresenters";
import { noteDraftPresenters } from "./noteDraftPresenters";
import { reminderDraftPresenters } from "./reminderDraftPresenters";
import { taskDraftPresenters } from "./taskDraftPresenters";
import type { DraftPresenters } from "./draftPresenter";

export const DRAFT_PRESENTERS: DraftPresenters = {
  ...albumDraftPresenters,
  ...calendarDraftPresenters,
  ...mealDraftPresenters,
  ...noteDraftPresenters,
  ...reminderDraftPresenters,
  ...taskDraftPresenters,
};
