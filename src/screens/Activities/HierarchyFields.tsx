import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ActivitySelect } from '../../components/ActivitySelect';
import { Chip } from '../../components/Chip';
import { FormField } from '../../components/FormField';
import { layout } from '../../components/layout.styles';
import { LockedField } from '../../components/LockedField';
import { usePro } from '../../hooks/usePro';
import type { ActivityDraft } from '../../rules/activityDraft';
import { getActivity, type Catalog } from '../../rules/catalog';
import { useGroupSheet } from './GroupSheet';

interface HierarchyFieldProps {
  control: Control<ActivityDraft>;
  catalog: Catalog;
}

export function GroupField({ control, catalog: { groups } }: HierarchyFieldProps) {
  const { field } = useController({ control, name: 'groupId' });
  const { groupSheet, openGroup, openNewGroup, isAtFreeLimit } = useGroupSheet(
    groups,
    field.onChange,
  );
  const selectedGroup = groups.find(group => group.id === field.value);
  return (
    <FormField label="Group">
      <View style={layout.wrap}>
        <Chip
          role="radio"
          label="No group"
          isSelected={!selectedGroup}
          onPress={() => field.onChange(null)}
        />
        {groups.map(group => (
          <Chip
            key={group.id}
            role="radio"
            label={group.name}
            isSelected={group === selectedGroup}
            onPress={() => field.onChange(group.id)}
          />
        ))}
        <Chip label="New group" icon={isAtFreeLimit ? Lock : Plus} onPress={openNewGroup} />
        {selectedGroup && (
          <Chip label="Edit group" icon={Pencil} onPress={() => openGroup(selectedGroup)} />
        )}
      </View>
      {groupSheet}
    </FormField>
  );
}

export function ParentField({
  control,
  catalog,
  activityId,
}: HierarchyFieldProps & { activityId?: string }) {
  const { field } = useController({ control, name: 'parentId' });
  const { isPro } = usePro();
  if (!isPro) {
    return (
      <LockedField
        label="Parent activity"
        feature="subcategories"
        valueText={field.value === null ? 'None' : getActivity(catalog, field.value).name}
      />
    );
  }
  const candidates = catalog.activities.filter(
    ({ id, parentId, archived }) =>
      id === field.value || (id !== activityId && parentId === null && !archived),
  );
  return (
    <FormField
      label="Parent activity"
      hint="A subcategory’s time also counts towards its parent and the parent’s group."
    >
      <ActivitySelect
        label="Parent activity"
        activities={candidates}
        value={field.value}
        onChange={field.onChange}
        isOptional
      />
    </FormField>
  );
}
