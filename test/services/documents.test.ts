import { ProRequiredError } from '../../src/rules/errors';
import { FREE_ENTITLEMENT } from '../../src/rules/pro';
import { CURRENCY } from '../../src/rules/settings';
import { saveActivity } from '../../src/services/activities/saveActivity';
import { saveEntitlement } from '../../src/services/entitlement';
import { editEntry } from '../../src/services/entries';
import { voidInvoice } from '../../src/services/invoices/lifecycle';
import { saveSenderProfile } from '../../src/services/invoices/parties';
import { createInvoiceDocument } from '../../src/services/invoices/queries';
import { saveSetting } from '../../src/services/settings';
import { startTimer } from '../../src/services/timer';
import { createTimesheetDocument } from '../../src/services/timesheet';
import { addInvoice, listTableRows, openBillingServices } from '../harness/invoices';
import { addActivity, addEntry, runAtTime } from '../harness/services';
import { parseInterval, parseTime, setTimeZone } from '../harness/time';

let services;
let activityId;
let entryId;

beforeEach(async () => {
  ({ services, activityId } = await openBillingServices('32.25'));
  entryId = await addEntry(services, activityId, '09:00', '09:30', 'Logo');
});

function saveSenderText(text) {
  return saveSenderProfile(services, {
    senderName: text,
    senderDetails: text,
    paymentTerms: text,
    dueDayCount: 7,
  });
}

function createTimesheet(start = '2027-01-04', end = '2027-01-11', activityIds = []) {
  const range = parseInterval(`${start} 00:00`, `${end} 00:00`);
  return createTimesheetDocument(services, { range, activityIds });
}

describe('an invoice document', () => {
  test('shows 30 minutes at 32.25 as 16.13 on the line and the total', async () => {
    const { id } = await addInvoice(services, { lineGrouping: 'activity' });
    expect(listTableRows(await createInvoiceDocument(services, id))).toEqual([
      'Description Time Rate Amount',
      'Design 0:30 $32.25 $16.13',
      'Total (USD) $16.13',
    ]);
  });

  test('shows the tax by name', async () => {
    const { id } = await addInvoice(services, { taxLabel: 'VAT', taxPercentage: '20' });
    expect(listTableRows(await createInvoiceDocument(services, id)).slice(-3)).toEqual([
      'Subtotal $16.13',
      'VAT 20% $3.23',
      'Total (USD) $19.36',
    ]);
  });

  test('is the same after everything that it was made from has changed', async () => {
    const { id } = await addInvoice(services);
    const expected = await createInvoiceDocument(services, id);

    await editEntry(services, entryId, { note: 'Icons', end: parseTime('12:00') });
    await saveActivity(services, { name: 'Art', hourlyRate: '99' }, activityId, 0);
    await saveSenderText('Another Studio');
    await saveSetting(services, CURRENCY, 'JPY');
    setTimeZone('Pacific/Honolulu');

    expect(await createInvoiceDocument(services, id)).toEqual(expected);
  });

  test('is marked once it is void', async () => {
    const { id } = await addInvoice(services);
    await voidInvoice(services, id);
    expect((await createInvoiceDocument(services, id)).html).toContain('VOID');
  });

  test.each([
    ['2027/001', 'Invoice 2027-001'],
    ['../a:b?#%', 'Invoice ..-a-b-'],
    ['請求 1', 'Invoice 請求 1'],
  ])('numbered %s has the file name "%s"', async (number, expected) => {
    const { id } = await addInvoice(services, { number });
    expect((await createInvoiceDocument(services, id)).fileName).toBe(expected);
  });
});

describe('a timesheet', () => {
  test('splits an overnight entry between the days of the grid', async () => {
    await addEntry(services, activityId, '2027-01-04 22:30', '2027-01-05 06:30');
    expect(listTableRows(await createTimesheet())).toContain('Design 1:30 6:30 – 0:30 – – – 8:30');
  });

  test('has a grid only for weeks with time', async () => {
    await addEntry(services, activityId, '2026-12-15 09:00', '2026-12-15 10:00');
    const { html } = await createTimesheet('2026-12-01');
    expect(html.match(/<table class="grid">/g)).toHaveLength(2);
  });

  test('clips an entry to the period', async () => {
    await addEntry(services, activityId, '2027-01-03 23:00', '2027-01-04 01:00');
    expect(listTableRows(await createTimesheet())).toContain(
      'Jan 4, 2027 12:00 AM – 1:00 AM Design 1:00',
    );
  });

  test('counts the running entry up to now', async () => {
    await runAtTime(services, '13:00', startTimer, activityId);
    services.devices.clock.setTime(parseTime('13:50'));
    expect(listTableRows(await createTimesheet())).toContain(
      'Jan 7, 2027 1:00 PM – now Design 0:50',
    );
  });

  test('breaks the total down by activity', async () => {
    await addEntry(services, await addActivity(services, 'Admin'), '10:00', '11:00');
    expect(listTableRows(await createTimesheet()).slice(1, 4)).toEqual([
      'Admin 67% 1:00',
      'Design 33% 0:30',
      'Total 100% 1:30',
    ]);
  });

  test('leaves out the activities that are not chosen', async () => {
    await addEntry(services, await addActivity(services, 'Therapy'), '10:00', '11:00');
    const { html } = await createTimesheet('2027-01-04', '2027-01-11', [activityId]);
    expect(html).not.toContain('Therapy');
  });

  test('refuses a period of more than two years', async () => {
    await expect(createTimesheet('2024-01-01')).rejects.toThrow('at most two years');
  });

  test('requires Pro', async () => {
    await saveEntitlement(services, FREE_ENTITLEMENT);
    await expect(createTimesheet()).rejects.toThrow(ProRequiredError);
  });
});

test('both documents escape the user’s text', async () => {
  const text = '<u>R&D</u>';
  await saveActivity(services, { name: text }, activityId);
  await editEntry(services, entryId, { note: text });
  await saveSenderText(text);
  const { id } = await addInvoice(services, {
    number: text,
    clientName: text,
    clientAddress: text,
    taxLabel: text,
    taxPercentage: '5',
  });

  for (const { html } of [await createInvoiceDocument(services, id), await createTimesheet()]) {
    expect(html).not.toContain('<u>');
    expect(html).toContain('&#60;u&#62;R&#38;D');
  }
});
