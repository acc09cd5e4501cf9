import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { Button } from './Button';
import { ColorDot } from './ColorDot';
import { IconButton } from './IconButton';
import { layout } from './layout.styles';
import { PeriodStepper } from './PeriodStepper';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { useQuery } from '../hooks/useQuery';
import { useSetting } from '../hooks/useSetting';
import { getPeriodBounds, splitIntoPeriods } from '../rules/calendar';
import { formatLongDate, formatMonthAndYear, listWeekdays } from '../rules/format';
import { containsInstant } from '../rules/intervals';
import { WEEK_STARTS_ON } from '../rules/settings';
import { loadMonthColors } from '../services/timeline';
import { useStyles } from './MonthSheet.styles';

interface MonthSheetProps {
  selectedDay: number;
  now: number;
  onSelect(day: number): void;
  onClose(): void;
}

export function MonthSheet({ selectedDay, now, onSelect, onClose }: MonthSheetProps) {
  const styles = useStyles();
  const [weekStartsOn = WEEK_STARTS_ON.defaultValue] = useSetting(WEEK_STARTS_ON);
  const [month, setMonth] = useState(() => getPeriodBounds('month', selectedDay));
  const { data: colorsByDay } = useQuery(loadMonthColors, month.start);
  const weekdays = listWeekdays(weekStartsOn, 'short');
  const leadingCellCount = weekdays.findIndex(
    ({ weekday }) => weekday === new Date(month.start).getDay(),
  );
  const canStepForward = month.end <= now;

  function stepMonths(offset: number) {
    const { start } = getPeriodBounds('month', month.start, { offset });
    setMonth(getPeriodBounds('month', Math.min(start, now)));
  }

  return (
    <Sheet title="Go to a day" onClose={onClose}>
      <View style={styles.weekdays}>
        <IconButton
          icon={ChevronsLeft}
          label="Previous year"
          variant="plain"
          onPress={() => stepMonths(-12)}
        />
        <View style={layout.fill}>
          <PeriodStepper
            title={formatMonthAndYear(month.start)}
            unitName="month"
            canStepForward={canStepForward}
            onStep={stepMonths}
            isInline
          />
        </View>
        <IconButton
          icon={ChevronsRight}
          label="Next year"
          variant="plain"
          disabled={!canStepForward}
          onPress={() => stepMonths(12)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map(({ weekday, name }) => (
          <AppText
            key={weekday}
            variant="captionStrong"
            color="muted"
            centered
            maxFontSizeMultiplier={1}
            style={styles.column}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View style={styles.days}>
        {weekdays.slice(0, leadingCellCount).map(({ weekday }) => (
          <View key={weekday} style={styles.column} />
        ))}
        {splitIntoPeriods(month, 'day').map(day => {
          const isToday = containsInstant(day, now);
          const isSelected = containsInstant(day, selectedDay);
          return (
            <Touchable
              key={day.start}
              aria-label={`${formatLongDate(day.start)}${isSelected ? ', selected' : ''}`}
              disabled={day.start > now}
              onPress={() => onSelect(day.start)}
              style={[styles.column, styles.cell, isSelected && styles.selected]}
            >
              <AppText
                variant={isToday ? 'cardTitle' : 'body'}
                color={isToday ? 'link' : 'text'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {new Date(day.start).getDate()}
              </AppText>
              <View style={styles.dots}>
                {colorsByDay?.get(day.start)?.map((color, index) => (
                  <ColorDot key={index} color={color} size={6} />
                ))}
              </View>
            </Touchable>
          );
        })}
      </View>
      <Button label="Go to today" variant="secondary" onPress={() => onSelect(now)} />
    </Sheet>
  );
}
