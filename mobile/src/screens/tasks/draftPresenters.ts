import type { DraftPresenters } from "../drafts/draftPresenter";

export const taskDraftPresenters: DraftPresenters = {};
