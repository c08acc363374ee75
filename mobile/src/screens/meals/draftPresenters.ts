import type { DraftPresenters } from "../drafts/draftPresenter";

export const mealDraftPresenters: DraftPresenters = {};
