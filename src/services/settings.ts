import { getSetting, putSetting } from '../db/repositories/settings';
import type { SettingDefinition } from '../rules/settings';
import type { Services } from './context';

export function loadSetting<Value>(
  { database }: Services,
  definition: SettingDefinition<Value>,
): Promise<Value> {
  return database.read(session => getSetting(session, definition));
}

export function saveSetting<Value>(
  { database }: Services,
  definition: SettingDefinition<Value>,
  value: Value,
) {
  return database.write((session, now) => putSetting(session, definition, value, now));
}
