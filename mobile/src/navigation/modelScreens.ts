import { AiServersScreen } from "../screens/model/AiServersScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type ModelRouteParams = {
  AiServers: undefined;
};

export const modelScreens: ScreenRegistry<ModelRouteParams> = {
  AiServers: { getComponent: () => AiServersScreen, isAdultsOnly: true },
};
