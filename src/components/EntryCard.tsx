import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { CatalogActivity } from '../rules/catalog';
import { getDuration } from '../rules/entryTiming';
import { formatDuration, formatTimeRange } from '../rules/format';
import type { Entry } from '../types/records';
import { ActivityIcon } from './ActivityIcon';
import { AdaptiveRow } from './AdaptiveRow';
import { AppText } from './AppText';
import { Card } from './Card';
import { styles } from './EntryCard.styles';
import { EntryDuration, EntryEarnings } from './EntryDuration';
import { layout } from './layout.styles';
import { Touchable } from './Touchable';

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { colors } = useTheme();
  return (
    <View style={styles.selectionMark}>
      {isSelected ? (
        <CircleCheck size={26} color={colors.link} />
      ) : (
        <Circle size={26} color={colors.muted} strokeWidth={1.5} />
      )}
    </View>
  );
}

interface EntryCardProps {
  entry: Entry;
  activity: CatalogActivity;
  timeText?: string;
  /** Earnings are shown only with a currency. */
  currency?: string;
  leading?: ReactNode;
  /** A control at the end of the card. Do not combine it with `onPress`. */
  trailing?: ReactNode;
  /** If defined, the card is a checkbox that `onPress` toggles. */
  isSelected?: boolean;
  onPress?(): void;
}

export function EntryCard({
  entry,
  activity,
  timeText = formatTimeRange(entry),
  currency,
  leading = <ActivityIcon activity={activity} size={40} />,
  trailing,
  isSelected,
  onPress,
}: EntryCardProps) {
  const durationText =
    entry.end === null ? 'running' : formatDuration(getDuration(entry, entry.end));
  const figures = (
    <>
      <AppText variant="cardTitle" tabular>
        <EntryDuration timing={entry} />
      </AppText>
      {currency !== undefined && entry.rateCentsSnapshot !== null && (
        <AppText variant="captionMedium" color="success" tabular>
          <EntryEarnings timing={entry} rateCents={entry.rateCentsSnapshot} currency={currency} />
        </AppText>
      )}
    </>
  );
  const card = (
    <Card edgeColor={activity.color} style={[layout.row, styles.card]}>
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <AdaptiveRow
        icon={isSelected === undefined && leading}
        trailing={figures}
        style={layout.fill}
      >
        <AppText variant="cardTitle" numberOfLines={2}>
          {activity.path}
        </AppText>
        <AppText variant="caption" color="muted">
          {timeText}
        </AppText>
        {entry.note !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {entry.note}
          </AppText>
        )}
      </AdaptiveRow>
      {trailing}
    </Card>
  );
  if (!onPress) {
    return card;
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={[activity.path, timeText, durationText, entry.note].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      {card}
    </Touchable>
  );
}
