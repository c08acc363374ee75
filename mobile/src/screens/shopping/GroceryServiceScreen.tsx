import { familyCollection } from "@wrenhouse/domain";
import { Text } from "@wrenhouse/ui";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useSchemaForm } from "../../components/form/useSchemaForm";
import { IconTile } from "../../components/IconTile";
import { ListCard, ListRow } from "../../components/ListCard";
import { useHousehold } from "../../hooks/useHousehold";
import { useSyncEngine } from "../../hooks/useSyncEngine";

export function GroceryServiceScreen() {
  const { writer } = useSyncEngine();
  const { family } = useHousehold();
  const form = useSchemaForm(familyCollection.fieldsSchema, family, ({ groceryUrl }) =>
    writer.editRecord(familyCollection, family.id, { groceryUrl }),
  );
  return (
    <FormScreen frame={{ title: "Grocery service", submitLabel: "Save" }} form={form}>
      <Text color="secondary">
        Where does your family shop online? Sending the list copies what is left to buy and opens this page.
      </Text>
      <TextField
        control={form.control}
        name="groceryUrl"
        label="Store's web address"
        placeholder="https://store.example/list"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ListCard>
        <ListRow
          title="Search for each item"
          detail="Copy the address of a search at your store, and put {item} in place of what you searched for."
          leading={<IconTile icon="search" />}
        />
        <ListRow
          title="Send the whole list"
          detail="If your store takes a list in its address, put {list} where it goes."
          leading={<IconTile icon="list" />}
        />
      </ListCard>
    </FormScreen>
  );
}
