import { pinEntrySchema } from "@wrenhouse/domain";
import { Button } from "../../controls/Button";
import { FormScreen } from "../../components/form/FormScreen";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { useChildMode } from "../../hooks/useChildMode";
import { useSignOut } from "../../hooks/useSignOut";
import { PinField } from "./PinField";

export function LeaveChildModeScreen() {
  const { leaveChildMode } = useChildMode();
  const { signOut } = useSignOut();
  const form = useSchemaForm(pinEntrySchema, { pin: "" }, ({ pin }) => leaveChildMode(pin));
  return (
    <FormScreen
      frame={{ title: "Leave child mode", submitLabel: "Unlock", needsConnection: true }}
      form={form}
    >
      <PinField
        control={form.control}
        name="pin"
        label="Grown-up's PIN"
        hint="The PIN of the grown-up who handed over this phone."
        autoFocus
        onSubmitEditing={() => void form.submit()}
      />
      <Button label="Forgot it? Sign in again" variant="link" onPress={signOut} />
    </FormScreen>
  );
}
