// Every use case that writes. Each receives the services and the ids of `createFullHistory`.
import { importFile } from '../../../dev/importFile';
import { SENDER_PROFILE } from '../../../src/rules/invoices/settings';
import { WEEK_STARTS_ON } from '../../../src/rules/settings';
import { moveActivity, moveGroup } from '../../../src/services/activities/catalog';
import { createGroup, deleteGroup, renameGroup } from '../../../src/services/activities/groups';
import { deleteActivity, unarchiveActivity } from '../../../src/services/activities/lifecycle';
import { saveActivity } from '../../../src/services/activities/saveActivity';
import { logCalendarEvent } from '../../../src/services/calendarImport';
import { deleteEntries, editEntry, logEntry } from '../../../src/services/entries';
import { movePinUp, pinActivity, unpinActivity } from '../../../src/services/extensions/pins';
import { deleteGoal, saveGoal, swapFreeGoal } from '../../../src/services/goals/editing';
import { requestHealthAccess } from '../../../src/services/health/readHealth';
import { loadInvoiceBuilder } from '../../../src/services/invoices/builder';
import {
  issueInvoice,
  setInvoicePaid,
  voidInvoice,
} from '../../../src/services/invoices/lifecycle';
import { deleteClient, saveSenderProfile } from '../../../src/services/invoices/parties';
import { dismissInAppNotifications } from '../../../src/services/notifications/inApp';
import { deletePlace, savePlace } from '../../../src/services/places';
import { deleteReminder, saveReminder } from '../../../src/services/reminders';
import { deleteSelectedEntries, moveSelectedEntries } from '../../../src/services/repair/bulkEdit';
import { fillGap } from '../../../src/services/repair/gaps';
import { backdateStart } from '../../../src/services/repair/lateStart';
import { acceptLongEntry, endEntryAt } from '../../../src/services/repair/longEntries';
import { restoreActivity, restoreEntries } from '../../../src/services/repair/recentlyDeleted';
import { acceptOverlap, fixOverlap } from '../../../src/services/repair/review';
import { mergeEntries, splitEntry } from '../../../src/services/repair/splitMerge';
import { saveSetting } from '../../../src/services/settings';
import { dismissConflict, restoreConflictVersion } from '../../../src/services/sync/conflicts';
import { confirmUpload, setSyncEnabled } from '../../../src/services/sync/controls';
import * as timer from '../../../src/services/timer';
import { undoChange } from '../../../src/services/undo';
import { createBackupText, restoreText } from '../../harness/backups';
import { buildCalendarEvent } from '../../harness/calendarEvents';
import { buildCsv } from '../../harness/csv';
import { addGoal, addReminder, subscribeUntil } from '../../harness/goals';
import { importNight } from '../../harness/health';
import { addPlace } from '../../harness/places';
import { parseInterval, parseTime } from '../../harness/time';
import { createPickedFile } from '../../standIns/files';

const GAP = parseInterval('11:00', '12:00');
const CSV_FILE = createPickedFile('a.csv', buildCsv('Café,2027-01-05 09:00,2027-01-05 10:00,60,é'));

/** The run that follows a sync setting has transactions of its own, which workers.test.ts fails. */
function omitSyncRun(services) {
  return { ...services, sync: { requestSync: async () => {} } };
}

