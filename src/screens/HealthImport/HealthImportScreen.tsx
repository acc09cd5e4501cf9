import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { EmptyState } from '../../components/EmptyState';
import { QueryError } from '../../components/QueryError';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { loadHealthSetup, requestHealthAccess } from '../../services/health/readHealth';
import { HealthImportSteps } from './HealthImportSteps';
import { HealthScreenLayout } from './HealthScreenLayout';

export function HealthImportScreen() {
  const { data: setup, error } = useQuery(loadHealthSetup);
  const runAction = useAction();
  if (setup?.isAvailable && setup.hasRequestedAccess) {
    return <HealthImportSteps setup={setup} />;
  }

  return (
    <HealthScreenLayout>
      <QueryError error={error} />
      {setup?.isAvailable === true && (
        <EmptyState
          icon={HeartPulse}
          title="Add sleep and workouts"
          hint="Daystripe will ask to read your sleep and workouts. It reads nothing else, and never writes to Health."
          action={{ label: 'Continue', onPress: () => runAction(requestHealthAccess) }}
        />
      )}
      {setup?.isAvailable === false && (
        <EmptyState
          icon={HeartPulse}
          title="Health isn’t available"
          hint="This device has no Health data to read. You can still log sleep and workouts on the Timeline."
        />
      )}
    </HealthScreenLayout>
  );
}
