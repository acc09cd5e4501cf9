import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import { ListRow, ListSection } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import { createBackupFile, openBackupFile } from '../../services/backups/backupFile';
import { restoreBackup, type Backup } from '../../services/backups/restore';
import { loadSnapshots, readSnapshot } from '../../services/backups/snapshots';
import { SnapshotList } from './SnapshotList';
import { useBackupTask } from './useBackupTask';

const CONSEQUENCE =
  'This replaces everything in Daystripe, on this iPhone and on those that sync with it. A snapshot of your current data is kept first.';

export function BackupsScreen() {
  const services = useServices();
  const { devices } = services;
  const runAction = useAction();
  const { data: snapshots, error } = useQuery(loadSnapshots);
  const { statusNotice, runTask, confirmRestore } = useBackupTask();

  async function shareBackup() {
    const file = await devices.backgroundTasks.runTask(() => createBackupFile(services));
    await devices.fileSharer.shareTextFile(file);
  }

  async function offerRestore(backup: Backup) {
    if (await confirmRestore(backup, CONSEQUENCE)) {
      await runAction(() => restoreBackup(services, backup), 'Your data was restored');
    }
  }

  async function restoreFromFile() {
    const file = await devices.filePicker.pickFile();
    if (file) {
      await offerRestore(await openBackupFile(file));
    }
  }

  return (
    <StackScreen title="Backups" footer={statusNotice}>
      <ListSection
        title="Backup file"
        footnote="One file holds all your entries, activities, goals, places, invoices and settings. It isn’t encrypted, so keep it somewhere private."
      >
        <ListRow
          title="Save a backup"
          icon={Share}
          onPress={() => runTask('Preparing your backup…', shareBackup)}
        />
        <ListRow
          title="Restore from a file"
          icon={FolderOpen}
          onPress={() => runTask('Checking the backup…', restoreFromFile)}
        />
      </ListSection>
      <QueryError error={error} />
      {snapshots && (
        <SnapshotList
          snapshots={snapshots}
          onSelect={snapshot =>
            runTask('Checking the snapshot…', () => readSnapshot(devices, snapshot, offerRestore))
          }
        />
      )}
    </StackScreen>
  );
}
