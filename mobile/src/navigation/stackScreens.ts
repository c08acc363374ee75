import type { ComponentType } from "react";
import type { RouteName, ScreenProps } from "../routeParams";
import { AlbumScreen } from "../screens/album/AlbumScreen";
import { ArtworkScreen } from "../screens/album/ArtworkScreen";
import { PhotoViewerScreen } from "../screens/album/PhotoViewerScreen";
import { AssistantSheet } from "../screens/assistant/AssistantSheet";
import { DeleteSeriesSheet } from "../screens/calendar/DeleteSeriesSheet";
import { EventDetailScreen } from "../screens/calendar/EventDetailScreen";
import { EventEditorScreen } from "../screens/calendar/EventEditorScreen";
import { FamilyFeedScreen } from "../screens/calendar/feed/FamilyFeedScreen";
import { CaptureScreen } from "../screens/capture/CaptureScreen";
import { HandOverScreen } from "../screens/child/HandOverScreen";
import { LeaveChildModeScreen } from "../screens/child/LeaveChildModeScreen";
import { PinEditorScreen } from "../screens/child/PinEditorScreen";
import { ConnectCalendarScreen } from "../screens/connections/ConnectCalendarScreen";
import { ConnectionDetailScreen } from "../screens/connections/ConnectionDetailScreen";
import { ConnectionEditorScreen } from "../screens/connections/ConnectionEditorScreen";
import { ConnectionsScreen } from "../screens/connections/ConnectionsScreen";
import { ReconnectCalendarScreen } from "../screens/connections/ReconnectCalendarScreen";
import { DashboardEditorScreen } from "../screens/dashboards/DashboardEditorScreen";
import { DashboardPairingScreen } from "../screens/dashboards/DashboardPairingScreen";
import { DashboardsScreen } from "../screens/dashboards/DashboardsScreen";
import { DraftEditorScreen } from "../screens/drafts/DraftEditorScreen";
import { AddSenderScreen } from "../screens/inbox/AddSenderScreen";
import { EmailScreen } from "../screens/inbox/EmailScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { InboxSettingsScreen } from "../screens/inbox/InboxSettingsScreen";
import { MealSlotSheet } from "../screens/meals/MealSlotSheet";
import { MoveMealScreen, PlanRecipeScreen } from "../screens/meals/SlotPickerScreens";
import { MemoryScreen } from "../screens/memory/MemoryScreen";
import { NoteEditorScreen } from "../screens/memory/NoteEditorScreen";
import { AiServersScreen } from "../screens/model/AiServersScreen";
import { SubscriptionScreen } from "../screens/plans/SubscriptionScreen";
import { UpgradeSheet } from "../screens/plans/UpgradeSheet";
import { AddRecipeSheet } from "../screens/recipes/AddRecipeSheet";
import { MealIdeasScreen } from "../screens/recipeDrafts/MealIdeasScreen";
import { RecipeDetailScreen } from "../screens/recipes/RecipeDetailScreen";
import { RecipeEditorScreen } from "../screens/recipes/RecipeEditorScreen";
import { RecipeImportScreen } from "../screens/recipeDrafts/RecipeImportScreen";
import { RecipesScreen } from "../screens/recipes/RecipesScreen";
import { ReminderDetailScreen } from "../screens/reminders/ReminderDetailScreen";
import { ReminderEditorScreen } from "../screens/reminders/ReminderEditorScreen";
import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import { PhotoReviewScreen } from "../screens/review/PhotoReviewScreen";
import { PointAdjustmentScreen } from "../screens/rewards/PointAdjustmentScreen";
import { PointHistoryScreen } from "../screens/rewards/PointHistoryScreen";
import { RewardEditorScreen } from "../screens/rewards/RewardEditorScreen";
import { RewardsScreen } from "../screens/rewards/RewardsScreen";
import { FindScreen } from "../screens/search/FindScreen";
import { DeleteFamilyScreen } from "../screens/settings/DeleteFamilyScreen";
import { FamilyEditorScreen } from "../screens/settings/FamilyEditorScreen";
import { InviteScreen } from "../screens/settings/InviteScreen";
import { MemberEditorScreen } from "../screens/settings/MemberEditorScreen";
import { NotificationsScreen } from "../screens/settings/NotificationsScreen";
import { ProfileSheet } from "../screens/settings/ProfileSheet";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { YourDataScreen } from "../screens/settings/YourDataScreen";
import { GroceryItemsSheet } from "../screens/shopping/GroceryItemsSheet";
import { GroceryServiceScreen } from "../screens/shopping/GroceryServiceScreen";
import { ShoppingItemEditorScreen } from "../screens/shopping/ShoppingItemEditorScreen";
import { ShoppingScreen } from "../screens/shopping/ShoppingScreen";
import { RefusedChangesScreen } from "../screens/sync/RefusedChangesScreen";
import { TaskDetailScreen } from "../screens/tasks/TaskDetailScreen";
import { TaskEditorScreen } from "../screens/tasks/TaskEditorScreen";
import { TaskRejectionScreen } from "../screens/tasks/TaskRejectionScreen";
import { NeedsYouScreen } from "../screens/today/NeedsYouScreen";
import { TabNavigator } from "./TabNavigator";

