import { MEGABYTE } from '../../constants/files';
import {
  BACKUP_BATCH_SIZE,
  createDatabaseSource,
  type RecordSource,
} from '../../db/repositories/backups';
import { runReadTransaction } from '../../db/transaction';
import {
  createDamagedBackupError,
  formatBackupHeader,
  formatBackupLine,
  parseBackupHeader,
  parseBackupLine,
  type BackupRecord,
} from '../../rules/backupFormat';
import { toDateKey } from '../../rules/calendar';
import { UserError } from '../../rules/errors';
import type { PickedFile, TextFile } from '../../types/files';
import type { Services } from '../context';
import type { Backup } from './restore';

/** Just below the longest string that Hermes can hold. */
const MAX_BACKUP_MEGABYTES = 250;

export function createBackupFile({ database }: Services): Promise<TextFile> {
  return database.read(async (session, now) => {
    const chunks: string[] = [];
    let recordCount = 0;
    // The transaction hides a timer switch that Swift commits between two batches.
    await runReadTransaction(session, () =>
      createDatabaseSource(session)(async batch => {
        chunks.push(batch.map(formatBackupLine).join(''));
        recordCount += batch.length;
      }),
    );
    return {
      name: `daystripe-backup-${toDateKey(now)}.jsonl`,
      chunks: [formatBackupHeader({ createdAt: now, recordCount }), ...chunks],
    };
  });
}

/** Unlike `split`, this does not hold a second copy of the text. */
function* iterateLines(text: string): Generator<string> {
  let start = 0;
  while (start < text.length) {
    const lineFeedIndex = text.indexOf('\n', start);
    const end = lineFeedIndex === -1 ? text.length : lineFeedIndex;
    yield text.slice(start, end);
    start = end + 1;
  }
}

function createTextSource(text: string, expectedCount: number): RecordSource {
  return async handleBatch => {
    const recordKeys = new Set<string>();
    let batch: BackupRecord[] = [];
    let lineNumber = 0;
    for (const line of iterateLines(text)) {
      lineNumber++;
      if (lineNumber > 1 && line.trim() !== '') {
        const item = parseBackupLine(line, lineNumber);
        recordKeys.add(`${item.kind}/${item.record.id}`);
        batch.push(item);
      }
      if (batch.length === BACKUP_BATCH_SIZE) {
        await handleBatch(batch);
        batch = [];
      }
    }
    if (recordKeys.size !== expectedCount) {
      throw createDamagedBackupError(
        `It should hold ${expectedCount} records, but holds ${recordKeys.size}.`,
      );
    }
    await handleBatch(batch);
  };
}

/** Checks the file's size and header. Its records are validated as the source is read. */
export async function openBackupFile(file: PickedFile): Promise<Backup> {
  if (file.size > MAX_BACKUP_MEGABYTES * MEGABYTE) {
    throw new UserError(
      `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the most that can be restored.`,
    );
  }
  const text = (await file.readText()) ?? '';
  const [firstLine = ''] = iterateLines(text);
  const { createdAt, recordCount } = parseBackupHeader(firstLine);
  return { createdAt, source: createTextSource(text, recordCount) };
}
