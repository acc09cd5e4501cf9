import { open } from '@op-engineering/op-sqlite';
import { callProcedure } from '../../src/db/repositories/procedures';
import { createSession } from '../../src/db/session';
import { databaseFiles } from '../../src/device/databaseFiles';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ fs: {} }));

async function openConnection() {
  const nativeDatabase = {
    getDbPath: () => '/group/daystripe.sqlite',
    executeRaw: jest.fn().mockResolvedValue({ rawRows: [] }),
    close: jest.fn(),
  };
  open.mockReturnValue(nativeDatabase);
  return { nativeDatabase, connection: await databaseFiles.open('daystripe.sqlite') };
}

test('resolves other files in the directory of the open database', async () => {
  await openConnection();
  expect(databaseFiles.getPath('snapshot.sqlite')).toBe('/group/snapshot.sqlite');
});

test('a rejection reaches the user without the result codes that op-sqlite appends', async () => {
  const { nativeDatabase, connection } = await openConnection();
  nativeDatabase.executeRaw.mockRejectedValue(
    new Error(
      '[op-sqlite] statement execution error: rejected: Too long. (code 19, extended code 1811)',
    ),
  );
  await expect(
    callProcedure(createSession(connection), 'timer_pause', { now: 0 }),
  ).rejects.toHaveProperty('message', 'Too long.');
});

test('checkpoints the write-ahead log before closing', async () => {
  const { nativeDatabase, connection } = await openConnection();
  const closing = connection.close();
  expect(nativeDatabase.executeRaw.mock.lastCall[0]).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
  expect(nativeDatabase.close).not.toHaveBeenCalled();
  await closing;
});

test('closes a file that cannot be checkpointed', async () => {
  const { nativeDatabase, connection } = await openConnection();
  nativeDatabase.executeRaw.mockRejectedValue(new Error('file is not a database'));
  await connection.close();
  expect(nativeDatabase.close).toHaveBeenCalled();
});
