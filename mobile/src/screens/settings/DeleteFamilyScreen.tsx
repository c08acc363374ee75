import { isFamilyName } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Field } from "../../components/form/Field";
import { OnlineButton } from "../../components/OnlineButton";
import { Screen } from "../../components/Screen";
import { TextBox } from "../../components/TextBox";
import { useHousehold } from "../../hooks/useHousehold";
import { useSignOut } from "../../hooks/useSignOut";
import { SubscriptionWarning } from "../plans/SubscriptionWarning";

export function DeleteFamilyScreen() {
  const { family } = useHousehold();
  const { signOutWithRequest } = useSignOut();
  const [typedName, setTypedName] = useState("");
  const label = `Type “${family.name}” to confirm`;
  const deleteFamily = () =>
    signOutWithRequest("DELETE", `/families/${family.id}?confirm=${encodeURIComponent(typedName)}`);

  return (
    <Screen
      title="Delete the family"
      footer={
        <OnlineButton
          label="Delete everything"
          variant="danger"
          isDisabled={!isFamilyName(family, typedName)}
          onPress={deleteFamily}
        />
      }
    >
      <Text>
        Every event, task, recipe, note and photo will be erased, with everyone's accounts. This can't be
        undone, so export first if you want a copy.
      </Text>
      <SubscriptionWarning />
      <Field label={label}>
        <TextBox label={label} value={typedName} onChangeText={setTypedName} autoCorrect={false} />
      </Field>
    </Screen>
  );
}
