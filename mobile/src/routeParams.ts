import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CalendarProvider, CaptureIntent, Day, PlanLimit, SlotKey } from "@wrenhouse/domain";

export type TabParams = {
  Today: undefined;
  Calendar: undefined;
  Tasks: undefined;
  Meals: undefined;
  More: undefined;
};

/** Without `originalDay`, a series stands for its next occurrence. */
export type OccurrenceParams = { eventId: string; originalDay?: Day };

export type RouteParams = {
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
  AiServers: undefined;

  /** `initialText` starts the text box, and leads whatever is then typed or said. */
  Assistant: { initialText?: string } | undefined;
  Capture: { intent?: CaptureIntent } | undefined;
  PhotoReview: { captureId: string };

  EventDetail: OccurrenceParams;
  /** Without `eventId`, adds an event at `start` (a day or an instant), or at a suggested time on `day`. */
  EventEditor: Partial<OccurrenceParams> & { day?: Day; start?: string; memberIds?: string[] };
  DeleteSeries: OccurrenceParams;
  FamilyFeed: undefined;

  Connections: undefined;
  ConnectCalendar: { provider: CalendarProvider };
  ConnectionDetail: { connectionId: string };
  ConnectionEditor: { connectionId: string };
  ReconnectCalendar: { connectionId: string; provider: "caldav" | "ics_feed" };

  /** `dueAt` prefills a new task. */
  TaskEditor: { taskId?: string; dueAt?: string };
  TaskDetail: { taskId: string };
  TaskRejection: { taskId: string };
  Rewards: undefined;
  RewardEditor: { rewardId?: string };
  PointHistory: { memberId: string };
  PointAdjustment: { memberId: string };
  PinEditor: { memberId: string };
  HandOver: { memberId: string };
  LeaveChildMode: undefined;

  Reminders: undefined;
  ReminderDetail: { reminderId: string };
  ReminderEditor: { reminderId?: string };
  Notifications: undefined;

  MealSlot: SlotKey;
  MoveMeal: SlotKey;
  PlanRecipe: { recipeId: string; servings: number };
  Recipes: undefined;
  RecipeDetail: { recipeId: string; servings?: number | null };
  AddRecipe: undefined;
  RecipeEditor: { recipeId?: string; isPasting?: boolean; sourceUrl?: string };
  RecipeImport: undefined;
  MealIdeas: undefined;
  ShoppingList: undefined;
  ShoppingItemEditor: { itemId: string };
  GroceryService: undefined;
  GroceryItems: undefined;

  Find: undefined;
  Memory: undefined;
  NoteEditor: { noteId?: string };

  Album: undefined;
  PhotoViewer: { photoId: string };
  Artwork: { photoId: string };

  Inbox: undefined;
  InboxEmail: { emailId: string };
  InboxSettings: undefined;
  AddInboxSender: { email?: string };

  Dashboards: undefined;
  DashboardPairing: undefined;
  DashboardEditor: { dashboardId: string };
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

// React Navigation reads this global interface to type useNavigation().
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
