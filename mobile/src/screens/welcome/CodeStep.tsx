import { codeVerificationSchema, SIGN_IN_CODE_LENGTH } from "@wrenhouse/domain";
import { useEffect } from "react";
import { Button } from "../../controls/Button";
import { FormError } from "../../components/form/FormError";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { Row } from "../../components/layout";
import { showToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { OnboardingLayout } from "./OnboardingLayout";

interface Props {
  email: string;
  onVerify: (verification: { email: string; code: string }) => Promise<void>;
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerify, onResend, onChangeEmail }: Props) {
  const { control, submit, reset } = useSchemaForm(codeVerificationSchema, { email, code: "" }, onVerify);
  const { lifecycle } = useDevice();
  useEffect(() => lifecycle.onBackButton(onChangeEmail), [lifecycle, onChangeEmail]);

  async function resendCode() {
    await onResend();
    reset();
    showToast("We sent a new code");
  }

  return (
    <OnboardingLayout
      title="Check your email"
      message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${email}.`}
    >
      <TextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
      <FormError control={control} />
      <Button label="Sign in" onPress={submit} />
      <Row>
        <Button label="Change email" variant="link" isFlexible onPress={onChangeEmail} />
        <Button label="Send a new code" variant="link" isFlexible onPress={resendCode} />
      </Row>
    </OnboardingLayout>
  );
}
