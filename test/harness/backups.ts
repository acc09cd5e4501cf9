import { createBackupFile, openBackupFile } from '../../src/services/backups/backupFile';
import { restoreBackup } from '../../src/services/backups/restore';
import { createPickedFile } from '../standIns/files';

export async function createBackupText(services) {
  return (await createBackupFile(services)).chunks.join('');
}

export function openBackupText(text) {
  return openBackupFile(createPickedFile('backup.jsonl', text));
}

export async function restoreText(services, text) {
  return restoreBackup(services, await openBackupText(text));
}
