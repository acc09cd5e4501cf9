import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogActivity } from '../rules/catalog';
import { getDuration } from '../rules/entryTiming';
import { formatDuration, formatTimeRange } from '../rules/format';
import type { Entry } from '../types/records';
import { ActivityIcon } from './ActivityIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { styles } from './EntryCard.styles';
import { EntryDuration, EntryEarnings } from './EntryDuration';
import { layout } from './layout.styles';

interface EntryCardProps {
  entry: Entry;
  activity: CatalogActivity;
  timeText?: string;
  /** Earnings are shown only with a currency. */
  currency?: string;
  leading?: ReactNode;
  onPress?(): void;
}

export function EntryCard({
  entry,
  activity,
  timeText = formatTimeRange(entry),
  currency,
  leading,
  onPress,
}: EntryCardProps) {
  const durationText =
    entry.end === null ? 'running' : formatDuration(getDuration(entry, entry.end));
  return (
    <Card
      edgeColor={activity.color}
      accessibilityLabel={[activity.path, timeText, durationText, entry.note]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[layout.row, styles.card]}
    >
      {leading ?? <ActivityIcon activity={activity} size={40} />}
      <View style={layout.fill}>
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
      </View>
      <View style={styles.figures}>
        <AppText variant="cardTitle" tabular>
          <EntryDuration timing={entry} />
        </AppText>
        {currency !== undefined && entry.rateCentsSnapshot !== null && (
          <AppText variant="captionMedium" color="success" tabular>
            <EntryEarnings timing={entry} rateCents={entry.rateCentsSnapshot} currency={currency} />
          </AppText>
        )}
      </View>
    </Card>
  );
}
