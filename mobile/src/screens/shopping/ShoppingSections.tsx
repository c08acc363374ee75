import { EARLIER_WEEKS_TITLE, formatCount, getWeekStart, isAdult } from "@wrenhouse/domain";
import type { AisleGroup, MergedItem } from "@wrenhouse/domain";
import { MIN_TOUCH_SIZE, SPACING, Text } from "@wrenhouse/ui";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../controls/Button";
import { CardSegment } from "../../components/CardSegment";
import { Row } from "../../components/layout";
import { ScreenList } from "../../components/ScreenList";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";
import { ShoppingItemRow } from "./ShoppingItemRow";
import { useShoppingActions } from "./useShoppingActions";

const CART_TITLE = "In the cart";
/** The sections that one tap clears, each with its button's accessible name. */
const CLEAR_LABELS = new Map([
  [EARLIER_WEEKS_TITLE, "Clear what is left from earlier weeks"],
  [CART_TITLE, "Clear the cart"],
]);

type SectionRow =
  | { type: "heading"; key: string; items: MergedItem[] }
  | { type: "item"; key: string; item: MergedItem; isFirst: boolean; isLast: boolean };

function buildSectionRows({ aisle, items }: AisleGroup): SectionRow[] {
  const itemRows = items.map((item, index): SectionRow => ({
    type: "item",
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return items.length === 0 ? [] : [{ type: "heading", key: aisle, items }, ...itemRows];
}

interface Props {
  groups: AisleGroup[];
  cartItems: MergedItem[];
  emptyView: ReactElement;
}

export function ShoppingSections({ groups, cartItems, emptyView }: Props) {
  const { family, currentMember } = useHousehold();
  const { clearItems } = useShoppingActions();
  const currentWeekStart = getWeekStart(useToday(), family.locale);
  const clearSection = (items: MergedItem[]) =>
    clearItems(items, `Cleared ${formatCount(items.length, "item")}`);

  return (
    <ScreenList
      data={[...groups, { aisle: CART_TITLE, items: cartItems }].flatMap(buildSectionRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListEmptyComponent={emptyView}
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
            {CLEAR_LABELS.has(row.key) && isAdult(currentMember) && (
              <Button
                label="Clear"
                accessibilityLabel={CLEAR_LABELS.get(row.key)}
                variant="link"
                isCompact
                onPress={() => clearSection(row.items)}
              />
            )}
          </Row>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  firstHeadingRow: { paddingBottom: SPACING.md },
  headingRow: { minHeight: MIN_TOUCH_SIZE, marginTop: SPACING.xs },
  heading: { flex: 1 },
});
