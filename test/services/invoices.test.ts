import { MAX_INVOICE_ENTRIES } from '../../src/constants/invoices';
import { MINUTE_MS } from '../../src/constants/time';
import { upsertRecords } from '../../src/db/repositories/records';
import { ProRequiredError } from '../../src/rules/errors';
import { FREE_ENTITLEMENT } from '../../src/rules/pro';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { createBackupFile, openBackupFile } from '../../src/services/backups/backupFile';
import { restoreBackup } from '../../src/services/backups/restore';
import { saveEntitlement } from '../../src/services/entitlement';
import { deleteEntries, editEntry, logEntry } from '../../src/services/entries';
import { loadInvoiceBuilder } from '../../src/services/invoices/builder';
import { issueInvoice, setInvoicePaid, voidInvoice } from '../../src/services/invoices/lifecycle';
import { loadInvoices, loadUnbilledTotal } from '../../src/services/invoices/queries';
import { startTimer } from '../../src/services/timer';
import { undoChange } from '../../src/services/undo';
import { addInvoice, openBillingServices, previewDraft } from '../harness/invoices';
import { addActivity, addEntry, listEntries, runAtTime } from '../harness/services';
import { parseInterval, parseTime } from '../harness/time';
import { createPickedFile } from '../standIns/files';

let services;
let activityId;
let entryId;

beforeEach(async () => {
  ({ services, activityId } = await openBillingServices('60'));
  entryId = await addEntry(services, activityId, '09:00', '10:00');
});

function insertMinuteEntries(entryCount, fields = {}) {
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const start = parseTime('2026-12-01 00:00') + index * MINUTE_MS;
    return {
      id: `entry-${index}`,
      activityId,
      start,
      end: start + MINUTE_MS,
      source: 'manual',
      rateCentsSnapshot: 6000,
      startUtcOffset: 0,
      updatedAt: start,
      ...fields,
    };
  });
  return services.database.writeUntracked(session => upsertRecords(session, 'entry', entries));
}

async function listRates() {
  return (await listEntries(services)).map(entry => entry.rateCentsSnapshot);
}

describe('selecting entries', () => {
  test('takes a whole entry that starts on the last day', async () => {
    await addEntry(services, activityId, '2027-01-05 23:00', '2027-01-06 01:00');
    const range = parseInterval('2027-01-01 00:00', '2027-01-06 00:00');
    expect(await addInvoice(services, { range })).toMatchObject({
      to: '2027-01-05',
      totalCents: 12000,
    });
  });

  test('leaves out an entry that starts before the first day', async () => {
    await addEntry(services, activityId, '2027-01-06 23:00', '01:00');
    const range = parseInterval('00:00', '2027-01-08 00:00');
    expect((await previewDraft(services, { range })).entryIds).toEqual([entryId]);
  });

  test('leaves out the running entry', async () => {
    await runAtTime(services, '13:00', startTimer, activityId);
    expect((await runAtTime(services, '14:00', previewDraft)).entryIds).toEqual([entryId]);
  });

  test('leaves out entries from Health', async () => {
    await insertMinuteEntries(1, { source: 'health' });
    const range = parseInterval('2026-12-01 00:00', '2027-01-08 00:00');
    expect((await previewDraft(services, { range })).entryIds).toEqual([entryId]);
  });

  test('counts the entries that it leaves out for having no rate', async () => {
    await addEntry(services, await addActivity(services, 'Admin'), '11:00', '12:00');
    expect(await previewDraft(services, { activityIds: [] })).toMatchObject({
      entryIds: [entryId],
      unratedCount: 1,
    });
  });

  test('includes a subcategory, at its parent’s rate', async () => {
    const childId = await addActivity(services, 'Calls', { parentId: activityId });
    await addEntry(services, childId, '11:00', '11:30');
    const { lines } = await previewDraft(services, { activityIds: [activityId] });
    expect(lines[1]).toMatchObject({ activityName: 'Design › Calls', amountCents: 3000 });
  });

  test('does not report adjacent entries as overlapping', async () => {
    await addEntry(services, activityId, '10:00', '11:00');
    expect((await previewDraft(services)).overlappingEntries).toEqual([]);
  });

  test('reports an overlap with another activity on an earlier invoice', async () => {
    await addInvoice(services);
    const auditId = await addActivity(services, 'Audit', { hourlyRate: '90' });
    const id = await addEntry(services, auditId, '09:30', '10:30');
    expect((await previewDraft(services)).overlappingEntries).toMatchObject([{ id }]);
  });

  test('refuses more entries than the limit', async () => {
    await insertMinuteEntries(MAX_INVOICE_ENTRIES);
    await expect(previewDraft(services)).rejects.toThrow('at most 5,000 entries');
  });

  test('refuses an invoice that is too large to sync', async () => {
    await insertMinuteEntries(600, { note: '語'.repeat(500) });
    await expect(addInvoice(services)).rejects.toThrow('too long to store');
  });
});

