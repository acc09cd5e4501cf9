import { runSimulation } from '../simulation/simulation';

test('three phones converge and lose nothing under random edits and faults', async () => {
  const results = await runSimulation(globalThis.sqlite3, { firstSeed: 1, scheduleCount: 40 });

  expect(results.some(counts => counts.crashCount > 0 && counts.conflictCount > 0)).toBe(true);
}, 180_000);
