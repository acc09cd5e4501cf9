// Scripted changes from a second phone, written straight to the stand-in server.
import { MINUTE_MS } from '../../src/constants/time';
import { floorToSecond, getUtcOffset } from '../../src/rules/calendar';
import { resizeTiming } from '../../src/rules/entryTiming';
import type { StoredRecord } from '../../src/rules/records/serialization';
import {
  buildRecordKey,
  decodeEnvelope,
  encodeEnvelope,
  getKeyKind,
} from '../../src/rules/sync/envelope';
import { createId } from '../../src/services/ids';
import type { RecordKind } from '../../src/types/records';
import type { CloudServer } from '../../test/standIns/cloudServer';

function listLiveRecords<Kind extends RecordKind>(server: CloudServer, kind: Kind) {
  return server
    .listRecords()
    .filter(({ key }) => getKeyKind(key) === kind)
    .flatMap(cloudRecord => decodeEnvelope(kind, cloudRecord) ?? [])
    .map(({ record }) => record)
    .filter(record => !record.deleted);
}

function putEntry(server: CloudServer, record: StoredRecord<'entry'>) {
  const payload = encodeEnvelope('entry', { pushId: createId(), record });
  server.putRecord(buildRecordKey('entry', record.id), payload);
}

export function startRemoteTimer(server: CloudServer, now: number) {
  const activity = listLiveRecords(server, 'activity').find(({ archived }) => !archived);
  if (!activity) {
    throw new Error('iCloud holds no activity yet');
  }
  putEntry(server, {
    id: createId(),
    updatedAt: now,
    deleted: false,
    deletedAt: null,
    unknownFields: null,
    activityId: activity.id,
    ...resizeTiming({ pauses: [], pauseStartedAt: null }, floorToSecond(now), null),
    startUtcOffset: getUtcOffset(now),
    endUtcOffset: null,
    note: 'Started on the second phone',
    source: 'timer',
    externalId: null,
    rateCentsSnapshot: activity.hourlyRateCents,
    placeId: null,
    invoiceId: null,
  });
}

/** Moves the start of the latest entry back by 15 minutes, and replaces its note. */
export function editRemoteEntry(server: CloudServer, now: number) {
  const [entry] = listLiveRecords(server, 'entry').sort((a, b) => b.start - a.start);
  if (!entry) {
    throw new Error('iCloud holds no entry yet');
  }
  putEntry(server, {
    ...entry,
    start: entry.start - 15 * MINUTE_MS,
    note: 'Edited on the second phone',
    updatedAt: Math.max(now, entry.updatedAt + 1),
  });
}
