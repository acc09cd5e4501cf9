import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { useQuery } from '../../hooks/useQuery';
import { CONFLICT_RETENTION_DAYS, listEntryConflicts } from '../../services/sync/conflicts';
import { ConflictCard } from './ConflictCard';

const PAGE_SIZE = 20;

export function SyncConflictsScreen() {
  const { data: conflicts, error } = useQuery(listEntryConflicts);
  const currency = useEarningsCurrency();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <StackScreen title="Sync conflicts">
      <QueryError error={error} />
      {conflicts?.length === 0 && (
        <EmptyState
          icon={CloudCheck}
          title="No conflicts"
          hint={`If two iPhones change the same entry before they sync, you can choose between the versions here for ${CONFLICT_RETENTION_DAYS} days.`}
        />
      )}
      {conflicts && conflicts.length > 0 && (
        <>
          <AppText variant="caption" color="muted">
            Two iPhones changed the same entry before they synced. The later change is in use, and
            you can restore the other for {CONFLICT_RETENTION_DAYS} days.
          </AppText>
          {conflicts.slice(0, visibleCount).map(conflict => (
            <ConflictCard key={conflict.id} conflict={conflict} currency={currency} />
          ))}
          {conflicts.length > visibleCount && (
            <Button
              label="Show more"
              variant="link"
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </StackScreen>
  );
}
