import { codeRequestSchema, codeVerificationSchema, SIGN_IN_CODE_LENGTH } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useState } from "react";
import { EmailField } from "../../components/form/EmailField";
import { FormError } from "../../components/form/FormError";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { showToast } from "../../toasts";
import { useInboxActions } from "../../hooks/useInbox";
import type { ScreenProps } from "../../routeParams";

function SenderCodeForm({ email }: { email: string }) {
  const { requestSenderCode, addSender } = useInboxActions();
  const form = useSchemaForm(codeVerificationSchema, { email, code: "" }, async (verification) => {
    await addSender(verification);
    showToast("You can now forward from that address");
  });
  return (
    <FormScreen
      form={form}
      frame={{ title: "Check your email", submitLabel: "Add address", needsConnection: true }}
    >
      <Text>
        We sent a {SIGN_IN_CODE_LENGTH}-digit code to {email}.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void form.submit()}
      />
      <OnlineButton
        label="Send a new code"
        variant="link"
        onPress={() => requestSenderCode(email).then(() => showToast("We sent a new code"))}
      />
    </FormScreen>
  );
}

export function AddSenderScreen({ route }: ScreenProps<"AddInboxSender">) {
  const { requestSenderCode } = useInboxActions();
  const [emailedAddress, setEmailedAddress] = useState<string>();
  const { control, submit } = useSchemaForm(
    codeRequestSchema,
    { email: route.params.email ?? "" },
    async ({ email }) => {
      await requestSenderCode(email);
      setEmailedAddress(email);
    },
  );

  if (emailedAddress) return <SenderCodeForm email={emailedAddress} />;
  return (
    <Screen title="Add an address" footer={<OnlineButton label="Email me a code" onPress={submit} />}>
      <EmailField
        control={control}
        name="email"
        label="Email address"
        hint="Another address of yours, such as work. We'll email a code to check that it's you."
        onSubmitEditing={() => void submit()}
      />
      <FormError control={control} />
    </Screen>
  );
}
