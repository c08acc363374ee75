import type { ScreenRegistry } from "./screenRegistry";

export type InboxRouteParams = Record<never, never>;

export const inboxScreens: ScreenRegistry<InboxRouteParams> = {};
