// What a simulated user can do. Every action goes through the app's own services.
import type { Random } from '../../dev/sampleData/random';
import { MINUTE_MS } from '../../src/constants/time';
import type { WriteResult } from '../../src/db/database';
import { createDatabaseSource, replaceAllRecords } from '../../src/db/repositories/backups';
import { floorToSecond } from '../../src/rules/calendar';
import { CURRENCY } from '../../src/rules/settings';
import { deleteActivity } from '../../src/services/activities/lifecycle';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { deleteEntries, editEntry, logEntry } from '../../src/services/entries';
import { loadInvoiceBuilder } from '../../src/services/invoices/builder';
import { issueInvoice, voidInvoice } from '../../src/services/invoices/lifecycle';
import { splitEntry } from '../../src/services/repair/splitMerge';
import { saveSetting } from '../../src/services/settings';
import { dismissConflict, restoreConflictVersion } from '../../src/services/sync/conflicts';
import {
  continueLastEntry,
  pauseTimer,
  resumeTimer,
  startTimer,
  stopTimer,
} from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import type { SimulatedPhone } from './phone';

type UserAction = (phone: SimulatedPhone, random: Random) => Promise<WriteResult<unknown>>;

/** Picks a live record. With none, the result is an unknown id, which the services refuse. */
function pickId(phone: SimulatedPhone, random: Random, table: string): string {
  const rows = phone.inspectRows(`SELECT id FROM ${table} WHERE deleted = 0 ORDER BY id`);
  return rows.length === 0 ? 'unknown-id' : String(random.pickItem(rows)[0]);
}

function generateText(random: Random): string {
  return `Café ${random.nextInteger(1, 9999)}`;
}

const startRandomTimer: UserAction = (phone, random) =>
  startTimer(phone.services, pickId(phone, random, 'activities'));

const editRandomNote: UserAction = (phone, random) =>
  editEntry(phone.services, pickId(phone, random, 'entries'), { note: generateText(random) });

export const logRandomEntry: UserAction = (phone, random) => {
  const end = floorToSecond(phone.devices.clock.getTime()) - random.nextInteger(0, 90) * MINUTE_MS;
  const start = end - random.nextInteger(1, 60) * MINUTE_MS;
  const draft = { activityId: pickId(phone, random, 'activities'), start, end, note: '' };
  return logEntry(phone.services, draft, random.pickItem(['allow', 'trimOthers'] as const));
};

export const createRandomActivity: UserAction = ({ services }, random) =>
  saveActivity(services, { name: generateText(random), hourlyRate: '32.25' });

const issueRandomInvoice: UserAction = async ({ services }) => {
  const { draft } = await loadInvoiceBuilder(services);
  return issueInvoice(services, { ...draft, activityIds: [], clientName: 'Example Ltd' });
};

const splitRandomEntry: UserAction = (phone, random) => {
  const entryId = pickId(phone, random, 'entries');
  const [row] = phone.inspectRows('SELECT start_at FROM entries WHERE id = ?', [entryId]);
  return splitEntry(phone.services, entryId, Number(row?.[0]) + MINUTE_MS / 2);
};

/** Saves a backup, or restores the saved one. SQLite cannot snapshot a simulated phone. */
const saveOrRestoreBackup: UserAction = async phone => {
  const { database } = phone.services;
  const { backupRecords } = phone;
  if (backupRecords.length > 0) {
    return database.write((session, now) =>
      replaceAllRecords(session, handleBatch => handleBatch(backupRecords), now),
    );
  }
  await database.read(session =>
    createDatabaseSource(session)(async batch => {
      backupRecords.push(...batch);
    }),
  );
  return { result: null, changeId: null };
};

/** An action that is listed several times is picked more often. */
export const USER_ACTIONS: UserAction[] = [
  ...Array<UserAction>(4).fill(startRandomTimer),
  ...Array<UserAction>(3).fill(editRandomNote),
  ...Array<UserAction>(2).fill(saveOrRestoreBackup),
  issueRandomInvoice,
  splitRandomEntry,
  (phone, random) => voidInvoice(phone.services, pickId(phone, random, 'invoices')),
  logRandomEntry,
  createRandomActivity,
  ({ services }) => stopTimer(services),
  ({ services }) => pauseTimer(services),
  ({ services }) => resumeTimer(services),
  ({ services }) => continueLastEntry(services),
  ({ services, lastChangeId }) => undoChange(services, lastChangeId ?? 0),
  ({ services }, random) => saveSetting(services, CURRENCY, random.pickItem(['EUR', 'GBP', 'JPY'])),
  (phone, random) => deleteEntries(phone.services, [pickId(phone, random, 'entries')]),
  (phone, random) => restoreConflictVersion(phone.services, pickId(phone, random, 'conflicts')),
  (phone, random) => dismissConflict(phone.services, pickId(phone, random, 'conflicts')),
  (phone, random) =>
    saveActivity(
      phone.services,
      { name: generateText(random) },
      pickId(phone, random, 'activities'),
    ),
  (phone, random) =>
    deleteActivity(
      phone.services,
      pickId(phone, random, 'activities'),
      random.pickItem(['keepEntries', 'deleteEntries'] as const),
    ),
];
