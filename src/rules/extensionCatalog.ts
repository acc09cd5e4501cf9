// The activities as the widget, the Live Activity and Siri show them. Swift reads this projection
// from the database (ActivityCatalog.swift), so it repeats no ordering, pin, icon or colour rule.
import * as v from 'valibot';
import {
  ACTIVITY_ICONS,
  DEFAULT_ACTIVITY_ICON,
  type ActivityIconName,
} from '../constants/activityIcons';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { getActivity, listUnarchivedActivities, type Catalog } from './catalog';
import { getActivityPalette, type ActivityPalette } from './color';
import { listWidgetActivities } from './pins';
import type { SettingDefinition } from './settings';

/** `0xRRGGBB` values. */
const THEMED_COLOR_SCHEMA = v.object({ light: v.number(), dark: v.number() });

const PALETTE_SCHEMA = v.object({
  fill: THEMED_COLOR_SCHEMA,
  tint: THEMED_COLOR_SCHEMA,
  accent: THEMED_COLOR_SCHEMA,
});

const CATALOG_SCHEMA = v.object({
  activities: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      parentName: v.nullable(v.string()),
      symbol: v.string(),
      palette: PALETTE_SCHEMA,
    }),
  ),
  widgetActivityIds: v.array(v.string()),
});

type ThemedPalette = v.InferOutput<typeof PALETTE_SCHEMA>;
export type ExtensionCatalog = v.InferOutput<typeof CATALOG_SCHEMA>;

export const EXTENSION_CATALOG: SettingDefinition<ExtensionCatalog> = {
  key: 'extensionCatalog',
  scope: 'local',
  schema: CATALOG_SCHEMA,
  defaultValue: { activities: [], widgetActivityIds: [] },
};

/** Falls back to the default icon for a name that a newer app version introduced. */
function getSymbolName(icon: string): string {
  const isKnown = Object.hasOwn(ACTIVITY_ICONS, icon);
  return ACTIVITY_ICONS[isKnown ? (icon as ActivityIconName) : DEFAULT_ACTIVITY_ICON].symbol;
}

function buildThemedPalette(color: string): ThemedPalette {
  const light = getActivityPalette(color, LIGHT_THEME);
  const dark = getActivityPalette(color, DARK_THEME);
  const getThemedColor = (role: keyof ActivityPalette) => ({
    light: parseInt(light[role].slice(1), 16),
    dark: parseInt(dark[role].slice(1), 16),
  });
  return {
    fill: getThemedColor('fill'),
    tint: getThemedColor('tint'),
    accent: getThemedColor('accent'),
  };
}

export function buildExtensionCatalog(catalog: Catalog, pinnedIds: string[]): ExtensionCatalog {
  // Many activities share a few colours, and a palette takes a contrast search.
  const palettesByColor: Record<string, ThemedPalette> = {};
  return {
    activities: listUnarchivedActivities(catalog).map(({ id, name, parentId, icon, color }) => ({
      id,
      name,
      parentName: parentId === null ? null : getActivity(catalog, parentId).name,
      symbol: getSymbolName(icon),
      palette: (palettesByColor[color] ??= buildThemedPalette(color)),
    })),
    widgetActivityIds: listWidgetActivities(catalog, pinnedIds).map(activity => activity.id),
  };
}
