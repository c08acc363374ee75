import { useNavigation } from "@react-navigation/native";
import { buildGroceryUrl, formatPlainList, hasItemPlaceholder, type ShoppingItem } from "@wrenhouse/domain";
import { Linking } from "react-native";
import { OnlineButton } from "../../components/OnlineButton";
import { showToast } from "../../toasts";
import { useDevice } from "../../hooks/useDevice";
import { useHousehold } from "../../hooks/useHousehold";

export function SendToGroceryButton({ items }: { items: ShoppingItem[] }) {
  const navigation = useNavigation();
  const { textSharing } = useDevice();
  const { groceryUrl } = useHousehold().family;

  async function sendList() {
    if (groceryUrl === null) return navigation.navigate("GroceryService");
    await textSharing.copyText(formatPlainList(items));
    if (hasItemPlaceholder(groceryUrl)) return navigation.navigate("GroceryItems");
    showToast("List copied, ready to paste");
    await Linking.openURL(buildGroceryUrl(groceryUrl, items));
  }

  return <OnlineButton label="Send to grocery service" onPress={sendList} />;
}
