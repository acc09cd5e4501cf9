import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createRandom } from '../../dev/sampleData/random';
import { openSimulatedPhone } from './phone';
import { runSchedule } from './schedule';

const PHONE_COUNT = 3;

export type ScheduleCounts = Awaited<ReturnType<typeof runSchedule>>;

interface SimulationOptions {
  firstSeed: number;
  scheduleCount: number;
  onProgress?(completedCount: number): void;
}

/** Runs consecutive seeds, and throws at the first that violates an invariant. */
export async function runSimulation(
  sqlite3: Sqlite3Static,
  { firstSeed, scheduleCount, onProgress }: SimulationOptions,
): Promise<ScheduleCounts[]> {
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => openSimulatedPhone(sqlite3)),
  );
  const systemRandom = Math.random;
  const results: ScheduleCounts[] = [];
  try {
    for (let seed = firstSeed; seed < firstSeed + scheduleCount; seed++) {
      // Record ids come from Math.random and determine the upload order, so it is seeded too.
      Math.random = createRandom(seed).nextFraction;
      phones.forEach(phone => phone.resetDatabase());
      results.push(await runSchedule(phones, seed));
      onProgress?.(results.length);
    }
    return results;
  } catch (cause) {
    throw new Error(`The schedule with seed ${firstSeed + results.length} failed`, { cause });
  } finally {
    Math.random = systemRandom;
    await Promise.all(phones.map(phone => phone.services.database.close()));
  }
}
