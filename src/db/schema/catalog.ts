import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createRecordColumns, createUnsentIndex } from './recordColumns';

export const groups = sqliteTable(
  'activity_groups',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  table => [createUnsentIndex('activity_groups', table.id)],
);

export const activities = sqliteTable(
  'activities',
  {
    ...createRecordColumns(),
    name: text('name').notNull(),
    color: text('color').notNull(),
    icon: text('icon').notNull(),
    groupId: text('group_id'),
    parentId: text('parent_id'),
    hourlyRateCents: integer('hourly_rate_cents'),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
    sortOrder: integer('sort_order').notNull(),
    createdAt: integer('created_at').notNull(),
    deletedAt: integer('deleted_at'),
  },
  table => [createUnsentIndex('activities', table.id)],
);
