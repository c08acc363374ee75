import { AssistantSheet } from "../screens/assistant/AssistantSheet";
import type { ScreenRegistry } from "./screenRegistry";

export type AssistantRouteParams = {
  /** `initialText` starts the text box, and leads whatever is then typed or said. */
  Assistant: { initialText?: string } | undefined;
};

export const assistantScreens: ScreenRegistry<AssistantRouteParams> = {
  Assistant: { getComponent: () => AssistantSheet, isSheet: true },
};
