import { upsertRecords } from '../../src/db/repositories/records';
import type { Session } from '../../src/db/session';
import { SAMPLE_ACTIVITIES } from './catalog';

const { client, exercise, reading } = SAMPLE_ACTIVITIES;

// prettier-ignore
const PLACES = [
  { id: 'sample-studio', name: 'Studio', lat: 51.5246, lng: -0.0997, radiusM: 200, activityId: client.id, stopOnLeave: true },
  { id: 'sample-gym', name: 'Gym', lat: 51.5301, lng: -0.1102, radiusM: 150, activityId: exercise.id, stopOnLeave: true },
  { id: 'sample-library', name: 'Library', lat: 51.5188, lng: -0.1161, radiusM: 300, activityId: reading.id, stopOnLeave: false },
];

export function insertSampleAutomation(session: Session, now: number) {
  return upsertRecords(
    session,
    'place',
    PLACES.map(place => ({ ...place, updatedAt: now })),
  );
}
