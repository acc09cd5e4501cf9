import { backdateStart, loadStartOptions } from '../../../src/services/repair/lateStart';
import { undoChange } from '../../../src/services/undo';
import { addRunningEntry, setEntryFields } from '../../harness/repair';
import { addActivity, addEntry, listEntries, openTestServices } from '../../harness/services';
import { parseInterval, parseTime } from '../../harness/time';

let services;
let activityId;

beforeEach(async () => {
  services = await openTestServices('14:00');
  activityId = await addActivity(services, 'Work');
});

async function listOptions(startTime) {
  const running = await addRunningEntry(services, activityId, startTime);
  const { options } = await loadStartOptions(services, running.id);
  return options.map(
    ({ label, start }) => `${label} ${new Date(start).toISOString().slice(11, 19)}`,
  );
}

test('a new timer is offered three fixed starts and the end of the last entry', async () => {
  await addEntry(services, activityId, '12:00', '13:07:21');

  expect(await listOptions('14:00')).toEqual([
    '5 minutes ago 13:55:00',
    '15 minutes ago 13:45:00',
    '30 minutes ago 13:30:00',
    'When the last entry ended 13:07:21',
  ]);
});

test('no option moves the start later', async () => {
  await addEntry(services, activityId, '12:00', '13:40');

  expect(await listOptions('13:40')).toEqual(['30 minutes ago 13:30:00']);
});

test('the options of an older timer count back from its start', async () => {
  expect(await listOptions('12:00')).toEqual([
    '5 minutes earlier 11:55:00',
    '15 minutes earlier 11:45:00',
    '30 minutes earlier 11:30:00',
  ]);
});

describe('with an entry that ends where the timer starts', () => {
  let previousId;
  let running;

  beforeEach(async () => {
    previousId = await addEntry(services, activityId, '13:00', '13:58');
    running = await addRunningEntry(services, activityId, '13:58');
  });

  test('an earlier start takes its time from that entry', async () => {
    await backdateStart(services, running.id, parseTime('13:45'));

    expect(await listEntries(services)).toMatchObject([
      parseInterval('13:00', '13:45'),
      { start: parseTime('13:45'), end: null },
    ]);
  });

  test('undo restores both entries', async () => {
    const { changeId } = await backdateStart(services, running.id, parseTime('13:45'));

    await undoChange(services, changeId);

    expect(await listEntries(services)).toMatchObject([
      parseInterval('13:00', '13:58'),
      { start: parseTime('13:58'), end: null },
    ]);
  });

  test('an invoiced entry is not trimmed', async () => {
    await setEntryFields(services, previousId, { invoiceId: 'invoice' });

    await expect(backdateStart(services, running.id, parseTime('13:45'))).rejects.toThrow(
      'invoiced',
    );
  });
});
