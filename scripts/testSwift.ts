// Runs the Swift package's tests on databases that the app's own code creates, and parses the
// Swift files that need Apple's SDK to compile.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { DATABASE_FILE_NAME } from '../src/constants/database';
import type { Database } from '../src/db/database';
import { putSetting } from '../src/db/repositories/settings';
import { PINNED_ACTIVITY_IDS } from '../src/rules/settings';
import { createCatalogPublisher } from '../src/services/extensions/catalogPublisher';
import { openServices } from '../src/services/runtime';
import timerCases from '../test/cases/timer.json';
import { createStandInDevices } from '../test/standIns/devices';
import { listTargetFiles } from './iosFiles';

const FIXTURE_DIRECTORY = 'build/swift';
const PACKAGE_PATH = 'ios/DaystripeCore';

async function writeFixture(name: string, seedDatabase?: (database: Database) => Promise<void>) {
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const sqlite3 = await initializeSqlite();
  const devices = createStandInDevices(sqlite3, Date.now());
  const { database } = await openServices(devices);
  await seedDatabase?.(database);
  await database.close();

  const file = new sqlite3.oo1.DB(devices.databaseFiles.getPath(DATABASE_FILE_NAME));
  const directory = `${FIXTURE_DIRECTORY}/${name}`;
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/${DATABASE_FILE_NAME}`, sqlite3.capi.sqlite3_js_db_export(file));
  file.close();
}

async function seedActivities(database: Database) {
  await database.write(async (session, now) => {
    for (const statement of timerCases.setup) {
      await session.run(sql.raw(statement));
    }
    await putSetting(session, PINNED_ACTIVITY_IDS, ['editing', 'reading'], now);
  });
  const publishCatalog = createCatalogPublisher(database);
  await publishCatalog();
}

async function main() {
  await writeFixture('empty');
  await writeFixture('activities', seedActivities);
  execFileSync(
    'swift',
    ['test', '--disable-swift-testing', '--package-path', PACKAGE_PATH, ...process.argv.slice(2)],
    {
      stdio: 'inherit',
    },
  );

  const swiftFiles = listTargetFiles().filter(path => path.endsWith('.swift'));
  execFileSync('swiftc', ['-parse', '-parse-as-library', ...swiftFiles], { stdio: 'inherit' });
  console.log(`Parsed ${swiftFiles.length} Swift files outside the package`);
}

main();
