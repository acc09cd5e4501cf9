import { updateEntry } from '../../src/db/repositories/entries';
import { sumValues } from '../../src/rules/collections';
import { getDuration } from '../../src/rules/entryTiming';
import { startTimer } from '../../src/services/timer';
import { listEntries, runAtTime } from './services';

/** Sets fields that no editor exposes, such as `invoiceId` or `source`. */
export function setEntryFields(services, entryId, fields) {
  return services.database.write(session => updateEntry(session, entryId, fields));
}

/** Starts a timer at `time`, restores the clock and returns the running entry. */
export async function addRunningEntry(services, activityId, time) {
  const { clock } = services.devices;
  const now = clock.getTime();
  await runAtTime(services, time, startTimer, activityId);
  clock.setTime(now);
  return (await listEntries(services)).find(entry => entry.end === null);
}

export async function sumEntryDurations(services) {
  const now = services.devices.clock.getTime();
  return sumValues((await listEntries(services)).map(entry => getDuration(entry, now)));
}
