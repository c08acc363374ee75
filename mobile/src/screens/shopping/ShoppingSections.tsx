import { FlashList } from "@shopify/flash-list";
import { formatCount, getWeekStart, isAdult, type AisleGroup, type ShoppingItem } from "@wrenhouse/domain";
import { MIN_TOUCH_SIZE, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { CardSegment } from "../../components/CardSegment";
import { Row } from "../../components/layout";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { ShoppingItemRow } from "./ShoppingItemRow";
import { useShoppingActions } from "./useShoppingActions";

const CART_TITLE = "In the cart";

type SectionRow =
  | { type: "heading"; key: string }
  | { type: "item"; key: string; item: ShoppingItem; isFirst: boolean; isLast: boolean };

function buildSectionRows({ aisle, items }: AisleGroup): SectionRow[] {
  const itemRows = items.map((item, index): SectionRow => ({
    type: "item",
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return items.length === 0 ? [] : [{ type: "heading", key: aisle }, ...itemRows];
}

export function ShoppingSections({ groups, cartItems }: { groups: AisleGroup[]; cartItems: ShoppingItem[] }) {
  const { family, currentMember } = useHousehold();
  const { clearItems } = useShoppingActions();
  const currentWeekStart = getWeekStart(useToday(), family.locale);
  const clearCart = () => clearItems(cartItems, `Cleared ${formatCount(cartItems.length, "item")}`);

  return (
    <FlashList
      data={[...groups, { aisle: CART_TITLE, items: cartItems }].flatMap(buildSectionRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // Otherwise the list would follow a ticked top row down to the cart.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: row, index }) =>
        row.type === "item" ? (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <ShoppingItemRow item={row.item} currentWeekStart={currentWeekStart} />
          </CardSegment>
        ) : (
          <Row style={index > 0 ? styles.headingRow : styles.firstHeadingRow}>
            <Text variant="smallLabel" color="secondary" role="heading" aria-level={2} style={styles.heading}>
              {row.key}
            </Text>
            {row.key === CART_TITLE && isAdult(currentMember) && (
              <Button
                label="Clear"
                accessibilityLabel="Clear the cart"
                variant="link"
                isCompact
                onPress={clearCart}
              />
            )}
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  firstHeadingRow: { paddingBottom: SPACING.md },
  headingRow: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.xs },
  heading: { flex: 1 },
});
