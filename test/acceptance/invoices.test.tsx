import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/constants/time';
import { saveEntitlement } from '../../src/services/entitlement';
import {
  getButton,
  launchApp,
  openTab,
  pickDate,
  pressButton,
  pressControl,
  runAndFlush,
  setSwitch,
  typeText,
} from '../harness/app';
import { addInvoice, listTableRows } from '../harness/invoices';
import { addActivity, addEntry, grantPro, listEntries } from '../harness/services';

let app;
let designId;

beforeEach(async () => {
  app = await launchApp();
  await runAndFlush(async () => {
    await grantPro(app.services);
    designId = await addActivity(app.services, 'Design', { hourlyRate: '50' });
    await addEntry(app.services, designId, '09:00', '10:30', 'Logo');
  });
});

async function openInvoices() {
  await openTab('Settings');
  await pressButton(/^Invoices/);
}

async function openBuilder() {
  await openInvoices();
  await pressButton('New invoice');
}

async function openIssuedInvoice() {
  await runAndFlush(() => addInvoice(app.services));
  await openInvoices();
  await pressButton(/^INV-001/);
}

async function openEntry() {
  await openTab('Timeline');
  await pressButton(/^Design,/);
}

function getSharedRows() {
  return listTableRows(app.devices.pdfSharer.documents.at(-1));
}

test('check 10: 90 minutes at $50/h show $75.00, and the invoice PDF total matches', async () => {
  await openEntry();
  expect(screen.getByText('$75.00')).toBeVisible();
  await pressButton('Back');

  await openBuilder();
  await typeText('Client', 'Example Ltd');
  await pressButton('Issue invoice for $75.00');
  await pressButton('Issue');
  await pressButton('Share PDF');

  expect(getSharedRows()).toEqual([
    'Date Description Time Rate Amount',
    'Jan 7, 2027 Design Logo 1:30 $50.00 $75.00',
    'Total (USD) $75.00',
  ]);
});

describe('the Invoice Builder', () => {
  test('updates the total as the tax is typed', async () => {
    await openBuilder();
    await typeText('Tax (%)', '20');
    expect(getButton('Issue invoice for $90.00')).toBeEnabled();
  });

  test('asks for a client', async () => {
    await openBuilder();
    await pressButton(/^Issue invoice/);
    expect(screen.getByText('Enter the client’s name.')).toBeVisible();
  });

  test('warns of overlapping entries', async () => {
    await runAndFlush(() => addEntry(app.services, designId, '10:00', '11:00'));
    await openBuilder();
    expect(screen.getByText(/^2 entries overlap/)).toBeVisible();
  });

  test('fills in the address of a saved client', async () => {
    await runAndFlush(() => addInvoice(app.services, { clientAddress: '1 Example Street' }));
    await openBuilder();
    await pressButton('Saved clients');
    await pressControl('radio', 'Example Ltd');
    expect(screen.getByLabelText('Client’s address')).toHaveDisplayValue('1 Example Street');
  });
});

describe('an issued invoice', () => {
  test('is listed as overdue after its due date', async () => {
    await runAndFlush(() => addInvoice(app.services));
    await app.advanceTime(31 * DAY_MS);
    await openInvoices();
    expect(getButton(/^INV-001, Example Ltd, \$75.00, Overdue/)).toBeVisible();
  });

  test('returns its time to the unbilled total when voided', async () => {
    await openIssuedInvoice();
    await pressButton('Void invoice');
    await pressButton('Void');
    await pressButton('Back');
    expect(screen.getByText('Unbilled · 1h 30m')).toBeVisible();
  });

  test('can be shared after Pro has expired', async () => {
    await runAndFlush(async () => {
      await addInvoice(app.services);
      await saveEntitlement(app.services, { status: 'expired', productId: null, expiresAt: null });
    });
    await openInvoices();
    await pressButton(/^INV-001/);
    await pressButton('Share PDF');
    expect(getSharedRows()).toContain('Total (USD) $75.00');
  });

  test('reports a failed PDF, which can be retried', async () => {
    await openIssuedInvoice();
    app.devices.pdfSharer.shouldFail = true;
    await pressButton('Share PDF');
    expect(screen.getByText(/^Couldn’t make the PDF/)).toBeVisible();

    app.devices.pdfSharer.shouldFail = false;
    await pressButton('Try again');
    expect(app.devices.pdfSharer.documents).toHaveLength(1);
  });
});

describe('the Entry Editor', () => {
  test('shows the earnings of a new entry', async () => {
    await openTab('Timeline');
    await pressButton('Log time');
    await typeText('Duration', '0:30');
    expect(screen.getByText('$25.00')).toBeVisible();
  });

  test('shows the earnings at the rate of a newly chosen activity', async () => {
    await runAndFlush(() => addActivity(app.services, 'Audit', { hourlyRate: '100' }));
    await openEntry();
    await pressButton('Activity, Design');
    await pressControl('radio', 'Audit');
    expect(screen.getByText('$150.00')).toBeVisible();
  });

  test('saves a billed entry after a warning', async () => {
    await runAndFlush(() => addInvoice(app.services));
    await openEntry();
    await typeText('Note', 'Icons');
    await pressButton('Save');
    await pressButton('Save anyway');
    expect(await listEntries(app.services)).toMatchObject([{ note: 'Icons' }]);
  });

  test('keeps a billed entry if the warning about deleting it is cancelled', async () => {
    await runAndFlush(() => addInvoice(app.services));
    await openEntry();
    await pressButton('Delete entry');
    await pressButton('Cancel');
    expect(await listEntries(app.services)).toHaveLength(1);
  });
});

test('the Activity Editor applies a new rate to entries since a chosen date', async () => {
  await runAndFlush(() => addEntry(app.services, designId, '2027-01-06 09:00', '2027-01-06 10:00'));
  await pressButton('Edit activities');
  await pressButton('Edit Design');
  await typeText('Hourly rate', '80');
  await setSwitch('Apply to unbilled entries', true);
  await pickDate('Since', '2027-01-07');
  expect(screen.getByText('Changes 1 entry')).toBeVisible();
  await pressButton('Save');

  const entries = await listEntries(app.services);
  expect(entries.map(entry => entry.rateCentsSnapshot)).toEqual([5000, 8000]);
});

test('the currency setting relabels earnings', async () => {
  await openTab('Settings');
  await pressButton('Currency, USD');
  await pressControl('radio', 'EUR · Euro');
  await openEntry();
  expect(screen.getByText('€75.00')).toBeVisible();
});

test('PDF export shares a timesheet of this month', async () => {
  await openTab('Settings');
  await pressButton(/^PDF export/);
  await pressButton('Share PDF');
  expect(getSharedRows()).toContain('Jan 7, 2027 9:00 AM – 10:30 AM Design Logo 1:30');
});
