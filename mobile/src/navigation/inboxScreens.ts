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
  Inbox: { component: InboxScreen, isAdultsOnly: true },
  InboxEmail: { component: EmailScreen, isAdultsOnly: true },
  InboxSettings: { component: InboxSettingsScreen, isAdultsOnly: true },
  AddInboxSender: { component: AddSenderScreen, isAdultsOnly: true },
};
