import {
  caldavSignInSchema,
  connectionCollection,
  connectionFieldsSchema,
  feedSignInSchema,
  isOAuthProvider,
  oauthProviderSchema,
  PROVIDER_NAMES,
  type CalendarProvider,
  type Member,
} from "@wrenhouse/domain";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { FormScreen } from "../../components/form/FormScreen";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useConnectionActions } from "../../hooks/useCalendarConnections";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { ConnectionDetail } from "./ConnectionDetailScreen";
import { PROVIDERS } from "./providers";
import { BLANK_CONNECTION, SharingFields } from "./SharingFields";
import { BLANK_SIGN_INS, CaldavSignInFields, FeedSignInFields } from "./SignInFields";

// An OAuth sign-in has no fields here, because it happens in the browser after the form is submitted.
const formSchema = connectionFieldsSchema.and(
  z.discriminatedUnion("provider", [
    feedSignInSchema,
    caldavSignInSchema,
    z.object({ provider: oauthProviderSchema }),
  ]),
);
type FormValues = z.infer<typeof formSchema>;

/** An account is usually its owner's own, while a feed is often a child's or the whole family's. */
function getInitialValues(provider: CalendarProvider, owner: Member): FormValues {
  const signIn = isOAuthProvider(provider) ? { provider } : BLANK_SIGN_INS[provider];
  if (provider === "ics_feed") return { ...BLANK_CONNECTION, ...signIn };
  return {
    ...BLANK_CONNECTION,
    ...signIn,
    displayName: `${owner.displayName}'s calendar`,
    memberIds: [owner.id],
  };
}

function ConnectCalendarForm({
  provider,
  connectionId,
}: {
  provider: CalendarProvider;
  connectionId: string;
}) {
  const { currentMember } = useHousehold();
  const { connectCalendar, signInWithOAuth } = useConnectionActions();
  const form = useSchemaForm(formSchema, getInitialValues(provider, currentMember), submitConnection);

  async function submitConnection(values: FormValues): Promise<void> {
    const signIn = "url" in values ? values : await signInWithOAuth(values.provider);
    if (signIn) await connectCalendar(connectionId, values, signIn);
    else form.setError("root", { message: "The sign-in wasn't finished, so nothing was connected." });
  }

  const frame = {
    title: PROVIDER_NAMES[provider],
    submitLabel: PROVIDERS[provider].submitLabel,
    needsConnection: true,
  };
  return (
    <FormScreen frame={frame} form={form}>
      <FormProvider {...form}>
        {provider === "ics_feed" && <FeedSignInFields />}
        {provider === "caldav" && <CaldavSignInFields />}
        <SharingFields canChangeDetail />
      </FormProvider>
    </FormScreen>
  );
}

/** Shows the form until the connection exists, and then the connection with its first sync and its calendars. */
export function ConnectCalendarScreen({ route }: ScreenProps<"ConnectCalendar">) {
  const [connectionId] = useState(useDevice().createId);
  const connection = useRecord(connectionCollection, connectionId);
  if (connection) return <ConnectionDetail connection={connection} />;
  return <ConnectCalendarForm provider={route.params.provider} connectionId={connectionId} />;
}
