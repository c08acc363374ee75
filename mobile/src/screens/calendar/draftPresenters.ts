import type { DraftPresenters } from "../drafts/draftPresenter";

export const calendarDraftPresenters: DraftPresenters = {};
