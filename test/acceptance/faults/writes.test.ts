import { sql } from 'drizzle-orm';
import { describeWriteError } from '../../../src/hooks/useAction';
import { createBackupText, restoreText } from '../../harness/backups';
import { buildLargeCsv, importText } from '../../harness/csv';
import { failAfterStatements } from '../../harness/fullDisk';
import { createFullHistory, dumpDatabase, openCopy } from '../../harness/fullHistory';
import { WRITE_CASES } from './writeCases';

const FULL_DISK_NOTICE = 'Couldn’t save: your iPhone is out of storage. Nothing was changed.';

let history;
let services;

beforeAll(async () => {
  history = await createFullHistory();
});

afterAll(() => history.services.database.close());

beforeEach(async () => {
  services = await openCopy(history.services);
});

/** Returns the text that the user sees if `write` fails, and otherwise null. */
function getFailureNotice(write) {
  return write.then(() => null, describeWriteError);
}

test.each(WRITE_CASES.map(([name, write, prepare]) => ({ name, write, prepare })))(
  '$name changes nothing and is reported, whichever statement fails',
  async ({ write, prepare }) => {
    const prepared = await prepare?.(services, history.ids);
    const originalRows = await dumpDatabase(services);

    for (let statementCount = 0; ; statementCount++) {
      const endFault = failAfterStatements(services.devices, statementCount);
      const notice = await getFailureNotice(write(services, history.ids, prepared));
      if (!endFault()) {
        expect(notice).toBeNull();
        break;
      }
      expect(notice).toBe(FULL_DISK_NOTICE);
      expect(await dumpDatabase(services)).toEqual(originalRows);
    }

    expect(await dumpDatabase(services)).not.toEqual(originalRows);
  },
);

describe('when the file cannot grow', () => {
  const csv = buildLargeCsv(300);

  // SQLite raises the limit to the current page count.
  beforeEach(() => services.database.read(session => session.run(sql`PRAGMA max_page_count = 1`)));

  test('an import changes nothing and is reported', async () => {
    const originalRows = await dumpDatabase(services);

    expect(await getFailureNotice(importText(services, csv))).toBe(FULL_DISK_NOTICE);
    expect(await dumpDatabase(services)).toEqual(originalRows);
  });

  test('a restore changes nothing and is reported', async () => {
    const source = await openCopy(history.services);
    await importText(source, csv);
    const text = await createBackupText(source);
    const originalRows = await dumpDatabase(services);

    expect(await getFailureNotice(restoreText(services, text))).toBe(FULL_DISK_NOTICE);
    expect(await dumpDatabase(services)).toEqual(originalRows);
  });

  test('a failed import succeeds once there is space', async () => {
    await getFailureNotice(importText(services, csv));
    await services.database.read(session => session.run(sql`PRAGMA max_page_count = 100000`));

    expect((await importText(services, csv)).summary.entryCount).toBe(300);
  });
});
