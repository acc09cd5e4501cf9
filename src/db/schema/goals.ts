import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { GOAL_DIRECTIONS, GOAL_PERIODS, GOAL_TARGET_TYPES } from '../../types/goals';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

export const goals = sqliteTable(
  'goals',
  {
    ...createRecordColumns(),
    targetType: text('target_type', { enum: GOAL_TARGET_TYPES }).notNull(),
    targetId: text('target_id').notNull(),
    period: text('period', { enum: GOAL_PERIODS }).notNull(),
    direction: text('direction', { enum: GOAL_DIRECTIONS }).notNull(),
    targetMinutes: integer('target_minutes').notNull(),
    active: integer('active', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  table => [createUnsentIndex('goals', table.id)],
);

export const reminders = sqliteTable(
  'reminders',
  {
    ...createRecordColumns(),
    title: text('title').notNull(),
    time: text('time').notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
    activityId: text('activity_id'),
    enabled: integer('enabled', { mode: 'boolean' }).notNull(),
  },
  table => [createUnsentIndex('reminders', table.id)],
);
