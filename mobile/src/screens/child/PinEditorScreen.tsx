import { memberCollection, PIN_DIGIT_COUNT, pinEntrySchema } from "@wrenhouse/domain";
import { FormScreen } from "../../components/form/FormScreen";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { OnlineButton } from "../../components/OnlineButton";
import { useChildMode } from "../../hooks/useChildMode";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { PinField } from "./PinField";

export function PinEditorScreen({ route }: ScreenProps<"PinEditor">) {
  const { memberId } = route.params;
  const closeScreen = useCloseScreen();
  const { dialogs } = useDevice();
  const { setPin, removePin } = useChildMode();
  const isOwnPin = useHousehold().currentMember.id === memberId;
  const member = useRecord(memberCollection, memberId);
  const form = useSchemaForm(pinEntrySchema, { pin: "" }, ({ pin }) => setPin(memberId, pin));
  if (!member) return <MissingRecordScreen noun="member" />;

  const title = isOwnPin ? "Your PIN" : `${member.displayName}'s PIN`;
  const purpose = isOwnPin
    ? "It gets you back out of child mode."
    : `It is asked for when a phone is handed over to ${member.displayName}.`;

  async function confirmRemoval() {
    if (!(await dialogs.confirm({ title: "Remove this PIN?", message: purpose, confirmLabel: "Remove" })))
      return;
    form.reset();
    await removePin(memberId);
    closeScreen();
  }

  return (
    <FormScreen frame={{ title, submitLabel: "Save", needsConnection: true }} form={form}>
      <PinField
        control={form.control}
        name="pin"
        label={`New ${PIN_DIGIT_COUNT}-digit PIN`}
        hint={purpose}
        autoFocus
      />
      {member.hasPin && <OnlineButton label="Remove PIN" variant="danger" onPress={confirmRemoval} />}
    </FormScreen>
  );
}
