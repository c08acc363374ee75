import { handOverSchema, memberCollection, PIN_DIGIT_COUNT } from "@wrenhouse/domain";
import { Avatar } from "@wrenhouse/ui";
import { FormScreen } from "../../components/form/FormScreen";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { ListCard, ListRow } from "../../components/ListCard";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { useChildMode } from "../../hooks/useChildMode";
import { useHousehold } from "../../hooks/useHousehold";
import { useRecord } from "../../hooks/useRecords";
import type { ScreenProps } from "../../routeParams";
import { PinField } from "./PinField";

export function HandOverScreen({ route }: ScreenProps<"HandOver">) {
  const { memberId } = route.params;
  const { currentMember } = useHousehold();
  const child = useRecord(memberCollection, memberId);
  const { setPin, enterChildMode } = useChildMode();
  const form = useSchemaForm(handOverSchema, { memberId, pin: "", childPin: undefined }, async (handOver) => {
    if (!currentMember.hasPin) await setPin(currentMember.id, handOver.pin);
    await enterChildMode(handOver);
  });
  if (!child) return <MissingRecordScreen noun="member" />;

  return (
    <FormScreen frame={{ title: "Child mode", submitLabel: "Hand over", needsConnection: true }} form={form}>
      <ListCard>
        <ListRow
          title={child.displayName}
          detail="Sees their own jobs, points and notes, and can look at the calendar, meals and album."
          leading={<Avatar member={child} size={40} />}
        />
      </ListCard>
      <PinField
        control={form.control}
        name="pin"
        label={currentMember.hasPin ? "Your PIN" : `Choose a ${PIN_DIGIT_COUNT}-digit PIN`}
        hint="You'll need it, and a connection, to get back to your own view."
        autoFocus
      />
      {child.hasPin && (
        <PinField control={form.control} name="childPin" label={`${child.displayName}'s PIN`} />
      )}
    </FormScreen>
  );
}
