import type { ScreenRegistry } from "./screenRegistry";

export type NoteRouteParams = Record<never, never>;

export const noteScreens: ScreenRegistry<NoteRouteParams> = {};
