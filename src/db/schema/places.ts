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
