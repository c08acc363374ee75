import type { ScreenRegistry } from "./screenRegistry";

export type AssistantRouteParams = Record<never, never>;

export const assistantScreens: ScreenRegistry<AssistantRouteParams> = {};
