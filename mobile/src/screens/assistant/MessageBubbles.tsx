import { createThemedStyles, RADIUS, SPACING, Text, useTheme } from "@wrenhouse/ui";
import { ActivityIndicator, View } from "react-native";
import { Button } from "../../controls/Button";
import { Row } from "../../components/layout";
import { useAnnouncement } from "../../hooks/useAnnouncement";

const BULLET = "• ";

/** `isLive` marks a transcript that is still being spoken. */
export function SpeakerBubble({ text, isLive }: { text: string; isLive?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.speaker, isLive && styles.live]}>
      <Text color={isLive ? "accent" : "onAccent"}>{text}</Text>
    </View>
  );
}

export function ReplyBubble({ text }: { text: string }) {
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View style={[styles.bubble, styles.reply]}>
      {text.split(/\n+/).map((line, index) => (
        <View key={index} style={styles.line}>
          {line.startsWith(BULLET) && <Text aria-hidden>{BULLET.trim()}</Text>}
          <Text selectable style={styles.lineText}>
            {line.startsWith(BULLET) ? line.slice(BULLET.length) : line}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ProgressBubble({ onCancel }: { onCancel: () => void }) {
  const styles = useStyles();
  return (
    <Row>
      <Row style={[styles.bubble, styles.reply]}>
        <ActivityIndicator aria-hidden color={useTheme().colors.accent} />
        <Text color="secondary">Reading…</Text>
      </Row>
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  speaker: { alignSelf: "flex-end", backgroundColor: colors.accent, borderBottomRightRadius: SPACING.xs },
  live: { backgroundColor: colors.accentTint },
  line: { flexDirection: "row", gap: SPACING.sm },
  lineText: { flexShrink: 1 },
  reply: {
    gap: SPACING.xs,
    alignSelf: "flex-start",
    backgroundColor: colors.card,
    borderColor: colors.edge,
    borderWidth: 1,
    borderBottomLeftRadius: SPACING.xs,
  },
}));
