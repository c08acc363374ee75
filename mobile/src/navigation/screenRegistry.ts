import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { RouteParams } from "./routes";

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export interface ScreenRegistration<Name extends keyof RouteParams> {
  /** A function, so that Metro's inline requires load the screen's module when it first opens. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The component renders a SheetScreen above the previous screen. */
  isSheet?: boolean;
  /** The route does not exist for a child. */
  isAdultsOnly?: boolean;
}

export type ScreenRegistry<Params> = { [Name in keyof Params & keyof RouteParams]: ScreenRegistration<Name> };
