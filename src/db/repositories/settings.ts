import { sql } from 'drizzle-orm';
import * as v from 'valibot';
import type { SettingDefinition } from '../../rules/settings';
import { localSettings, settings } from '../schema/settings';
import type { Session } from '../session';

export async function getSetting<Value>(
  session: Session,
  { key, scope, schema, defaultValue }: SettingDefinition<Value>,
): Promise<Value> {
  const [row] = await session.values<[string | null]>(
    scope === 'synced'
      ? sql`SELECT value FROM ${settings} WHERE id = ${key} AND deleted = 0`
      : sql`SELECT value FROM ${localSettings} WHERE id = ${key}`,
  );
  if (!row) {
    return defaultValue;
  }
  const result = v.safeParse(schema, JSON.parse(row[0] ?? 'null'));
  return result.success ? result.output : defaultValue;
}

export async function putSetting<Value>(
  session: Session,
  { key, scope }: SettingDefinition<Value>,
  value: Value,
  now: number,
): Promise<void> {
  if (scope === 'synced') {
    await session
      .insert(settings)
      .values({ id: key, value, updatedAt: now })
      .onConflictDoUpdate({ target: settings.id, set: { value, deleted: false } });
  } else {
    await session
      .insert(localSettings)
      .values({ id: key, value })
      .onConflictDoUpdate({ target: localSettings.id, set: { value } });
  }
}
