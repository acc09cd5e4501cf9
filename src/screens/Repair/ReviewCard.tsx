import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../components/ActivityIcon';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EntryDuration } from '../../components/EntryDuration';
import { layout } from '../../components/layout.styles';
import { Touchable } from '../../components/Touchable';
import type { WriteResult } from '../../db/database';
import { useAction } from '../../hooks/useAction';
import { useTheme } from '../../hooks/useTheme';
import type { CatalogActivity } from '../../rules/catalog';
import { formatDayAndMonth, formatTimeRange } from '../../rules/format';
import type { Services } from '../../services/context';
import type { Entry } from '../../types/records';
import { useStyles } from './ReviewCard.styles';

type Write = (services: Services) => Promise<WriteResult>;

export interface ReviewFix {
  label: string;
  undoMessage: string;
  write: Write;
}

interface ReviewCardProps {
  title: string;
  /** Any instant of the day that the card concerns. */
  day: number;
  /** What the fix does, or why there is none. */
  explanation: string;
  fix: ReviewFix | null;
  acceptItem: Write;
  children: ReactNode;
}

export function ReviewCard({
  title,
  day,
  explanation,
  fix,
  acceptItem,
  children,
}: ReviewCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const runAction = useAction();
  return (
    <Card edgeColor={colors.warning} style={styles.card}>
      <View style={[layout.wrap, styles.titleRow]}>
        <AppText role="heading" variant="subheading" style={layout.shrink}>
          {title}
        </AppText>
        <AppText variant="captionMedium" color="muted">
          {formatDayAndMonth(day)}
        </AppText>
      </View>
      {children}
      <AppText variant="caption" color="muted">
        {explanation}
      </AppText>
      <View style={[layout.wrap, styles.actions]}>
        {fix && (
          <Button
            label={fix.label}
            onPress={() => runAction(fix.write, fix.undoMessage)}
            style={styles.action}
          />
        )}
        <Button
          label="It’s fine"
          variant="secondary"
          onPress={() => runAction(acceptItem, 'Marked as fine')}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

interface ReviewEntryRowProps {
  entry: Entry;
  activity: CatalogActivity;
  /** Times on any other day include their date. */
  day: number;
  title?: string;
  onPress(): void;
}

export function ReviewEntryRow({
  entry,
  activity,
  day,
  title = activity.path,
  onPress,
}: ReviewEntryRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.entry}>
      <AdaptiveRow
        icon={<ActivityIcon activity={activity} size={36} />}
        trailing={
          <AppText variant="cardTitle" tabular>
            {entry.deleted ? 'Deleted' : <EntryDuration timing={entry} />}
          </AppText>
        }
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {[formatTimeRange(entry, day), entry.note].filter(Boolean).join(' · ')}
        </AppText>
      </AdaptiveRow>
    </Touchable>
  );
}
