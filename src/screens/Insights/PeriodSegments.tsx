import { ScrollView, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SegmentedControl, type SelectOption } from '../../components/SegmentedControl';
import { useStyles as useSegmentStyles } from '../../components/SegmentedControl.styles';
import { Touchable } from '../../components/Touchable';
import type { PeriodUnit } from '../../types/time';
import { styles } from './InsightsScreen.styles';

const UNIT_OPTIONS: SelectOption<PeriodUnit>[] = [
  { label: 'Day', value: 'day' },
  { label: 'Week', value: 'week' },
  { label: 'Month', value: 'month' },
  { label: 'Year', value: 'year' },
];

interface PeriodSegmentsProps {
  /** Undefined for all time and for a custom range. */
  unit: PeriodUnit | undefined;
  onChange(unit: PeriodUnit): void;
  onPressMore(): void;
}

export function PeriodSegments({ unit, onChange, onPressMore }: PeriodSegmentsProps) {
  const segmentStyles = useSegmentStyles();
  const isMoreSelected = unit === undefined;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.controlRow}
    >
      <View style={styles.units}>
        <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={onChange} />
      </View>
      <Touchable
        aria-label={isMoreSelected ? 'More ranges, selected' : 'More ranges'}
        onPress={onPressMore}
        style={[
          segmentStyles.segment,
          styles.moreSegment,
          isMoreSelected && segmentStyles.selected,
        ]}
      >
        <AppText variant="captionStrong" color={isMoreSelected ? 'onPrimary' : 'text'}>
          More
        </AppText>
      </Touchable>
    </ScrollView>
  );
}
