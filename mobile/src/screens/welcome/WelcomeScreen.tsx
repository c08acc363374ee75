import { codeRequestSchema } from "@wrenhouse/domain";
import { useState, type ReactNode } from "react";
import { Button } from "../../components/Button";
import { FormError } from "../../components/form/FormError";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useOnboarding } from "../../hooks/useOnboarding";
import { CodeStep } from "./CodeStep";
import { OnboardingLayout } from "./OnboardingLayout";

export function WelcomeScreen({ footer }: { footer: ReactNode }) {
  const { requestCode } = useOnboarding();
  const [emailedAddress, setEmailedAddress] = useState<string>();
  const { control, submit } = useSchemaForm(codeRequestSchema, { email: "" }, async ({ email }) => {
    await requestCode(email);
    setEmailedAddress(email);
  });

  if (emailedAddress)
    return <CodeStep email={emailedAddress} onChangeEmail={() => setEmailedAddress(undefined)} />;
  return (
    <OnboardingLayout
      title="Wrenhouse"
      message="Say it, snap it or forward it. One tap puts it on every phone in the family."
    >
      <TextField
        control={control}
        name="email"
        label="Email address"
        hint="New or returning, we'll email you a code. There's no password."
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => void submit()}
      />
      <FormError control={control} />
      <Button label="Email me a code" onPress={submit} />
      {footer}
    </OnboardingLayout>
  );
}
