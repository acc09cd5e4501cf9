import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ColorDot } from '../../components/ColorDot';
import { layout } from '../../components/layout.styles';
import { useActivityPalette } from '../../hooks/useActivityPalette';
import type { SeriesLabel } from '../../rules/insights/series';
import { styles } from './SeriesRow.styles';

export function SeriesName({ series }: { series: SeriesLabel }) {
  const { accent } = useActivityPalette(series.color);
  return (
    <View style={styles.name}>
      <ColorDot color={accent} size={9} />
      <AppText variant="caption" style={layout.shrink}>
        {series.name}
      </AppText>
    </View>
  );
}

interface SeriesRowProps {
  series: SeriesLabel;
  /** Muted text before the value. */
  detail?: string;
  value?: string;
}

export function SeriesRow({ series, detail, value }: SeriesRowProps) {
  return (
    <View accessible style={styles.row}>
      <SeriesName series={series} />
      <View style={styles.figures}>
        {detail !== undefined && (
          <AppText variant="caption" color="muted" tabular>
            {detail}
          </AppText>
        )}
        {value !== undefined && (
          <AppText variant="captionStrong" tabular style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
}
