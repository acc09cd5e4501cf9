import { sql, type SQLWrapper } from 'drizzle-orm';
import { ACTIVITY_COLORS } from '../../src/constants/activityColors';
import { ACTIVITY_ICONS } from '../../src/constants/activityIcons';
import { MAX_NAME_LENGTH } from '../../src/constants/limits';
import { upsertRecords } from '../../src/db/repositories/records';
import { activities, groups } from '../../src/db/schema/catalog';
import { reminders } from '../../src/db/schema/goals';
import { places } from '../../src/db/schema/places';
import type { Services } from '../../src/services/context';
import { createRandom } from './random';

const NAME_SUFFIX = ' for the Northern Hemisphere working group';
const FIRST_SORT_ORDER = 100;

function padName(column: SQLWrapper) {
  return sql`rtrim(substr(${column} || ${NAME_SUFFIX}, 1, ${MAX_NAME_LENGTH}))`;
}

/** Pads the name of every activity, group, place and reminder to `MAX_NAME_LENGTH`. */
export function lengthenNames({ database }: Services) {
  return database.write(async session => {
    for (const table of [activities, groups, places]) {
      await session.update(table).set({ name: padName(table.name) });
    }
    await session.update(reminders).set({ title: padName(reminders.title) });
  });
}

export function addNumberedActivities({ database }: Services, activityCount: number) {
  const random = createRandom(activityCount);
  return database.write((session, now) =>
    upsertRecords(
      session,
      'activity',
      Array.from({ length: activityCount }, (_, index) => ({
        id: `sample-project-${index}`,
        name: `Project ${index + 1}`,
        color: random.pickItem(ACTIVITY_COLORS).value,
        icon: random.pickItem(Object.keys(ACTIVITY_ICONS)),
        sortOrder: FIRST_SORT_ORDER + index,
        createdAt: now,
        updatedAt: now,
      })),
    ),
  );
}
