import { useState } from "react";
import { IconButton } from "../../controls/IconButton";
import { MissingRecordScreen } from "../../components/MissingRecordScreen";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import type { ScreenProps } from "../../routeParams";
import { ShoppingItemForm } from "./ShoppingItemForm";
import { useShoppingActions } from "./useShoppingActions";
import { useShoppingList } from "./useShoppingList";

/** Not a RecordEditor, because a row can stand for several records, and removing a planned one only hides it. */
export function ShoppingItemEditorScreen({ route }: ScreenProps<"ShoppingItemEditor">) {
  const closeScreen = useCloseScreen();
  const { editItem, clearItems } = useShoppingActions();
  const { openItems, cartItems } = useShoppingList();
  const [item] = useState([...openItems, ...cartItems].find(({ id }) => id === route.params.itemId));
  if (!item) return <MissingRecordScreen noun="item" />;

  const removeFromList = async () => {
    await clearItems([item], `Removed ${item.name}`);
    closeScreen();
  };
  const headerActions = (
    <IconButton icon="trash-outline" color="danger" label="Remove item" onPress={removeFromList} />
  );
  return (
    <ShoppingItemForm
      frame={{ title: "Edit item", submitLabel: "Save", headerActions }}
      initialValues={item}
      onSubmit={(fields) => editItem(item, fields)}
    />
  );
}