describe('billing time once', () => {
  test('a second invoice finds nothing to bill', async () => {
    await addInvoice(services);
    await expect(addInvoice(services)).rejects.toThrow('no unbilled time');
  });

  test('voiding frees the entries', async () => {
    await voidInvoice(services, (await addInvoice(services)).id);
    expect((await addInvoice(services)).entryIds).toEqual([entryId]);
  });

  test('an entry that replaces a billed one is charged only for its extra time', async () => {
    await addInvoice(services);
    await deleteEntries(services, [entryId]);
    await addEntry(services, activityId, '09:00', '10:15');
    expect(await previewDraft(services)).toMatchObject({
      lines: [{ amountCents: 1500 }],
      alreadyBilledMs: 60 * MINUTE_MS,
    });
  });

  test('undoing an earlier edit is refused and leaves the entry billed', async () => {
    const { changeId } = await editEntry(services, entryId, { note: 'Logo' });
    await addInvoice(services);
    await expect(undoChange(services, changeId)).rejects.toThrow('can’t be undone');
    expect((await loadUnbilledTotal(services)).amountCents).toBe(0);
  });

  test('a billed entry is not trimmed by an overlapping one', async () => {
    await addInvoice(services);
    const draft = { activityId, note: '', ...parseInterval('09:30', '11:00') };
    await expect(logEntry(services, draft, 'trimOthers')).rejects.toThrow('billed');
  });
});

describe('issuing', () => {
  test('after invoices 300 to 303, with 302 voided, the next number is 304', async () => {
    const invoices = [await addInvoice(services, { number: '300' })];
    for (const hour of [10, 11, 12]) {
      await addEntry(services, activityId, `${hour}:00`, `${hour}:30`);
      invoices.push(await addInvoice(services));
    }
    await voidInvoice(services, invoices.find(invoice => invoice.number === '302').id);
    expect((await loadInvoiceBuilder(services)).draft.number).toBe('304');
  });

  test('refuses the number of a void invoice, in any letter case', async () => {
    await voidInvoice(services, (await addInvoice(services, { number: 'A-1' })).id);
    await expect(addInvoice(services, { number: 'a-1' })).rejects.toThrow('used before');
  });

  test('a number stays used after an earlier backup is restored', async () => {
    const file = createPickedFile(
      'backup.jsonl',
      (await createBackupFile(services)).chunks.join(''),
    );
    await addInvoice(services);
    await restoreBackup(services, await openBackupFile(file));
    expect((await addInvoice(services)).number).toBe('INV-002');
  });

  test('offers no undo', async () => {
    const { draft } = await loadInvoiceBuilder(services);
    const { changeId } = await issueInvoice(services, { ...draft, clientName: 'Example Ltd' });
    expect(changeId).toBeNull();
  });

  test('refuses a due date before the issue date', async () => {
    await expect(addInvoice(services, { dueDate: '2027-01-06' })).rejects.toThrow('due date');
  });

  test('requires Pro', async () => {
    await saveEntitlement(services, FREE_ENTITLEMENT);
    await expect(addInvoice(services)).rejects.toThrow(ProRequiredError);
  });

  test('rounds tax half up, on the subtotal', async () => {
    expect(await addInvoice(services, { taxPercentage: '9,975' })).toMatchObject({
      taxCents: 599,
      totalCents: 6599,
    });
  });

  test('remembers a client once, with its latest address', async () => {
    await addInvoice(services, { clientAddress: 'Old Street' });
    await addEntry(services, activityId, '11:00', '12:00');
    await addInvoice(services, { clientName: 'EXAMPLE LTD', clientAddress: 'New Street' });
    expect((await loadInvoiceBuilder(services)).clients).toMatchObject([
      { name: 'Example Ltd', address: 'New Street' },
    ]);
  });
});

describe('status', () => {
  test.each([
    ['2027-01-10 23:59', 'unpaid'],
    ['2027-01-11 00:00', 'overdue'],
  ])('at %s, an invoice due on 10 January is %s', async (time, status) => {
    await addInvoice(services, { dueDate: '2027-01-10' });
    expect(await runAtTime(services, time, loadInvoices)).toMatchObject([{ status }]);
  });

  test('a paid invoice is not overdue', async () => {
    await setInvoicePaid(services, (await addInvoice(services)).id, true);
    expect(await runAtTime(services, '2028-01-01 00:00', loadInvoices)).toMatchObject([
      { status: 'paid' },
    ]);
  });
});

describe('changing a rate', () => {
  const since = parseTime('2027-01-01 00:00');

  test('leaves history alone', async () => {
    await saveActivity(services, { hourlyRate: '80' }, activityId);
    expect(await listRates()).toEqual([6000]);
  });

  test('gives each rate its own line', async () => {
    await addEntry(services, activityId, '10:00', '11:00');
    await saveActivity(services, { hourlyRate: '80' }, activityId);
    await addEntry(services, activityId, '11:00', '12:00');
    const { lines } = await previewDraft(services, { lineGrouping: 'activity' });
    expect(lines.map(line => line.amountCents)).toEqual([12000, 8000]);
  });

  test('is not applied to billed entries', async () => {
    await addInvoice(services);
    await addEntry(services, activityId, '11:00', '12:00');
    await saveActivity(services, { hourlyRate: '80' }, activityId, since);
    expect(await listRates()).toEqual([6000, 8000]);
  });

  test('is applied only to the subcategories that inherit it', async () => {
    const parentId = activityId;
    await addEntry(services, await addActivity(services, 'Calls', { parentId }), '10:00', '11:00');
    const travelId = await addActivity(services, 'Travel', { parentId, hourlyRate: '20' });
    await addEntry(services, travelId, '11:00', '12:00');
    await saveActivity(services, { hourlyRate: '80' }, activityId, since);
    expect(await listRates()).toEqual([8000, 8000, 2000]);
  });
});
