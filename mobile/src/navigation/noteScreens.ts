import { MemoryScreen } from "../screens/memory/MemoryScreen";
import { NoteEditorScreen } from "../screens/memory/NoteEditorScreen";
import { FindScreen } from "../screens/search/FindScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type NoteRouteParams = {
  Find: undefined;
  Memory: undefined;
  NoteEditor: { noteId?: string };
};

export const noteScreens: ScreenRegistry<NoteRouteParams> = {
  Find: { getComponent: () => FindScreen },
  Memory: { getComponent: () => MemoryScreen },
  NoteEditor: { getComponent: () => NoteEditorScreen },
};
