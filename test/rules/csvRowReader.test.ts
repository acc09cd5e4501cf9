import fc from 'fast-check';
import Papa from 'papaparse';
import { readRowBatches } from '../../src/rules/csv/rowReader';

function readRows(text) {
  return [...readRowBatches(text, { delimiter: ',', isPadded: false })].flatMap(
    batch => batch.rows,
  );
}

test('batch boundaries do not change the cells', () => {
  const cellArbitrary = fc.string({ unit: fc.constantFrom('"', ',', '\n', ' ', 'x'.repeat(2000)) });
  const tableArbitrary = fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 60 });
  fc.assert(
    fc.property(tableArbitrary, fc.constantFrom('\n', '\r\n', '\r'), (table, newline) => {
      expect(readRows(Papa.unparse(table, { newline })).map(row => row.cells)).toEqual(table);
    }),
    { seed: 5, numRuns: 30 },
  );
});

test('a quote that never closes costs only its own line', () => {
  const rows = readRows(`"open\n${'a,b\n'.repeat(50_000)}`);
  expect(rows).toHaveLength(50_001);
  expect(rows.filter(row => row.cells === null)).toEqual([{ line: 1, cells: null }]);
});
