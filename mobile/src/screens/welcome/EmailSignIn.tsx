import { codeRequestSchema, type PendingLink } from "@wrenhouse/domain";
import { useState, type ReactNode } from "react";
import { Button } from "../../controls/Button";
import { EmailField } from "../../components/form/EmailField";
import { FormError } from "../../components/form/FormError";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useEmailSignIn } from "../../hooks/useEmailSignIn";
import { CodeStep } from "./CodeStep";
import { OnboardingLayout } from "./OnboardingLayout";

interface Props {
  title: string;
  message: string;
  emailHint: string;
  pendingLink?: PendingLink;
  /** Shown under the email form. */
  children: ReactNode;
}

/** Asks for an email address, then for the code that was sent to it. */
export function EmailSignIn({ title, message, emailHint, pendingLink, children }: Props) {
  const { requestCode, verifyCode } = useEmailSignIn(pendingLink?.linkToken);
  const [emailedAddress, setEmailedAddress] = useState<string>();
  const defaultValues = { email: pendingLink?.email ?? "" };
  const { control, submit } = useSchemaForm(codeRequestSchema, defaultValues, async ({ email }) => {
    await requestCode(email);
    setEmailedAddress(email);
  });

  if (emailedAddress) {
    return (
      <CodeStep
        email={emailedAddress}
        onVerify={verifyCode}
        onResend={() => requestCode(emailedAddress)}
        onChangeEmail={() => setEmailedAddress(undefined)}
      />
    );
  }
  return (
    <OnboardingLayout title={title} message={message}>
      <EmailField
        control={control}
        name="email"
        label="Email address"
        hint={emailHint}
        onSubmitEditing={() => void submit()}
      />
      <FormError control={control} />
      <Button label="Email me a code" onPress={submit} />
      {children}
    </OnboardingLayout>
  );
}
