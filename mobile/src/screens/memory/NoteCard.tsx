import { useNavigation } from "@react-navigation/native";
import { formatRelativeDay, getDayOf, getThumbnailPath, type MemoryNote } from "@wrenhouse/domain";
import { Card, Pill, RADIUS, SPACING, Text } from "@wrenhouse/ui";
import { StyleSheet } from "react-native";
import { Row } from "../../components/layout";
import { MemberAvatars } from "../../components/MemberAvatars";
import { StoredImage } from "../../components/StoredImage";
import { Touchable } from "../../controls/Touchable";
import { useHousehold } from "../../hooks/useHousehold";
import { useToday } from "../../hooks/useNow";

export function NoteCard({ note }: { note: MemoryNote }) {
  const navigation = useNavigation();
  const { timeZone, locale } = useHousehold().family;
  const dayText = formatRelativeDay(getDayOf(note.createdAt, timeZone), useToday(), locale);
  return (
    <Touchable onPress={() => navigation.navigate("NoteEditor", { noteId: note.id })} style={styles.spacing}>
      <Card>
        <Row gap="md">
          <Text numberOfLines={5} style={styles.flexible}>
            {note.text}
          </Text>
          {note.imagePath !== null && (
            <StoredImage
              path={getThumbnailPath(note.imagePath)}
              label="The note's photo"
              style={styles.thumbnail}
            />
          )}
        </Row>
        <Row>
          <Row isWrapping gap="xs" style={styles.flexible}>
            {note.tags.map((tag) => (
              <Pill key={tag} label={tag} tone="accent" />
            ))}
          </Row>
          <Text variant="caption" color="secondary">
            {dayText}
          </Text>
          <MemberAvatars memberIds={[note.memberId]} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacing: { marginBottom: SPACING.sm, marginHorizontal: SPACING.xs },
  flexible: { flex: 1 },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.small },
});
