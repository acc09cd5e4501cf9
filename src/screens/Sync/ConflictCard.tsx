import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIcon } from '../../components/ActivityIcon';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EntryDuration, EntryEarnings } from '../../components/EntryDuration';
import { layout } from '../../components/layout.styles';
import { useAction } from '../../hooks/useAction';
import { formatDate, formatTimeRange } from '../../rules/format';
import type { EntryDifference } from '../../rules/sync/entryDifferences';
import {
  dismissConflict,
  restoreConflictVersion,
  type EntryConflict,
  type EntryVersion,
} from '../../services/sync/conflicts';
import type { Entry } from '../../types/records';
import { useStyles } from './ConflictCard.styles';

function describeDifferences(differences: EntryDifference[]): string {
  return differences.includes('deletion')
    ? 'Deleted on one iPhone, changed on another'
    : `Different ${differences.join(', ')}`;
}

function describePauses({ start, pauses, pauseStartedAt }: Entry): string {
  const openPauses = pauseStartedAt === null ? [] : [{ start: pauseStartedAt, end: null }];
  return [...pauses, ...openPauses].map(pause => formatTimeRange(pause, start)).join(', ');
}

interface VersionPanelProps {
  title: string;
  version: EntryVersion;
  currency?: string;
  children: ReactNode;
}

function VersionPanel({ title, version, currency, children }: VersionPanelProps) {
  const styles = useStyles();
  const { entry, activity } = version;
  const pausesText = describePauses(entry);
  return (
    <View style={styles.version}>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <AdaptiveRow
        icon={<ActivityIcon activity={activity} size={40} />}
        trailing={
          entry.deleted ? (
            <Badge label="Deleted" tone="error" />
          ) : (
            <AppText variant="cardTitle" tabular>
              <EntryDuration timing={entry} />
            </AppText>
          )
        }
      >
        <AppText variant="cardTitle">{activity.path}</AppText>
        <AppText variant="caption" color="muted" tabular>
          {formatTimeRange(entry)}
        </AppText>
        {currency !== undefined && entry.rateCentsSnapshot !== null && !entry.deleted && (
          <AppText variant="captionMedium" color="success" tabular>
            <EntryEarnings timing={entry} rateCents={entry.rateCentsSnapshot} currency={currency} />
          </AppText>
        )}
      </AdaptiveRow>
      {pausesText !== '' && (
        <AppText variant="caption" color="muted">
          Paused {pausesText}
        </AppText>
      )}
      {entry.note !== '' && <AppText variant="caption">{entry.note}</AppText>}
      {children}
    </View>
  );
}

export function ConflictCard({
  conflict,
  currency,
}: {
  conflict: EntryConflict;
  currency?: string;
}) {
  const runAction = useAction();
  const { id, current, other, differences } = conflict;
  return (
    <Card style={layout.stack}>
      <View>
        <AppText role="heading" variant="subheading">
          {formatDate(current.entry.start)}
        </AppText>
        <AppText variant="caption" color="muted">
          {describeDifferences(differences)}
        </AppText>
      </View>
      <VersionPanel title="Current version" version={current} currency={currency}>
        <Button
          label="Keep this version"
          variant="secondary"
          onPress={() => runAction(services => dismissConflict(services, id), 'Version kept')}
        />
      </VersionPanel>
      <VersionPanel title="Other version" version={other} currency={currency}>
        <Button
          label="Restore this version"
          variant="secondary"
          onPress={() =>
            runAction(services => restoreConflictVersion(services, id), 'Version restored')
          }
        />
      </VersionPanel>
    </Card>
  );
}
