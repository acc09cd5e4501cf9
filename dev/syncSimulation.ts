import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { sumValues } from '../src/rules/collections';
import { runSimulation, type ScheduleCounts } from '../test/simulation/simulation';

const PROGRESS_INTERVAL = 500;

const optionSchema = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d*$/, '--schedules and --seed must be positive integers'),
  v.transform(Number),
);

async function simulateSync() {
  const { values: options } = parseArgs({
    options: {
      schedules: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const scheduleCount = v.parse(optionSchema, options.schedules);
  const { default: initializeSqlite } = await import('@sqlite.org/sqlite-wasm');
  const sqlite3 = await initializeSqlite();
  // The library logs each failed statement, which includes every action that the timer SQL refuses.
  Object.assign(sqlite3.config, { warn() {} });

  const results = await runSimulation(sqlite3, {
    firstSeed: v.parse(optionSchema, options.seed),
    scheduleCount,
    onProgress(completedCount) {
      if (completedCount % PROGRESS_INTERVAL === 0) {
        console.log(`${completedCount} of ${scheduleCount}`);
      }
    },
  });
  const getTotal = (name: keyof ScheduleCounts) => sumValues(results.map(counts => counts[name]));
  console.log(
    `${results.length} schedules passed: ${getTotal('entryWriteCount')} entry writes, ` +
      `${getTotal('runCount')} sync runs, ${getTotal('crashCount')} crashes, ` +
      `${getTotal('conflictCount')} conflicts`,
  );
}

simulateSync().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
