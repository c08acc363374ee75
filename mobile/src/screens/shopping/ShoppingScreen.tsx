import { formatListByAisle, isAdult, shoppingItemCollection } from "@wrenhouse/domain";
import { EmptyView, LoadingView } from "../../components/EmptyView";
import { IconButton } from "../../controls/IconButton";
import { Screen } from "../../components/Screen";
import { showToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";
import { useIsLoaded } from "../../hooks/useRecords";
import { AddItemBox } from "./AddItemBox";
import { SendToGroceryButton } from "./SendToGroceryButton";
import { ShoppingSections } from "./ShoppingSections";
import { useShoppingList } from "./useShoppingList";

function EmptyList({ canEdit }: { canEdit: boolean }) {
  if (!useIsLoaded(shoppingItemCollection)) return <LoadingView />;
  const message = canEdit
    ? "Add an item above, or plan recipes for the week and tap Make shopping list."
    : "Ask a grown-up to add what you need.";
  return <EmptyView icon="cart-outline" title="Nothing to buy" message={message} />;
}

export function ShoppingScreen() {
  const { textSharing } = useDevice();
  const canEdit = isAdult(useHousehold().currentMember);
  const { groups, openItems, cartItems } = useShoppingList();
  const hasOpenItems = groups.length > 0;

  async function shareList() {
    const text = formatListByAisle(groups);
    if (textSharing.shareText) return textSharing.shareText(text);
    await textSharing.copyText(text);
    showToast("List copied");
  }

  return (
    <Screen
      title="Shopping list"
      list={
        <ShoppingSections groups={groups} cartItems={cartItems} emptyView={<EmptyList canEdit={canEdit} />} />
      }
      headerActions={
        hasOpenItems && <IconButton icon="share-outline" label="Share the list" onPress={shareList} />
      }
      footer={canEdit && hasOpenItems && <SendToGroceryButton items={openItems} />}
    >
      {canEdit && <AddItemBox />}
    </Screen>
  );
}