/** Each is `[name, write, prepare?]`. The result of `prepare` is the last argument of `write`. */
// prettier-ignore
export const WRITE_CASES = [
  ['switching timers', (services, ids) => timer.startTimer(services, ids.readingId)],
  ['tapping a tile', (services, ids) => timer.toggleTimer(services, ids.readingId)],
  ['stopping', timer.stopTimer],
  ['pausing', timer.pauseTimer],
  ['resuming', timer.resumeTimer, timer.pauseTimer],
  ['continuing', timer.continueLastEntry, timer.stopTimer],
  ['creating an activity', services => saveActivity(services, { name: 'Walking' })],
  ['changing a rate', (services, ids) => saveActivity(services, { hourlyRate: '70' }, ids.designId, 0)],
  ['archiving', (services, ids) => saveActivity(services, { archived: true }, ids.designId)],
  ['unarchiving', (services, ids) => unarchiveActivity(services, ids.archivedId)],
  ['moving an activity', (services, ids) => moveActivity(services, ids.readingId, 1)],
  ['deleting an activity', (services, ids) => deleteActivity(services, ids.designId, 'deleteEntries')],
  ['restoring an activity', (services, ids) => restoreActivity(services, ids.deletedId)],
  ['creating a group', services => createGroup(services, 'Study')],
  ['renaming a group', (services, ids) => renameGroup(services, ids.groupId, 'Job')],
  ['moving a group', (services, ids) => moveGroup(services, ids.groupId, 1)],
  ['deleting a group', (services, ids) => deleteGroup(services, ids.groupId)],
  ['logging time', (services, ids) =>
    logEntry(services, { activityId: ids.sleepId, note: '', ...parseInterval('07:00', '10:00') }, 'trimOthers')],
  ['editing an entry', (services, ids) => editEntry(services, ids.entryId, { end: GAP.start }, 'trimThis')],
  ['deleting an entry', (services, ids) => deleteEntries(services, [ids.runningId])],
  ['restoring an entry', services => restoreEntries(services, { deletedAt: parseTime('13:00') })],
  ['moving a selection', (services, ids) => moveSelectedEntries(services, [ids.entryId], ids.designId)],
  ['deleting a selection', (services, ids) => deleteSelectedEntries(services, [ids.entryId])],
  ['filling a gap', (services, ids) => fillGap(services, GAP, ids.readingId)],
  ['starting earlier', (services, ids) => backdateStart(services, ids.runningId, parseTime('10:45'))],
  ['ending a timer earlier', (services, ids) => endEntryAt(services, { id: ids.runningId, end: null }, parseTime('13:45'))],
  ['accepting a long entry', (services, ids) => acceptLongEntry(services, ids.runningId)],
  ['fixing an overlap', (services, ids) => fixOverlap(services, ids.nextEntryId, ids.overlappingId)],
  ['accepting an overlap', (services, ids) => acceptOverlap(services, ids.nextEntryId, ids.overlappingId)],
  ['splitting', (services, ids) => splitEntry(services, ids.entryId, parseTime('08:30'))],
  ['merging', (services, ids) => mergeEntries(services, ids.entryId, ids.nextEntryId)],
  ['creating a goal', (services, ids) => addGoal(services, ids.designId, 'atLeast', '1h')],
  ['editing a goal', (services, ids) => saveGoal(services, { duration: '2h' }, ids.goalId)],
  ['swapping a goal', (services, ids) => swapFreeGoal(services, 'locked-goal', ids.goalId)],
  ['deleting a goal', (services, ids) => deleteGoal(services, ids.goalId)],
  ['creating a reminder', services => addReminder(services, {})],
  ['editing a reminder', (services, ids) => saveReminder(services, { enabled: false }, ids.reminderId)],
  ['deleting a reminder', (services, ids) => deleteReminder(services, ids.reminderId)],
  ['dismissing a notification', services => dismissInAppNotifications(services, [])],
  ['creating a place', (services, ids) => addPlace(services, 'Studio', ids.designId)],
  ['editing a place', (services, ids) => savePlace(services, { name: 'Park' }, ids.placeId)],
  ['deleting a place', (services, ids) => deletePlace(services, ids.placeId)],
  ['pinning', (services, ids) => pinActivity(services, ids.sleepId)],
  ['moving a pin', (services, ids) => movePinUp(services, ids.readingId)],
  ['unpinning', (services, ids) => unpinActivity(services, ids.readingId)],
  ['issuing an invoice', (services, _ids, { draft }) => issueInvoice(services, { ...draft, clientName: 'Sample Co' }),
    loadInvoiceBuilder],
  ['marking an invoice paid', (services, ids) => setInvoicePaid(services, ids.invoiceId, true)],
  ['voiding an invoice', (services, ids) => voidInvoice(services, ids.invoiceId)],
  ['deleting a client', (services, ids) => deleteClient(services, ids.clientId)],
  ['saving the sender', services => saveSenderProfile(services, { ...SENDER_PROFILE.defaultValue, senderName: 'Sample Studio' })],
  ['saving a setting', services => saveSetting(services, WEEK_STARTS_ON, 0)],
  ['saving the entitlement', services => subscribeUntil(services, '15:00')],
  ['logging a calendar event', (services, ids) =>
    logCalendarEvent(services, buildCalendarEvent('Review', '11:00', '12:00'), ids.designId)],
  ['requesting Health access', requestHealthAccess],
  ['importing from Health', (services, ids) => importNight(services, ids.sleepId)],
  ['importing a CSV file', services => importFile(services, CSV_FILE)],
  ['restoring a conflict', (services, ids) => restoreConflictVersion(services, ids.conflictId)],
  ['dismissing a conflict', (services, ids) => dismissConflict(services, ids.conflictId)],
  ['turning sync off', services => setSyncEnabled(omitSyncRun(services), false)],
  ['consenting to an upload', services => confirmUpload(omitSyncRun(services))],
  ['undoing', (services, _ids, { changeId }) => undoChange(services, changeId),
    (services, ids) => deleteActivity(services, ids.readingId, 'deleteEntries')],
  ['restoring a backup', (services, _ids, text) => restoreText(services, text),
    async services => (await createBackupText(services)).replace('"Reading"', '"Books"')],
];
