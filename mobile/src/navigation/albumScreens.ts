import type { ScreenRegistry } from "./screenRegistry";

export type AlbumRouteParams = Record<never, never>;

export const albumScreens: ScreenRegistry<AlbumRouteParams> = {};
