import { joinDetails } from "@wrenhouse/domain";
import { defineDraftPresenter, type DraftPresenters } from "./draftPresenter";
import { NoteForm, type NoteFields } from "../../memory/NoteForm";

export const noteDraftPresenters: DraftPresenters = {
  memory: defineDraftPresenter<NoteFields>({
    noun: "note",
    icon: "bookmark",
    summarize: ({ text, tags }) => ({ title: text, detail: joinDetails("Memory note", ...tags) }),
    Form: NoteForm,
  }),
};
