import { buildGroceryUrl, formatShoppingItem, type ShoppingItem } from "@wrenhouse/domain";
import { Icon, Pill, Text } from "@wrenhouse/ui";
import { useState } from "react";
import { Linking } from "react-native";
import { ListCard, ListRow } from "../../components/ListCard";
import { SheetScreen } from "../../components/SheetScreen";
import { useHousehold } from "../../hooks/useHousehold";
import { useShoppingList } from "./useShoppingList";

function GroceryLinkRow({ item, groceryUrl }: { item: ShoppingItem; groceryUrl: string }) {
  const [isVisited, setIsVisited] = useState(false);

  async function openItemPage() {
    await Linking.openURL(buildGroceryUrl(groceryUrl, [item]));
    setIsVisited(true);
  }

  const trailing = isVisited ? (
    <Pill tone="success" label="Opened" />
  ) : (
    <Icon name="open-outline" size={18} />
  );
  return <ListRow title={formatShoppingItem(item)} trailing={trailing} onPress={openItemPage} />;
}

/** For a grocery page that takes one item at a time. */
export function GroceryItemsSheet() {
  const { groceryUrl } = useHousehold().family;
  const { openItems } = useShoppingList();
  return (
    <SheetScreen title="Find each item">
      <Text color="secondary">Tap an item to look it up at your store. The whole list is copied too.</Text>
      <ListCard>
        {groceryUrl !== null &&
          openItems.map((item) => <GroceryLinkRow key={item.id} item={item} groceryUrl={groceryUrl} />)}
      </ListCard>
    </SheetScreen>
  );
}
