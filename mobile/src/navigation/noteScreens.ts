import { NoteEditorScreen } from "../screens/memory/NoteEditorScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type NoteRouteParams = {
  NoteEditor: { noteId?: string };
};

export const noteScreens: ScreenRegistry<NoteRouteParams> = {
  NoteEditor: { component: NoteEditorScreen },
};
