import type { SettingDefinition } from '../rules/settings';
import { loadSetting, saveSetting } from '../services/settings';
import { useAction } from './useAction';
import { useQuery } from './useQuery';

/** Returns the value, which is undefined until it has loaded, and a function that saves it. */
export function useSetting<Value>(definition: SettingDefinition<Value>) {
  const { data } = useQuery(loadSetting<Value>, definition);
  const runAction = useAction();
  const saveValue = (value: Value) =>
    runAction(services => saveSetting(services, definition, value));
  return [data, saveValue] as const;
}
