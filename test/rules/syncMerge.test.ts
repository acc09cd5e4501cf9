import { buildTiming } from '../../src/rules/entryTiming';
import { mergeVersions } from '../../src/rules/sync/merge';
import { parseInterval, parseTime } from '../harness/time';

function createVersion(note, invoiceId) {
  const timing = buildTiming([parseInterval('09:00', '10:00')]);
  return {
    ...timing,
    id: 'entry',
    updatedAt: parseTime('11:00'),
    deleted: false,
    deletedAt: null,
    note,
    invoiceId,
  };
}

test.each([
  [null, null],
  ['invoice', null],
  [null, 'invoice'],
])('a tie has the same winner with invoiceId %s and %s', (localInvoiceId, remoteInvoiceId) => {
  const { winner } = mergeVersions(
    'entry',
    createVersion('A', localInvoiceId),
    createVersion('B', remoteInvoiceId),
    true,
  );

  expect(winner.note).toBe('B');
});
