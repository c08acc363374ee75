import type { NavigatorScreenParams } from "@react-navigation/native";
import type { PlanLimit } from "@wrenhouse/domain";
import { DraftEditorScreen } from "../screens/drafts/DraftEditorScreen";
import { SubscriptionScreen } from "../screens/plans/SubscriptionScreen";
import { UpgradeSheet } from "../screens/plans/UpgradeSheet";
import { DeleteFamilyScreen } from "../screens/settings/DeleteFamilyScreen";
import { FamilyEditorScreen } from "../screens/settings/FamilyEditorScreen";
import { InviteScreen } from "../screens/settings/InviteScreen";
import { MemberEditorScreen } from "../screens/settings/MemberEditorScreen";
import { ProfileSheet } from "../screens/settings/ProfileSheet";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { YourDataScreen } from "../screens/settings/YourDataScreen";
import { RefusedChangesScreen } from "../screens/sync/RefusedChangesScreen";
import { NeedsYouScreen } from "../screens/today/NeedsYouScreen";
import type { ScreenRegistry } from "./screenRegistry";
import { TabNavigator, type TabParams } from "./TabNavigator";

export type CoreRouteParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NeedsYou: undefined;
  DraftEditor: { draftId: string };
  RefusedChanges: undefined;
  Profile: undefined;
  Settings: undefined;
  FamilyEditor: undefined;
  MemberEditor: { memberId?: string };
  Invite: { memberId?: string };
  YourData: undefined;
  DeleteFamily: undefined;
  Subscription: undefined;
  Upgrade: { limit: PlanLimit };
};

export const coreScreens: ScreenRegistry<CoreRouteParams> = {
  Tabs: { getComponent: () => TabNavigator },
  NeedsYou: { getComponent: () => NeedsYouScreen },
  DraftEditor: { getComponent: () => DraftEditorScreen },
  RefusedChanges: { getComponent: () => RefusedChangesScreen },
  Profile: { getComponent: () => ProfileSheet, isSheet: true },
  Settings: { getComponent: () => SettingsScreen, isAdultsOnly: true },
  FamilyEditor: { getComponent: () => FamilyEditorScreen, isAdultsOnly: true },
  MemberEditor: { getComponent: () => MemberEditorScreen, isAdultsOnly: true },
  YourData: { getComponent: () => YourDataScreen },
  DeleteFamily: { getComponent: () => DeleteFamilyScreen, isAdultsOnly: true },
  Subscription: { getComponent: () => SubscriptionScreen, isAdultsOnly: true },
  Upgrade: { getComponent: () => UpgradeSheet, isSheet: true },
  Invite: { getComponent: () => InviteScreen, isAdultsOnly: true },
};
