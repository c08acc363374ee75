// Each stop is a list of steps from the tabs. Its name is its route's, with an optional "-variant".
import {
  choosePhoto,
  enterText,
  refuseTaskWrites,
  selectOption,
  selectTab,
  waitForImages,
  waitForText,
} from "./steps";

const TODAY = [selectTab("Today")];
const CALENDAR = [selectTab("Calendar")];
const TASKS = [selectTab("Tasks")];
const MEALS = [selectTab("Meals")];
const MORE = [selectTab("More")];
const PROFILE = [...TODAY, /'s profile$/];
const NEEDS_YOU = [...TODAY, /needs? you/];
const EVENT = [...TODAY, /Parent-teacher conferences and/];
const REWARDS = [...TASKS, "Rewards"];
const RECIPES = [...MEALS, "Recipes"];
const RECIPE = [...RECIPES, /^Baked Mediterranean/];
const DINNER = [...MEALS, /^Wednesday dinner/i];
const SHOPPING = [...MORE, /^Shopping list/];
const REMINDERS = [...MORE, /^Reminders/];
const ALBUM = [...MORE, /^Album/];
const MEMORY = [...MORE, /^Memory/];
const INBOX = [...MORE, /^Inbox/];
const SETTINGS = [...MORE, /^Family & Settings/];
const CONNECTIONS = [...SETTINGS, /^Connected Calendars/];
const DASHBOARDS = [...SETTINGS, /^Wall screens/];

export const ASSISTANT_EXCHANGE = [
  ...TODAY,
  "Open the assistant",
  enterText("Message", "dentist Tuesday at 4 for Mia and remind me Monday night to find her insurance card"),
  "Send",
  waitForText("Find Mia's insurance card"),
];

/** Every role reaches these in any household. */
const COMMON_STOPS = {
  "Tabs-today": TODAY,
  "Tabs-calendar-day": [...CALENDAR, selectOption("Day")],
  "Tabs-calendar-month": [...CALENDAR, selectOption("Month")],
  "Tabs-calendar-week": [...CALENDAR, selectOption("Week")],
  "Tabs-tasks": TASKS,
  "Tabs-meals": MEALS,
  "Tabs-more": MORE,
  Profile: PROFILE,
  Rewards: REWARDS,
  PointHistory: [...REWARDS, "History"],
  Recipes: RECIPES,
  ShoppingList: SHOPPING,
  Reminders: REMINDERS,
  Album: ALBUM,
  Memory: MEMORY,
};

/** These depend on the adult's role, the plan and the server's settings. */
export const ACCOUNT_STOPS = {
  Subscription: [...SETTINGS, /^Subscription/],
  AiServers: [...SETTINGS, /^AI server/],
  YourData: [...SETTINGS, /^Your data/],
};

const PARENT_STOPS = {
  ...COMMON_STOPS,
  ...ACCOUNT_STOPS,
  MealSlot: DINNER,
  Inbox: INBOX,
  Settings: SETTINGS,
  Connections: CONNECTIONS,
  FamilyFeed: [...SETTINGS, /^Share your calendar/],
  Dashboards: DASHBOARDS,
};

export const EMPTY_STOPS = {
  ...PARENT_STOPS,
  Assistant: [...TODAY, "Open the assistant"],
  Capture: [...TODAY, "Capture a photo"],
  "Capture-photo": [...TODAY, "Capture a photo", choosePhoto],
  Find: [...TODAY, "Search"],
  EventEditor: [...CALENDAR, "Add event"],
  "TaskEditor-invalid": [...TASKS, "Add task", "Save"],
  RewardEditor: [...REWARDS, "Add reward"],
  AddRecipe: [...RECIPES, "Add a recipe"],
  "RecipeEditor-paste": [...RECIPES, "Add a recipe", /^Paste the text/],
  RecipeImport: [...RECIPES, "Add a recipe", /^From a web page/],
  MealIdeas: [...MEALS, "Ideas"],
  MemberEditor: [...SETTINGS, "Add member"],
  Invite: [...SETTINGS, "Invite", "Create invite code"],
  "ConnectCalendar-caldav": [...CONNECTIONS, /iCloud/],
  DashboardPairing: [...DASHBOARDS, "Pair a screen"],
  GroceryService: [...SETTINGS, /^Grocery service/],
  Notifications: [...SETTINGS, /^Notifications/],
};

export const CROWDED_STOPS = {
  ...PARENT_STOPS,
  "Tabs-tasks-by-date": [...TASKS, selectOption("By date")],
  NeedsYou: NEEDS_YOU,
  DraftEditor: [...NEEDS_YOU, "Edit"],
  PhotoReview: [...NEEDS_YOU, "See photo"],
  TaskRejection: [...NEEDS_YOU, /^Reject/],
  Find: [...TODAY, "Search", enterText("Search", "con")],
  HandOver: [...PROFILE, /^Hand over to Maximiliana/],
  EventDetail: EVENT,
  EventEditor: [...EVENT, "Edit"],
  DeleteSeries: [...EVENT, "Delete"],
  TaskDetail: [...TODAY, /^Sort the outgrown/],
  TaskEditor: [...TODAY, /^Sort the outgrown/, "Edit task"],
  PointAdjustment: [...REWARDS, "History", "Adjust points"],
  "MealSlot-change": [...DINNER, "Change"],
  MoveMeal: [...DINNER, "Move"],
  RecipeDetail: RECIPE,
  RecipeEditor: [...RECIPE, "Edit recipe"],
  PlanRecipe: [...RECIPE, "Add to plan"],
  ShoppingItemEditor: [...SHOPPING, /^apricots/],
  GroceryItems: [...SHOPPING, "Send to grocery service"],
  ReminderDetail: [...REMINDERS, /^Renew the passports/],
  ReminderEditor: [...REMINDERS, /^Renew the passports/, /^Edit/],
  PhotoViewer: [...ALBUM, /Photo by/],
  Artwork: [...ALBUM, /Photo by/, "Create artwork", waitForImages],
  NoteEditor: [...MEMORY, /^Park behind/],
  InboxEmail: [...INBOX, /party/i],
  "InboxEmail-rejected": [...INBOX, /This weekend only/],
  InboxSettings: [...INBOX, "Forwarding settings"],
  AddInboxSender: [...INBOX, "Forwarding settings", "Add another address"],
  FamilyEditor: [...SETTINGS, /^The Featherstonehaugh/],
  MemberEditor: [...SETTINGS, /^Maximiliana/],
  PinEditor: [...SETTINGS, /^Maximiliana.*PIN/],
  ConnectCalendar: [...CONNECTIONS, /team, school or club/],
  ConnectionDetail: [...CONNECTIONS, /Oakwood/],
  ConnectionEditor: [...CONNECTIONS, /Oakwood/, /^For /],
  ReconnectCalendar: [...CONNECTIONS, /Oakwood/, "Change link"],
  DashboardEditor: [...DASHBOARDS, /^Tablet on/],
  DeleteFamily: [...ACCOUNT_STOPS.YourData, "Delete family"],
  Assistant: ASSISTANT_EXCHANGE,
  MealIdeas: [...MEALS, "Ideas", "Suggest ideas", waitForText("Show other ideas")],
};

export const ADULT_STOPS = {
  ...ACCOUNT_STOPS,
  "Artwork-review": [
    ...CROWDED_STOPS.Artwork,
    selectOption("Watercolor"),
    "Create artwork",
    waitForText("Keep adds it"),
  ],
  "Album-added": [...ALBUM, /Photo by/, "Create artwork", "Keep", waitForText("Added to the album")],
  "YourData-dialog": [...ACCOUNT_STOPS.YourData, "Delete account"],
  ConnectionDetail: [...CONNECTIONS, /Alex's work/],
  RefusedChanges: [
    refuseTaskWrites,
    ...TASKS,
    "Add task",
    enterText("Title", "Book the dentist for the week after spring break"),
    "Save",
    /couldn't be saved/,
  ],
};

export const FREE_LIMIT_STOPS = {
  Subscription: ACCOUNT_STOPS.Subscription,
  Upgrade: [...TODAY, "Open the assistant"],
  Inbox: INBOX,
};

export const OFFLINE_STOPS = {
  ...ACCOUNT_STOPS,
  NeedsYou: NEEDS_YOU,
  Assistant: EMPTY_STOPS.Assistant,
  ShoppingList: SHOPPING,
  Album: ALBUM,
  FamilyFeed: PARENT_STOPS.FamilyFeed,
  PhotoReview: [...EMPTY_STOPS["Capture-photo"], "Read it later"],
  "Tabs-today": TODAY,
  "Memory-undo": [...CROWDED_STOPS.NoteEditor, "Delete note"],
};

export const LARGE_TEXT_STOPS = {
  ...PARENT_STOPS,
  NeedsYou: NEEDS_YOU,
  PhotoReview: CROWDED_STOPS.PhotoReview,
  EventEditor: CROWDED_STOPS.EventEditor,
  TaskEditor: CROWDED_STOPS.TaskEditor,
  RecipeDetail: RECIPE,
  Assistant: EMPTY_STOPS.Assistant,
};

export const CHILD_STOPS = COMMON_STOPS;

export const CHILD_MODE_STOPS = {
  Profile: PROFILE,
  LeaveChildMode: [...PROFILE, "Leave child mode"],
  "Tabs-today": TODAY,
};

export const WELCOME_STOPS = {
  Welcome: [],
  "Welcome-code": [
    enterText("Email address", "maximiliana.featherstonehaugh@mail.example.com"),
    "Email me a code",
    waitForText("Check your email"),
  ],
};

export const SETUP_STOPS = { "Setup-create": [], "Setup-join": [selectOption("Join with a code")] };
