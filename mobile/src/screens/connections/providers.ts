import type { CalendarProvider } from "@wrenhouse/domain";
import type { IconName } from "@wrenhouse/ui";

interface ProviderPresentation {
  icon: IconName;
  description: string;
  submitLabel: string;
}

export const PROVIDERS: Record<CalendarProvider, ProviderPresentation> = {
  ics_feed: { icon: "link", description: "From a team, school or club", submitLabel: "Connect" },
  caldav: { icon: "cloud", description: "iCloud, Fastmail or Nextcloud", submitLabel: "Connect" },
  oauth_a: {
    icon: "logo-google",
    description: "Gmail or Google Workspace",
    submitLabel: "Continue with Google",
  },
  oauth_b: {
    icon: "logo-microsoft",
    description: "Outlook.com or Microsoft 365",
    submitLabel: "Continue with Microsoft",
  },
};
