import { SPACING } from "@wrenhouse/ui";
import { memo } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "../../controls/Chip";
import { useMemberOptions } from "../../components/form/useMemberOptions";

interface Props {
  /** Empty means everyone. */
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export const MemberFilter = memo(function MemberFilter({ selectedIds, onChange }: Props) {
  function toggleMember(id: string) {
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((otherId) => otherId !== id) : [...selectedIds, id],
    );
  }

  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Show events for"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {useMemberOptions().map(({ value, label, leading }) => (
        <Chip
          key={value}
          role="checkbox"
          label={label}
          leading={leading}
          isSelected={selectedIds.includes(value)}
          onPress={() => toggleMember(value)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
