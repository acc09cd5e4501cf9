import { importFile } from '../../../dev/importFile';
import { createRandom } from '../../../dev/sampleData/random';
import { replaceAllRecords } from '../../../src/db/repositories/backups';
import { UserError } from '../../../src/rules/errors';
import { summarizeBackup } from '../../../src/services/backups/restore';
import { toggleTimer } from '../../../src/services/timer';
import expectedByCsvFileName from '../../fixtures/csv/expected.json';
import { createBackupText, openBackupText } from '../../harness/backups';
import { readCsvFixture } from '../../harness/csv';
import { createFullHistory } from '../../harness/fullHistory';
import { addActivity } from '../../harness/services';
import { syncPhones } from '../../harness/sync';
import { parseTime, setTimeZone } from '../../harness/time';
import { openSimulatedPhone } from '../../simulation/phone';
import { createCloudServer } from '../../standIns/cloudServer';
import { createPickedFile } from '../../standIns/files';
import { mutateJson, mutateText } from './mutations';
import { runScreenQueries } from './screenQueries';

const INPUT_COUNT = Number(process.env.FUZZ_COUNT ?? 40);
const FIRST_SEED = Number(process.env.FUZZ_SEED ?? 1);

jest.setTimeout(60_000 + INPUT_COUNT * 500);

let phone;
let backupText;
let cloudRecords;

beforeAll(async () => {
  const { services } = await createFullHistory();
  await syncPhones(services);
  backupText = await createBackupText(services);
  cloudRecords = services.devices.cloud.server.listRecords();
  await services.database.close();
  phone = await openSimulatedPhone(globalThis.sqlite3);
  phone.devices.clock.setTime(parseTime('14:00'));
});

afterAll(() => phone.services.database.close());

beforeEach(() => {
  setTimeZone('Europe/London');
  phone.resetDatabase();
});

/** Fails unless the screens load, a timer starts, and the phone's own backup is then readable. */
async function assertUsable({ services }) {
  const results = JSON.stringify(await runScreenQueries(services), (_key, value) =>
    Number.isNaN(value) || typeof value === 'function' ? String(value) : value,
  );
  expect(/.{0,80}(NaN|Invalid Date|native code)/.exec(results)?.[0]).toBeUndefined();
  await toggleTimer(services, await addActivity(services, 'New activity'));
  await summarizeBackup(await openBackupText(await createBackupText(services)));
}

/** `readInput` resolves to true if it accepted its input. It may also refuse with a UserError. */
async function expectInputsHandled(readerName, readInput) {
  let acceptedCount = 0;
  for (let seed = FIRST_SEED; seed < FIRST_SEED + INPUT_COUNT; seed++) {
    phone.resetDatabase();
    try {
      const isAccepted = await readInput(createRandom(seed)).catch(error =>
        error instanceof UserError ? false : Promise.reject(error),
      );
      if (isAccepted) {
        acceptedCount++;
        await assertUsable(phone);
      }
    } catch (cause) {
      throw new Error(`The input of FUZZ_SEED=${seed} failed`, { cause });
    }
  }
  if (process.env.FUZZ_COUNT) {
    console.log(`The ${readerName} reader accepted ${acceptedCount} of ${INPUT_COUNT} inputs`);
  }
}

/** A restore without its snapshot, which SQLite refuses inside the simulated phone's transaction. */
async function readBackup(text) {
  const backup = await openBackupText(text);
  await summarizeBackup(backup);
  await phone.services.database.write((session, now) =>
    replaceAllRecords(session, backup.source, now),
  );
}

test('a mutated CSV file is imported or refused with a message', async () => {
  const texts = Object.keys(expectedByCsvFileName).map(readCsvFixture);

  await expectInputsHandled('CSV', async random => {
    const text = mutateText(random.pickItem(texts), random);
    await importFile(phone.services, createPickedFile('history.csv', text));
    return true;
  });
});

test('a mutated backup is restored or refused with a message', async () => {
  const lines = backupText.trim().split('\n');

  await expectInputsHandled('backup', async random => {
    const line = random.pickItem(lines);
    const mutateLine = random.pickItem([mutateText, mutateJson, mutateJson]);
    await readBackup(backupText.replace(line, () => mutateLine(line, random)));
    return true;
  });
});

test('a mutated iCloud record is merged or quarantined, and sync continues', async () => {
  await expectInputsHandled('sync', async random => {
    const server = createCloudServer();
    server.createZone();
    cloudRecords.forEach(record => server.putRecord(record.key, record.payload));
    const { key, payload } = random.pickItem(cloudRecords);
    server.putRecord(key, random.pickItem([mutateText, mutateJson, mutateJson])(payload, random));
    phone.devices.cloud.server = server;

    await syncPhones(phone.services);

    expect(phone.services.sync.getStatus().pauseReason).toBeNull();
    return phone.inspectRows('SELECT 1 FROM quarantined_records').length === 0;
  });
});

test('an entry from the year 1000 to 2999 leaves every screen usable', async () => {
  const text = backupText
    .replace('"start":"2027-01-07T10:00', '"start":"1000-01-01T00:00')
    .replace('"end":"2027-01-07T11:00', '"end":"2999-12-31T00:00');

  await readBackup(text);

  expect(await createBackupText(phone.services)).toMatch(/"1000-01-01.*"2999-12-31/);
  await assertUsable(phone);
});
