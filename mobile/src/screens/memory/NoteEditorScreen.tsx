import { noteCollection } from "@wrenhouse/domain";
import { RecordEditor } from "../../components/form/RecordEditor";
import type { ScreenProps } from "../../routeParams";
import { NoteForm } from "./NoteForm";

export function NoteEditorScreen({ route }: ScreenProps<"NoteEditor">) {
  return (
    <RecordEditor
      collection={noteCollection}
      recordId={route.params.noteId}
      noun="note"
      Form={NoteForm}
      isDeletable
    />
  );
}
