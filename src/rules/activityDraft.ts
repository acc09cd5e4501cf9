import * as v from 'valibot';
import { ACTIVITY_COLORS } from '../constants/activityColors';
import { DEFAULT_ACTIVITY_ICON } from '../constants/activityIcons';
import { DELETED_ACTIVITY, type Catalog } from './catalog';
import { formatRateInput, parseRateInput } from './money';
import { colorSchema } from './records/fields';
import { normalizeName } from './text';
import { nameSchema } from './validation';

const activityDraftSchema = v.object({
  name: nameSchema,
  color: colorSchema,
  icon: v.string(),
  groupId: v.nullable(v.string()),
  parentId: v.nullable(v.string()),
  /** As typed. Empty means no rate. */
  hourlyRate: v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => text === '' || parseRateInput(text) !== null,
      'Enter an amount such as 50 or 42.50, with no thousands separator.',
    ),
  ),
  archived: v.boolean(),
});

export type ActivityDraft = v.InferOutput<typeof activityDraftSchema>;

/** An unchanged name is exempt from the length limit, which an imported one can exceed. */
export function createActivityDraftSchema(storedName: string) {
  const isUnchanged = (name: unknown) => storedName !== '' && name === storedName;
  return v.object({
    ...activityDraftSchema.entries,
    name: v.lazy(name => (isUnchanged(name) ? v.string() : nameSchema)),
  });
}

/** Returns the draft of an existing activity, or the defaults for a new one. */
export function createActivityDraft(catalog: Catalog, activityId?: string): ActivityDraft {
  const activity = activityId === undefined ? undefined : catalog.activitiesById.get(activityId);
  if (activity) {
    const { name, color, icon, groupId, parentId, archived } = activity;
    const hourlyRate = formatRateInput(activity.hourlyRateCents);
    return { name, color, icon, groupId, parentId, archived, hourlyRate };
  }
  const usedColors = new Set(catalog.activities.map(({ color }) => color));
  const color = ACTIVITY_COLORS.find(({ value }) => !usedColors.has(value)) ?? ACTIVITY_COLORS[0];
  return {
    name: '',
    color: color.value,
    icon: DEFAULT_ACTIVITY_ICON,
    groupId: null,
    parentId: null,
    hourlyRate: '',
    archived: false,
  };
}

/** Names are unique per parent, because CSV identifies an activity by its path. */
export function findNameConflict(
  catalog: Catalog,
  draft: Pick<ActivityDraft, 'name' | 'parentId'>,
  activityId?: string,
): string | null {
  const nameKey = normalizeName(draft.name);
  const matches = [...catalog.activities, DELETED_ACTIVITY].filter(
    other => other.parentId === draft.parentId && normalizeName(other.name) === nameKey,
  );
  const [match] = matches;
  // Two phones can create the same name offline. Both activities must stay editable.
  if (!match || matches.some(other => other.id === activityId)) {
    return null;
  }
  if (match === DELETED_ACTIVITY) {
    return `“${match.name}” is reserved. Choose another name.`;
  }
  return `You already have an ${match.archived ? 'archived ' : ''}activity called “${match.name}”.`;
}
