import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow, ListSection, SwitchRow } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { PAUSE_MESSAGES } from '../../constants/syncMessages';
import { useErrorReporter } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../redux/store';
import { formatTimeRelativeTo } from '../../rules/format';
import { formatNumber } from '../../rules/locale';
import { formatCount } from '../../rules/text';
import { listEntryConflicts } from '../../services/sync/conflicts';
import {
  confirmUpload,
  loadSyncSummary,
  setSyncEnabled,
  type SyncSummary,
} from '../../services/sync/controls';
import type { PauseReason, SyncProgress } from '../../types/sync';
import { styles } from './SyncSettings.styles';

function PauseNotice({ reason }: { reason: PauseReason }) {
  const services = useServices();
  const reportError = useErrorReporter();
  const { explanation, consentLabel } = PAUSE_MESSAGES[reason];
  if (!consentLabel) {
    return <Notice message={explanation} />;
  }
  return (
    <Notice
      tone="warning"
      message={explanation}
      action={{ label: consentLabel, onPress: () => confirmUpload(services).catch(reportError) }}
    />
  );
}

function TransferProgress({ progress }: { progress: SyncProgress }) {
  if (progress.direction === 'download') {
    return (
      <AppText variant="caption" color="muted" tabular>
        Downloaded {formatCount(progress.recordCount, 'change')} so far
      </AppText>
    );
  }
  return (
    <>
      <ProgressBar label="Upload progress" fraction={progress.recordCount / progress.totalCount} />
      <AppText variant="caption" color="muted" tabular>
        Uploaded {formatNumber(progress.recordCount)} of{' '}
        {formatCount(progress.totalCount, 'change')}
      </AppText>
    </>
  );
}

function ConflictsRow() {
  const navigation = useNavigation();
  const { data: conflicts = [] } = useQuery(listEntryConflicts);
  if (conflicts.length === 0) {
    return null;
  }
  return (
    <ListRow
      title="Sync conflicts"
      icon={Copy}
      value={formatNumber(conflicts.length)}
      onPress={() => navigation.navigate('SyncConflicts')}
    />
  );
}

export function SyncSettings() {
  const services = useServices();
  const reportError = useErrorReporter();
  const now = useNow(null);
  const { isSyncing, pauseReason, progress } = useAppSelector(state => state.sync);
  // An upload announces no change, so `isSyncing` is an argument only to rerun the query.
  const { data: summary } = useQuery<[boolean], SyncSummary>(loadSyncSummary, isSyncing);
  if (!summary) {
    return null;
  }

  const { isEnabled, lastSyncedAt, quarantinedCount } = summary;
  const pendingCount =
    progress?.direction === 'upload'
      ? progress.totalCount - progress.recordCount
      : summary.pendingCount;
  const needsConsent = pauseReason !== null && 'consentLabel' in PAUSE_MESSAGES[pauseReason];
  return (
    <ListSection
      title="Sync"
      footnote="Your iPhones sync through your own private iCloud. Entries from Health stay on this iPhone."
    >
      <SwitchRow
        title="Sync with iCloud"
        icon={Cloud}
        value={isEnabled}
        onChange={value => setSyncEnabled(services, value).catch(reportError)}
      />
      <ListRow
        title="Last sync"
        icon={Clock}
        value={lastSyncedAt === null ? 'Never' : formatTimeRelativeTo(lastSyncedAt, now)}
      />
      <ListRow
        title="Waiting to sync"
        icon={CloudUpload}
        value={pendingCount === 0 ? 'Nothing' : formatCount(pendingCount, 'change')}
      />
      <ConflictsRow />
      <View style={styles.footer}>
        {pauseReason && <PauseNotice reason={pauseReason} />}
        {quarantinedCount > 0 && (
          <Notice
            message={`Daystripe has set aside ${formatCount(quarantinedCount, 'item')} from iCloud that it can’t read. Updating the app may help.`}
          />
        )}
        {progress && <TransferProgress progress={progress} />}
        {isEnabled && !needsConsent && (
          <Button
            label={isSyncing ? 'Syncing…' : 'Sync now'}
            variant="secondary"
            icon={RefreshCw}
            isBusy={isSyncing}
            onPress={services.sync.requestSync}
          />
        )}
      </View>
    </ListSection>
  );
}
