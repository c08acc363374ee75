import { diffFields, shoppingItemCollection } from "@wrenhouse/domain";
import { useState } from "react";
import { IconButton } from "../../components/IconButton";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { useRecord } from "../../hooks/useRecords";
import { useSyncEngine } from "../../hooks/useSyncEngine";
import type { ScreenProps } from "../../navigation/screenRegistry";
import { ShoppingItemForm } from "./ShoppingItemForm";
import { useShoppingActions } from "./useShoppingActions";

/** Not a RecordEditor, because removing a planned item hides it instead of deleting it. */
export function ShoppingItemEditorScreen({ route, navigation }: ScreenProps<"ShoppingItemEditor">) {
  const { writer } = useSyncEngine();
  const { clearItems } = useShoppingActions();
  const [item] = useState(useRecord(shoppingItemCollection, route.params.itemId));
  if (!item) return <MissingRecordScreen noun="item" />;

  const removeFromList = async () => {
    await clearItems([item], `Removed ${item.name}`);
    navigation.goBack();
  };
  const headerActions = (
    <IconButton icon="trash-outline" color="danger" label="Remove item" onPress={removeFromList} />
  );
  return (
    <ShoppingItemForm
      frame={{ title: "Edit item", submitLabel: "Save", headerActions }}
      initialValues={item}
      onSubmit={(fields) =>
        writer.editRecord(shoppingItemCollection, item.id, diffFields(shoppingItemCollection, item, fields))
      }
    />
  );
}
