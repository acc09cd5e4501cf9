import { screen } from '@testing-library/react-native';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import { getButton, launchApp, pressButton } from '../harness/app';
import { createTestDevices } from '../harness/services';

test('a database from a newer version is refused and left untouched', async () => {
  const devices = createTestDevices();
  const connection = await devices.databaseFiles.open(DATABASE_FILE_NAME);
  await connection.query('PRAGMA user_version = 999');

  await launchApp(devices);

  expect(screen.getByText('Update Daystripe')).toBeOnTheScreen();
  expect(
    await connection.query(
      'SELECT user_version, (SELECT count(*) FROM sqlite_master) FROM pragma_user_version',
    ),
  ).toEqual([[999, 0]]);
});

test('a database that fails to open can be retried', async () => {
  const devices = createTestDevices();
  devices.databaseFiles.beforeQuery = () => {
    throw new Error('disk I/O error');
  };
  await launchApp(devices);
  expect(screen.getByText('Your data couldn’t be opened')).toBeOnTheScreen();

  devices.databaseFiles.beforeQuery = undefined;
  await pressButton('Try again');

  expect(getButton('Create your first activity')).toBeOnTheScreen();
});
