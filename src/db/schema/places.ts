import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

export const places = sqliteTable(
  'places',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    lat: real('lat').notNull(),
    lng: real('lng').notNull(),
    radiusM: integer('radius_m').notNull(),
    activityId: text('activity_id').notNull(),
    stopOnLeave: integer('stop_on_leave', { mode: 'boolean' }).notNull(),
  },
  table => [createUnsentIndex('places', table.id)],
);

/** This phone's current visit to each place. Only the first arrival of a visit starts a timer. */
export const placeVisits = sqliteTable('place_visits', {
  placeId: text('place_id').primaryKey(),
  arrivedAt: integer('arrived_at').notNull(),
  leftAt: integer('left_at'),
});
