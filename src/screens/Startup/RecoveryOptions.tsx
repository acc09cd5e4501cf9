import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useEffect, useState } from 'react';
import { ListRow, ListSection } from '../../components/ListSection';
import { useDevices } from '../../hooks/useServices';
import type { Snapshot } from '../../rules/snapshots';
import { openBackupFile } from '../../services/backups/backupFile';
import {
  loadSnapshots,
  readSnapshot,
  recoverFromBackup,
  recoverFromSnapshot,
} from '../../services/backups/snapshots';
import { SnapshotList } from '../Backups/SnapshotList';
import { useBackupTask } from '../Backups/useBackupTask';

const CONSEQUENCE = 'The data that won’t open is set aside, not deleted.';

/** Replaces a database that will not open with a snapshot or a backup file. */
export function RecoveryOptions({ onRecovered }: { onRecovered(): Promise<void> }) {
  const devices = useDevices();
  const [snapshots, setSnapshots] = useState<Snapshot[]>([]);
  const { statusNotice, runTask, confirmRestore } = useBackupTask();

  useEffect(() => {
    loadSnapshots({ devices }).then(setSnapshots, () => setSnapshots([]));
  }, [devices]);

  async function restoreSnapshot(snapshot: Snapshot) {
    if (await readSnapshot(devices, snapshot, backup => confirmRestore(backup, CONSEQUENCE))) {
      await recoverFromSnapshot(devices, snapshot);
      await onRecovered();
    }
  }

  async function restoreFromFile() {
    const file = await devices.filePicker.pickFile();
    const backup = file && (await openBackupFile(file));
    if (backup && (await confirmRestore(backup, CONSEQUENCE))) {
      await recoverFromBackup(devices, backup);
      await onRecovered();
    }
  }

  return (
    <>
      {statusNotice}
      {snapshots.length > 0 && (
        <SnapshotList
          snapshots={snapshots}
          onSelect={snapshot => runTask('Checking the snapshot…', () => restoreSnapshot(snapshot))}
        />
      )}
      <ListSection title="Backup file">
        <ListRow
          title="Restore from a file"
          icon={FolderOpen}
          onPress={() => runTask('Checking the backup…', restoreFromFile)}
        />
      </ListSection>
    </>
  );
}
