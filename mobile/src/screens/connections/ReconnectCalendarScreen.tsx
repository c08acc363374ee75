import { calendarSignInSchema } from "@wrenhouse/domain";
import { FormProvider } from "react-hook-form";
import { FormScreen } from "../../components/form/FormScreen";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useConnectionActions } from "../../hooks/useCalendarConnections";
import type { ScreenProps } from "../../routeParams";
import { BLANK_SIGN_INS, CaldavSignInFields, FeedSignInFields } from "./SignInFields";

export function ReconnectCalendarScreen({ route }: ScreenProps<"ReconnectCalendar">) {
  const { connectionId, provider } = route.params;
  const { reconnectCalendar } = useConnectionActions();
  const form = useSchemaForm(calendarSignInSchema, BLANK_SIGN_INS[provider], (signIn) =>
    reconnectCalendar(connectionId, signIn),
  );
  const title = provider === "ics_feed" ? "Change link" : "Reconnect account";
  return (
    <FormScreen frame={{ title, submitLabel: "Connect", needsConnection: true }} form={form}>
      <FormProvider {...form}>
        {provider === "ics_feed" ? <FeedSignInFields /> : <CaldavSignInFields />}
      </FormProvider>
    </FormScreen>
  );
}
