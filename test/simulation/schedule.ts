// One seeded schedule: random user actions, faults and syncs on three phones, then a full sync.
import { createRandom } from '../../dev/sampleData/random';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { getRootMessage, UserError } from '../../src/rules/errors';
import { CloudError, getPauseReason, SyncBlockedError } from '../../src/rules/sync/failures';
import { confirmUpload } from '../../src/services/sync/controls';
import { runSync } from '../../src/services/sync/run';
import { createCloudServer } from '../standIns/cloudServer';
import { assertInvariants, listEntrySnapshots, type UserWrite } from './invariants';
import { CRASH_MESSAGE, type SimulatedPhone } from './phone';
import { createRandomActivity, logRandomEntry, USER_ACTIONS } from './userActions';

const EVENT_COUNT = 40;
const MAX_FINAL_ROUND_COUNT = 8;
const START_TIME = Date.UTC(2027, 0, 7, 9);
/** Zero steps and slow clocks both produce equal `updatedAt` values on different phones. */
const TIME_STEPS_MS = [0, 0, 400, 1000, MINUTE_MS, 20 * MINUTE_MS];
const CLOCK_SKEWS_MS = [0, 0, -3000, 3000, -HOUR_MS, HOUR_MS, -DAY_MS];
/** About the number of steps in a run that pulls and pushes. */
const MAX_CRASH_STEP = 80;

function isCrash(error: unknown): boolean {
  return getRootMessage(error) === CRASH_MESSAGE;
}

/** Runs the schedule `seed` on empty `phones`. Throws if an invariant does not hold. */
export async function runSchedule(phones: SimulatedPhone[], seed: number) {
  const random = createRandom(seed);
  const server = createCloudServer();
  const userWrites: UserWrite[] = [];
  const batchSize = random.pickItem([2, 5, 50]);
  const counts = { runCount: 0, crashCount: 0 };
  let time = START_TIME;
  let areFaultsEnabled = false;

  function drawFault(probability: number): boolean {
    return areFaultsEnabled && random.nextFraction() < probability;
  }

  async function runUserAction(phone: SimulatedPhone, action = random.pickItem(USER_ACTIONS)) {
    time += random.pickItem(TIME_STEPS_MS);
    phones.forEach(({ devices, clockSkewMs }) => devices.clock.setTime(time + clockSkewMs));
    const previousEntries = new Map(listEntrySnapshots(phone).map(entry => [entry.id, entry]));
    try {
      phone.lastChangeId = (await action(phone, random)).changeId;
      for (const entry of listEntrySnapshots(phone)) {
        const previous = previousEntries.get(entry.id);
        if (entry.updatedAt !== previous?.updatedAt) {
          userWrites.push({ ...entry, previousNote: previous?.note });
        }
      }
    } catch (error) {
      if (!(error instanceof UserError) && !isCrash(error)) {
        throw error;
      }
    }
  }

  /** Returns true if the run succeeded. */
  async function syncPhone(phone: SimulatedPhone): Promise<boolean> {
    const { database, devices } = phone.services;
    counts.runCount++;
    phone.isSyncing = true;
    if (drawFault(0.25)) {
      phone.scheduleCrash(random.nextInteger(0, MAX_CRASH_STEP));
    }
    const context = { database, cloud: devices.cloud, batchSize };
    const error = await runSync({ ...context, onProgress() {}, onRecordsChanged() {} }).catch(
      (runError: unknown) => runError,
    );
    phone.recoverFromCrash();
    phone.isSyncing = false;
    if (error === undefined) {
      return true;
    }
    if (isCrash(error)) {
      counts.crashCount++;
      phone.lastChangeId = null;
    } else if (!(error instanceof CloudError) && !(error instanceof SyncBlockedError)) {
      throw error;
    } else if (getPauseReason(error) === 'dataPurged') {
      await confirmUpload(phone.services);
    }
    return false;
  }

  /** While a message is in flight, it can be lost, a user can act and another phone can sync. */
  async function interleaveEvents(phone: SimulatedPhone, method: string) {
    if (method !== 'getAccountId' && drawFault(0.1)) {
      const otherPhone = random.pickItem(phones);
      await (otherPhone.isSyncing ? runUserAction(otherPhone) : syncPhone(otherPhone));
    }
    phone.countStep();
    if (drawFault(0.01)) {
      throw new CloudError('unavailable');
    }
  }

  function changeEnvironment(phone: SimulatedPhone) {
    phone.devices.connectivity.setConnected(!drawFault(0.3));
    phone.clockSkewMs = random.pickItem(CLOCK_SKEWS_MS);
    server.isFull = drawFault(0.05);
    if (drawFault(0.1)) {
      server.expireTokens();
    } else if (drawFault(0.04)) {
      server.deleteZone(random.pickItem(['zoneMissing', 'encryptionReset'] as const));
    }
  }

  /** Syncs every phone until a whole round succeeds and uploads nothing. */
  async function syncUntilStable() {
    const listTags = () => server.listRecords().map(record => record.tag);
    for (let roundIndex = 0; roundIndex < MAX_FINAL_ROUND_COUNT; roundIndex++) {
      const previousTags = listTags().join();
      const outcomes = [];
      for (const phone of phones) {
        outcomes.push(await syncPhone(phone));
      }
      if (outcomes.every(Boolean) && listTags().join() === previousTags) {
        return;
      }
    }
    throw new Error(`Sync did not stabilize within ${MAX_FINAL_ROUND_COUNT} rounds`);
  }

  server.maxRequestSize = random.pickItem([3, 400]);
  server.shouldReject = () => drawFault(0.04);
  for (const phone of phones) {
    Object.assign(phone, { clockSkewMs: 0, lastChangeId: null, backupRecords: [] });
    phone.devices.connectivity.setConnected(true);
    phone.devices.cloud.server = server;
    phone.devices.cloud.beforeRequest = method => interleaveEvents(phone, method);
    phone.devices.cloud.beforeResponse = method => interleaveEvents(phone, method);
    await runUserAction(phone, createRandomActivity);
    await runUserAction(phone, logRandomEntry);
  }

  areFaultsEnabled = true;
  for (let eventIndex = 0; eventIndex < EVENT_COUNT; eventIndex++) {
    const phone = random.pickItem(phones);
    const fraction = random.nextFraction();
    if (fraction < 0.55) {
      await runUserAction(phone);
    } else if (fraction < 0.88) {
      await syncPhone(phone);
    } else {
      changeEnvironment(phone);
    }
  }

  areFaultsEnabled = false;
  server.isFull = false;
  phones.forEach(phone => phone.devices.connectivity.setConnected(true));
  await syncUntilStable();
  await assertInvariants(phones, server, userWrites);
  const conflicts = server.listRecords().filter(({ key }) => key.startsWith('conflict:'));
  return { ...counts, entryWriteCount: userWrites.length, conflictCount: conflicts.length };
}
