import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateRangeFields } from '../../components/DateRangeFields';
import { FieldError } from '../../components/FormField';
import { layout } from '../../components/layout.styles';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { getRecentDays } from '../../rules/calendar';
import { createCustomPeriod, findCustomRangeError } from '../../rules/insights/period';
import type { InsightsPeriod } from '../../types/insights';
import type { Interval } from '../../types/time';

const RECENT_DAY_COUNTS = [7, 30, 90, 365];

interface RangeSheetProps {
  initialRange: Interval;
  now: number;
  onSelect(period: InsightsPeriod): void;
  onClose(): void;
}

export function RangeSheet({ initialRange, now, onSelect, onClose }: RangeSheetProps) {
  const [range, setRange] = useState(initialRange);
  const error = findCustomRangeError(range, now);
  return (
    <Sheet title="Choose a range" onClose={onClose}>
      <View style={layout.wrap}>
        <Chip label="All time" onPress={() => onSelect({ kind: 'allTime' })} />
        {RECENT_DAY_COUNTS.map(dayCount => (
          <Chip
            key={dayCount}
            label={`Last ${dayCount} days`}
            onPress={() => onSelect(createCustomPeriod(getRecentDays(dayCount, now)))}
          />
        ))}
      </View>
      <SectionHeading>Custom range</SectionHeading>
      <DateRangeFields value={range} onChange={setRange} />
      <FieldError message={error ?? undefined} />
      <Button
        label="Show this range"
        disabled={error !== null}
        onPress={() => onSelect(createCustomPeriod(range))}
      />
    </Sheet>
  );
}
