import type { DraftPresenters } from "../drafts/draftPresenter";

export const albumDraftPresenters: DraftPresenters = {};
