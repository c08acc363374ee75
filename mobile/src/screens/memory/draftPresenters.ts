import type { DraftPresenters } from "../drafts/draftPresenter";

export const noteDraftPresenters: DraftPresenters = {};
