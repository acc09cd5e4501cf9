import { parseRecord, serializeRecord } from '../../src/rules/records/serialization';
import { editEntry } from '../../src/services/entries';
import { setInvoicePaid, voidInvoice } from '../../src/services/invoices/lifecycle';
import { createInvoiceDocument, loadInvoices } from '../../src/services/invoices/queries';
import { addInvoice } from '../harness/invoices';
import {
  addActivity,
  addEntry,
  grantPro,
  listEntries,
  listLiveRecords,
  runAtTime,
} from '../harness/services';
import { openPhone, syncPhones } from '../harness/sync';
import { createCloudServer } from '../standIns/cloudServer';

let server;
let first;
let second;
let entryId;

beforeEach(async () => {
  server = createCloudServer();
  first = await openPhone(server);
  second = await openPhone(server);
  await grantPro(first);
  await grantPro(second);
  const activityId = await addActivity(first, 'Design', { hourlyRate: '60' });
  entryId = await addEntry(first, activityId, '09:00', '10:00');
  await syncPhones(first, second);
});

async function expectAfterSync(loadData, expected) {
  await syncPhones(first, second, first);
  expect(await loadData(first)).toMatchObject(expected);
  expect(await loadData(second)).toMatchObject(expected);
}

test('another phone gives the same document', async () => {
  const { id } = await addInvoice(first, { taxPercentage: '20' });
  const expected = await createInvoiceDocument(first, id);
  await expectAfterSync(phone => createInvoiceDocument(phone, id), expected);
});

test('a payment reaches another phone', async () => {
  const { id } = await addInvoice(first);
  await syncPhones(first, second);
  await setInvoicePaid(second, id, true);
  await expectAfterSync(loadInvoices, [{ status: 'paid' }]);
});

test('a new phone sees the entries as billed', async () => {
  const { id } = await addInvoice(first);
  const newPhone = await openPhone(server);
  await syncPhones(first, newPhone);
  expect(await listEntries(newPhone)).toMatchObject([{ invoiceId: id }]);
});

test.each([
  ['before', '14:10'],
  ['after', '14:30'],
])(
  'an offline edit made %s the invoice is kept, and the entry stays billed',
  async (_order, time) => {
    const { id } = await runAtTime(first, '14:20', addInvoice);
    await runAtTime(second, time, editEntry, entryId, { note: 'Logo' });
    await expectAfterSync(listEntries, [{ note: 'Logo', invoiceId: id }]);
  },
);

test('an offline edit does not tie an entry to an invoice that was voided', async () => {
  const { id } = await addInvoice(first);
  await syncPhones(first, second);
  await runAtTime(first, '14:10', voidInvoice, id);
  await runAtTime(second, '14:20', editEntry, entryId, { note: 'Logo' });
  await expectAfterSync(listEntries, [{ note: 'Logo', invoiceId: null }]);
});

describe('two phones that invoice the same entry offline', () => {
  let firstInvoice;
  let secondInvoice;

  beforeEach(async () => {
    firstInvoice = await runAtTime(first, '14:10', addInvoice);
    secondInvoice = await runAtTime(second, '14:20', addInvoice);
  });

  test('both show the duplicate number and the time billed twice', async () => {
    const expected = { hasDuplicateNumber: true, overlappingNumbers: ['INV-001'] };
    await expectAfterSync(loadInvoices, [expected, expected]);
  });

  test('show no conflict once one invoice is void', async () => {
    await syncPhones(first, second, first);
    await voidInvoice(first, firstInvoice.id);
    const expected = { hasDuplicateNumber: false, overlappingNumbers: [] };
    await expectAfterSync(loadInvoices, [expected, expected]);
  });

  test('keep the entry on the invoice that is not voided', async () => {
    await syncPhones(first, second, first);
    await voidInvoice(first, firstInvoice.id);
    await expectAfterSync(listEntries, [{ invoiceId: secondInvoice.id }]);
  });
});

test.each([
  [{ totalCents: 1 }, 'inconsistent'],
  [{ currency: 'dollars' }, 'currency'],
  [{ dueDate: '2027-02-30' }, 'dueDate'],
  [{ lines: [{ amountCents: 6000 }] }, 'lines.0'],
])('an invoice record with %j is rejected', async (fields, reason) => {
  await addInvoice(first);
  const [invoice] = await listLiveRecords(first, 'invoice');
  const result = parseRecord('invoice', { ...serializeRecord('invoice', invoice), ...fields });
  expect(result.reason).toContain(reason);
});
