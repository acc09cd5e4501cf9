import { useRef, useState } from 'react';
import { Notice } from '../../components/Notice';
import { useDialog } from '../../hooks/useDialog';
import { UserError } from '../../rules/errors';
import { formatDate, formatDateRange } from '../../rules/format';
import { formatCount } from '../../rules/text';
import { summarizeBackup, type Backup, type BackupSummary } from '../../services/backups/restore';

const FAILURE_MESSAGE =
  'That didn’t work, and your data is unchanged. Check that your iPhone has free storage, then try again.';

function describeContents({ counts, entryRange }: BackupSummary): string {
  const otherKinds = (['group', 'goal', 'reminder', 'place', 'invoice'] as const).filter(
    kind => counts[kind],
  );
  return [
    formatCount(counts.entry ?? 0, 'entry', 'entries') +
      (entryRange ? ` (${formatDateRange(entryRange)})` : ''),
    formatCount(counts.activity ?? 0, 'activity', 'activities'),
    ...otherKinds.map(kind => formatCount(counts[kind] ?? 0, kind)),
  ].join(', ');
}

/** Runs one backup or restore task at a time. `statusNotice` shows its progress or its failure. */
export function useBackupTask() {
  const showDialog = useDialog();
  const isRunning = useRef(false);
  const [status, setStatus] = useState<{ message: string; tone: 'info' | 'error' } | null>(null);

  async function runTask(progressMessage: string, task: () => Promise<unknown>) {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setStatus({ message: progressMessage, tone: 'info' });
    try {
      await task();
      setStatus(null);
    } catch (error) {
      setStatus({
        message: error instanceof UserError ? error.message : FAILURE_MESSAGE,
        tone: 'error',
      });
    }
    isRunning.current = false;
  }

  /** Validates `backup`, shows what it holds, and resolves to true if the user agrees. */
  async function confirmRestore(backup: Backup, consequence: string): Promise<boolean> {
    const isConfirmed = await showDialog({
      title: `Restore from ${formatDate(backup.createdAt)}?`,
      message: `It holds ${describeContents(await summarizeBackup(backup))}.\n\n${consequence}`,
      actions: [{ label: 'Replace my data', value: true, variant: 'destructive' }],
    });
    if (isConfirmed) {
      setStatus({ message: 'Restoring…', tone: 'info' });
    }
    return isConfirmed === true;
  }

  return { statusNotice: status && <Notice {...status} />, runTask, confirmRestore };
}
