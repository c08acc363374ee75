import { AlbumScreen } from "../screens/album/AlbumScreen";
import { ArtworkScreen } from "../screens/album/ArtworkScreen";
import { PhotoViewerScreen } from "../screens/album/PhotoViewerScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type AlbumRouteParams = {
  Album: undefined;
  PhotoViewer: { photoId: string };
  Artwork: { photoId: string };
};

export const albumScreens: ScreenRegistry<AlbumRouteParams> = {
  Album: { getComponent: () => AlbumScreen },
  PhotoViewer: { getComponent: () => PhotoViewerScreen },
  Artwork: { getComponent: () => ArtworkScreen },
};
