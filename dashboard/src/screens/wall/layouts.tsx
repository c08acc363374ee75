import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WALL_SPACING } from "../../theme";

type Slots = Record<"clock" | "legend" | "status" | "today" | "nextDays" | "tasks" | "reminders", ReactNode>;

export function LandscapeLayout({ clock, legend, status, today, nextDays, tasks, reminders }: Slots) {
  return (
    <View style={[styles.page, styles.row]}>
      <View style={[styles.column, { flex: 1 }]}>
        {clock}
        {today}
      </View>
      <View style={[styles.column, { flex: 2 }]}>
        <View style={styles.header}>
          {legend}
          {status}
        </View>
        <View style={[styles.row, { flex: 5 }]}>{nextDays}</View>
        <View style={[styles.row, { flex: 4 }]}>
          {tasks}
          {reminders}
        </View>
      </View>
    </View>
  );
}

export function PortraitLayout({ clock, legend, status, today, nextDays, tasks, reminders }: Slots) {
  return (
    <View style={[styles.page, styles.column]}>
      <View style={styles.header}>
        {clock}
        {status}
      </View>
      <View style={styles.header}>{legend}</View>
      <View style={[styles.row, { flex: 7 }]}>
        <View style={{ flex: 1 }}>{today}</View>
        <View style={[styles.column, { flex: 1 }]}>
          {tasks}
          {reminders}
        </View>
      </View>
      <View style={[styles.row, { flex: 4 }]}>{nextDays}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: WALL_SPACING.page },
  row: { flexDirection: "row", gap: WALL_SPACING.lg },
  column: { gap: WALL_SPACING.lg },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    justifyContent: "space-between",
    gap: WALL_SPACING.lg,
  },
});
