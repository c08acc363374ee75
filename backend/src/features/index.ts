import { accountFeature } from "./account";
import { albumFeature } from "./album";
import { assistantFeature } from "./assistant";
import { calendarFeature } from "./calendar";
import { choresFeature } from "./chores";
import { connectionsFeature } from "./connections";
import { coreFeature } from "./core";
import { dashboardsFeature } from "./dashboards";
import { identityFeature } from "./identity";
import { inboxFeature } from "./inbox";
import { mealsFeature } from "./meals";
import { mediaFeature } from "./media";
import { modelFeature } from "./model";
import { notesFeature } from "./notes";
import { operationsFeature } from "./operations";
import { plansFeature } from "./plans";
import { remindersFeature } from "./reminders";

export const FEATURES = [
  coreFeature,
  dashboardsFeature,
  calendarFeature,
  connectionsFeature,
  choresFeature,
  remindersFeature,
  mealsFeature,
  notesFeature,
  assistantFeature,
  plansFeature,
  mediaFeature,
  inboxFeature,
  accountFeature,
  albumFeature,
  modelFeature,
  identityFeature,
  operationsFeature,
];
