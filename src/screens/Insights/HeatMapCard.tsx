import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../hooks/useTheme';
import { groupBy } from '../../rules/collections';
import { mixColors } from '../../rules/color';
import { buildHeatMap, type HeatMapCell } from '../../rules/insights/heatMap';
import { formatShortMonth } from '../../rules/insights/labels';
import type { InsightsReport } from '../../rules/insights/report';
import { describeHeatMap, describeHeatMapMonth } from '../../rules/insights/summaries';
import { ChartCard } from './ChartCard';
import { styles } from './HeatMapCard.styles';

// Lengths are fractions of a cell.
const CORNER_RADIUS = 0.14;
const MIN_SQUARE_SIZE = 0.3;
const SQUARE_SIZE_PER_LEVEL = 0.145;
const LEGEND_CELLS = [0, 1, 2, 3, 4].map(level => ({ column: level, row: 0, level }));

/** Builds a square that a round-joined stroke extends to its full size. */
function buildSquarePath({ column, row, level }: HeatMapCell): string {
  const side = MIN_SQUARE_SIZE + level * SQUARE_SIZE_PER_LEVEL - 2 * CORNER_RADIUS;
  const inset = (1 - side) / 2;
  return `M${column + inset} ${row + inset}h${side}v${side}h${-side}Z`;
}

/** Draws one path per level. A higher level is larger as well as stronger in colour. */
function Cells({ cells, viewBox }: { cells: HeatMapCell[]; viewBox: string }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {[...groupBy(cells, cell => cell.level)].map(([level, levelCells]) => {
        const color =
          level === 0 ? colors.border : mixColors(colors.surface, colors.link, (level + 3) / 7);
        return (
          <Path
            key={level}
            d={levelCells.map(buildSquarePath).join('')}
            fill={color}
            stroke={color}
            strokeWidth={2 * CORNER_RADIUS}
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}

interface HeatMapCardProps {
  report: InsightsReport;
  onOpenMonth(start: number): void;
}

export function HeatMapCard({ report, onOpenMonth }: HeatMapCardProps) {
  const months = useMemo(() => buildHeatMap(report.days, report.data.weekStartsOn), [report]);
  return (
    <ChartCard title="Calendar">
      <AppText variant="caption" color="muted">
        {describeHeatMap(report)}
      </AppText>
      <View style={styles.months}>
        {months.map(month => (
          <Touchable
            key={month.start}
            aria-label={describeHeatMapMonth(month)}
            disabled={month.start > report.data.now}
            onPress={() => onOpenMonth(month.start)}
            style={styles.month}
          >
            <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatShortMonth(month.start)}
            </AppText>
            <View style={styles.calendar}>
              <Cells cells={month.cells} viewBox="0 0 7 6" />
            </View>
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <AppText variant="footnote" color="muted">
          Less
        </AppText>
        <View style={styles.legendCells}>
          <Cells cells={LEGEND_CELLS} viewBox="0 0 5 1" />
        </View>
        <AppText variant="footnote" color="muted">
          More
        </AppText>
      </View>
    </ChartCard>
  );
}
