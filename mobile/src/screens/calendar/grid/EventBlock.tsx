import { formatCount, formatTimeRange, joinDetails, selectMembers, type Occurrence } from "@wrenhouse/domain";
import {
  AvatarGroup,
  createThemedStyles,
  Icon,
  Pill,
  SPACING,
  TYPOGRAPHY,
  useIsWideWindow,
} from "@wrenhouse/ui";
import { View } from "react-native";
import { Column, Row } from "../../../components/layout";
import { Touchable } from "../../../controls/Touchable";
import { useHousehold } from "../../../hooks/useHousehold";
import { splitTitleLines, type Block } from "../layout/blocks";
import { getColumnSpanStyle, GRID_METRICS, type GridView } from "./gridMetrics";
import { ClippedLine, GridText } from "./GridText";
import { OccurrenceTile } from "./OccurrenceTile";

const BLOCK_VERTICAL_PADDING = 4;
const MAX_WIDE_LANE_COUNT = 3;
const MIN_HEIGHT_FOR_DETAILS = 42;
const MIN_HEIGHT_FOR_THIRD_LINE = 64;

interface TileProps {
  occurrence: Occurrence;
  height: number;
  /** The tile has a phone's narrowest lane of its kind, which has room for less. */
  isCompact: boolean;
  /** Otherwise each word gets its own clipped line, because wrapping would break long words. */
  canWrapTitle: boolean;
}

function NarrowTile({ occurrence, height, isCompact, canWrapTitle }: TileProps) {
  const styles = useStyles();
  const lineCount = Math.floor((height - BLOCK_VERTICAL_PADDING) / TYPOGRAPHY.grid.lineHeight);
  const hasSourceIcon = occurrence.sourceName !== null && lineCount > 1;
  const titleLineCount = hasSourceIcon ? lineCount - 1 : lineCount;
  const words = splitTitleLines(occurrence.title).slice(0, isCompact ? 1 : titleLineCount);
  return (
    <OccurrenceTile occurrence={occurrence} style={styles.narrowTile}>
      {canWrapTitle ? (
        <GridText allowFontScaling={false} numberOfLines={titleLineCount}>
          {occurrence.title}
        </GridText>
      ) : (
        words.map((word, index) => <ClippedLine key={index} text={word} />)
      )}
      {hasSourceIcon && <Icon name="link" size={12} color="text" />}
    </OccurrenceTile>
  );
}

function WideTile({ occurrence, height, isCompact }: TileProps) {
  const styles = useStyles();
  const { family, members } = useHousehold();
  const { title, location, sourceName, memberIds } = occurrence;
  const hasThirdLine = height >= MIN_HEIGHT_FOR_THIRD_LINE;
  return (
    <OccurrenceTile occurrence={occurrence} style={styles.wideTile}>
      <Row gap="xs" style={styles.titleRow}>
        <Column isFlexible>
          <GridText variant="smallLabel" numberOfLines={hasThirdLine && sourceName === null ? 2 : 1}>
            {title}
          </GridText>
        </Column>
        {sourceName !== null && !hasThirdLine && <Icon name="link" size={14} color="text" />}
        {!isCompact && <AvatarGroup members={selectMembers(members, memberIds)} size={18} />}
      </Row>
      {height >= MIN_HEIGHT_FOR_DETAILS && (
        <GridText numberOfLines={1} style={styles.details}>
          {joinDetails(formatTimeRange(occurrence, family), location)}
        </GridText>
      )}
      {sourceName !== null && hasThirdLine && (
        <Row>
          <Pill icon="link" label={sourceName} />
        </Row>
      )}
    </OccurrenceTile>
  );
}

function OverflowTile({ count, onPress }: { count: number; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={formatCount(count, "more event")} onPress={onPress} style={styles.overflowTile}>
      <GridText align="center">+{count}</GridText>
    </Touchable>
  );
}

interface Props {
  block: Block;
  view: GridView;
  onShowMore: () => void;
}

export function EventBlock({ block, view, onShowMore }: Props) {
  const styles = useStyles();
  const { occurrences, start, end, laneIndex, laneCount } = block;
  const minuteHeight = GRID_METRICS[view].hourHeight / 60;
  const height = (end - start) * minuteHeight;
  const Tile = view === "day" && laneCount <= MAX_WIDE_LANE_COUNT ? WideTile : NarrowTile;
  const isWideWindow = useIsWideWindow();
  const isCompact = !isWideWindow && (view === "week" ? laneCount > 1 : laneCount === MAX_WIDE_LANE_COUNT);
  return (
    <View
      style={[
        styles.block,
        { top: start * minuteHeight, height },
        getColumnSpanStyle(laneIndex, 1, laneCount),
      ]}
    >
      {occurrences.length === 1 ? (
        <Tile
          occurrence={occurrences[0]}
          height={height}
          isCompact={isCompact}
          canWrapTitle={isWideWindow && laneCount === 1}
        />
      ) : (
        <OverflowTile count={occurrences.length} onPress={onShowMore} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Opaque, so that hour lines do not show through the tile's tint.
  block: { position: "absolute", paddingRight: 1, paddingBottom: 1, backgroundColor: colors.card },
  narrowTile: { paddingTop: 3 },
  wideTile: { paddingTop: SPACING.xs, paddingLeft: SPACING.sm, paddingRight: SPACING.xs, gap: 1 },
  titleRow: { alignItems: "flex-start" },
  details: { fontWeight: "400" },
  overflowTile: { flex: 1, paddingTop: 3, overflow: "hidden", borderRadius: 5, backgroundColor: colors.fill },
}));