export interface ScreenRegistration<Name extends RouteName> {
  /** A function, so that Metro's inline requires load the screen's module when it first opens. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The component renders a SheetScreen above the previous screen. */
  isSheet?: boolean;
  /** The route does not exist for a child. */
  isAdultsOnly?: boolean;
}

export const SCREENS: { [Name in RouteName]: ScreenRegistration<Name> } = {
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
  AiServers: { getComponent: () => AiServersScreen, isAdultsOnly: true },

  Assistant: { getComponent: () => AssistantSheet, isSheet: true },
  Capture: { getComponent: () => CaptureScreen },
  PhotoReview: { getComponent: () => PhotoReviewScreen },

  EventDetail: { getComponent: () => EventDetailScreen },
  EventEditor: { getComponent: () => EventEditorScreen, isAdultsOnly: true },
  DeleteSeries: { getComponent: () => DeleteSeriesSheet, isSheet: true, isAdultsOnly: true },
  FamilyFeed: { getComponent: () => FamilyFeedScreen, isAdultsOnly: true },

  Connections: { getComponent: () => ConnectionsScreen, isAdultsOnly: true },
  ConnectCalendar: { getComponent: () => ConnectCalendarScreen, isAdultsOnly: true },
  ConnectionDetail: { getComponent: () => ConnectionDetailScreen, isAdultsOnly: true },
  ConnectionEditor: { getComponent: () => ConnectionEditorScreen, isAdultsOnly: true },
  ReconnectCalendar: { getComponent: () => ReconnectCalendarScreen, isAdultsOnly: true },

  TaskEditor: { getComponent: () => TaskEditorScreen, isAdultsOnly: true },
  TaskDetail: { getComponent: () => TaskDetailScreen },
  TaskRejection: { getComponent: () => TaskRejectionScreen, isAdultsOnly: true },
  Rewards: { getComponent: () => RewardsScreen },
  RewardEditor: { getComponent: () => RewardEditorScreen, isAdultsOnly: true },
  PointHistory: { getComponent: () => PointHistoryScreen },
  PointAdjustment: { getComponent: () => PointAdjustmentScreen, isAdultsOnly: true },
  PinEditor: { getComponent: () => PinEditorScreen, isAdultsOnly: true },
  HandOver: { getComponent: () => HandOverScreen, isAdultsOnly: true },
  LeaveChildMode: { getComponent: () => LeaveChildModeScreen },

  Reminders: { getComponent: () => RemindersScreen },
  ReminderDetail: { getComponent: () => ReminderDetailScreen },
  ReminderEditor: { getComponent: () => ReminderEditorScreen, isAdultsOnly: true },
  Notifications: { getComponent: () => NotificationsScreen },

  MealSlot: { getComponent: () => MealSlotSheet, isSheet: true, isAdultsOnly: true },
  MoveMeal: { getComponent: () => MoveMealScreen, isAdultsOnly: true },
  PlanRecipe: { getComponent: () => PlanRecipeScreen, isAdultsOnly: true },
  Recipes: { getComponent: () => RecipesScreen },
  RecipeDetail: { getComponent: () => RecipeDetailScreen },
  AddRecipe: { getComponent: () => AddRecipeSheet, isSheet: true, isAdultsOnly: true },
  RecipeEditor: { getComponent: () => RecipeEditorScreen, isAdultsOnly: true },
  RecipeImport: { getComponent: () => RecipeImportScreen, isAdultsOnly: true },
  MealIdeas: { getComponent: () => MealIdeasScreen, isAdultsOnly: true },
  ShoppingList: { getComponent: () => ShoppingScreen },
  ShoppingItemEditor: { getComponent: () => ShoppingItemEditorScreen, isAdultsOnly: true },
  GroceryService: { getComponent: () => GroceryServiceScreen, isAdultsOnly: true },
  GroceryItems: { getComponent: () => GroceryItemsSheet, isSheet: true, isAdultsOnly: true },

  Find: { getComponent: () => FindScreen },
  Memory: { getComponent: () => MemoryScreen },
  NoteEditor: { getComponent: () => NoteEditorScreen },

  Album: { getComponent: () => AlbumScreen },
  PhotoViewer: { getComponent: () => PhotoViewerScreen },
  Artwork: { getComponent: () => ArtworkScreen },

  Inbox: { getComponent: () => InboxScreen, isAdultsOnly: true },
  InboxEmail: { getComponent: () => EmailScreen, isAdultsOnly: true },
  InboxSettings: { getComponent: () => InboxSettingsScreen, isAdultsOnly: true },
  AddInboxSender: { getComponent: () => AddSenderScreen, isAdultsOnly: true },

  Dashboards: { getComponent: () => DashboardsScreen, isAdultsOnly: true },
  DashboardPairing: { getComponent: () => DashboardPairingScreen, isAdultsOnly: true },
  DashboardEditor: { getComponent: () => DashboardEditorScreen, isAdultsOnly: true },
};
