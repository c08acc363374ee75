import { AddSenderScreen } from "../screens/inbox/AddSenderScreen";
import { EmailScreen } from "../screens/inbox/EmailScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { InboxSettingsScreen } from "../screens/inbox/InboxSettingsScreen";
import type { ScreenRegistry } from "./screenRegistry";

export type InboxRouteParams = {
  Inbox: undefined;
  InboxEmail: { emailId: string };
  InboxSettings: undefined;
  AddInboxSender: { email?: string };
};

export const inboxScreens: ScreenRegistry<InboxRouteParams> = {
  Inbox: { getComponent: () => InboxScreen, isAdultsOnly: true },
  InboxEmail: { getComponent: () => EmailScreen, isAdultsOnly: true },
  InboxSettings: { getComponent: () => InboxSettingsScreen, isAdultsOnly: true },
  AddInboxSender: { getComponent: () => AddSenderScreen, isAdultsOnly: true },
};
