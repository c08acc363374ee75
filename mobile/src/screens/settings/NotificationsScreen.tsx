import { isAdult, type NotificationKind } from "@wrenhouse/domain";
import { Card, Pill, Text } from "@wrenhouse/ui";
import { Button } from "../../controls/Button";
import { LoadingView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { SwitchRow } from "../../components/SwitchRow";
import { showErrorToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useNotificationSettings } from "../../notifications/useNotificationSettings";

const KINDS: { kind: NotificationKind; label: string; hint: string }[] = [
  { kind: "reminders", label: "Reminders", hint: "At their time, or in the morning if they have none" },
  { kind: "events", label: "Events", hint: "Before events that have a reminder set" },
  { kind: "tasks", label: "Tasks", hint: "When a task is due" },
  { kind: "approvals", label: "Approvals", hint: "When a child finishes a chore or asks for a reward" },
];

function describePermission(isGranted: boolean, isBrowser: boolean): string {
  if (isGranted)
    return isBrowser
      ? "In a browser they arrive while Wrenhouse is open."
      : "They arrive even when you're offline.";
  const fallback = "You'll see a banner while Wrenhouse is open instead.";
  return isBrowser ? `${fallback} A desktop browser can allow notifications in its site settings.` : fallback;
}

export function NotificationsScreen() {
  const { currentMember } = useHousehold();
  const { openSystemSettings } = useDevice().notifications;
  const { settings, setKindEnabled, enableNotifications } = useNotificationSettings();
  if (!settings)
    return (
      <Screen title="Notifications">
        <LoadingView />
      </Screen>
    );

  const { isGranted, isTimingExact, disabledKinds } = settings;
  return (
    <Screen title="Notifications">
      <Card>
        <Section
          title="On this device"
          trailing={<Pill label={isGranted ? "On" : "Off"} tone={isGranted ? "success" : "warning"} />}
        />
        <Text color="secondary">{describePermission(isGranted, !openSystemSettings)}</Text>
        {!isGranted && <Button label="Turn on notifications" onPress={enableNotifications} />}
        {isGranted && !isTimingExact && (
          <Button
            label="Allow exact timing"
            note="Without it they can be some minutes late"
            variant="secondary"
            onPress={() => openSystemSettings?.("exactAlarms")}
          />
        )}
      </Card>
      <Section title="Tell me about">
        <Card>
          {KINDS.filter(({ kind }) => kind !== "approvals" || isAdult(currentMember)).map(
            ({ kind, label, hint }) => (
              <SwitchRow
                key={kind}
                label={label}
                hint={hint}
                value={!disabledKinds.includes(kind)}
                onChange={(isEnabled) => void setKindEnabled(kind, isEnabled).catch(showErrorToast)}
              />
            ),
          )}
        </Card>
        {isAdult(currentMember) && (
          <Text variant="caption" color="secondary">
            You hear about what is for you, for nobody in particular, or for someone with no sign-in.
          </Text>
        )}
      </Section>
    </Screen>
  );
}
