import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { CatalogActivity } from '../rules/catalog';
import { toggleItem } from '../rules/collections';
import { ActivityIcon } from './ActivityIcon';
import { ActivitySheet } from './ActivitySheet';
import { Button } from './Button';
import { OptionRow } from './OptionRow';
import { SelectButton } from './SelectButton';

interface ActivitySelectProps {
  label: string;
  activities: CatalogActivity[];
  value: string | null;
  onChange(activityId: string | null): void;
  /** Adds a "None" option, which selects null. */
  isOptional?: boolean;
}

export function ActivitySelect({
  label,
  activities,
  value,
  onChange,
  isOptional,
}: ActivitySelectProps) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = activities.find(activity => activity.id === value);

  function selectActivity(activityId: string | null) {
    setIsOpen(false);
    onChange(activityId);
  }

  if (activities.length === 0 && !isOptional) {
    return (
      <Button
        label="Create an activity"
        variant="secondary"
        onPress={() => navigation.navigate('ActivityEditor', {})}
      />
    );
  }

  return (
    <>
      <SelectButton
        label={label}
        valueText={selected?.path ?? (isOptional ? 'None' : 'Choose an activity')}
        leading={selected && <ActivityIcon activity={selected} size={30} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActivitySheet
          title={label}
          activities={activities}
          selectedIds={[value]}
          firstRow={
            isOptional ? (
              <OptionRow label="None" isSelected={!selected} onPress={() => selectActivity(null)} />
            ) : undefined
          }
          onSelect={selectActivity}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ActivityMultiSelectProps {
  label: string;
  activities: CatalogActivity[];
  /** An empty list means all activities. */
  value: string[];
  onChange(activityIds: string[]): void;
}

export function ActivityMultiSelect({
  label,
  activities,
  value,
  onChange,
}: ActivityMultiSelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedPaths = activities.filter(({ id }) => value.includes(id)).map(({ path }) => path);
  return (
    <>
      <SelectButton
        label={label}
        valueText={selectedPaths.join(', ') || 'All activities'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActivitySheet
          title={label}
          role="checkbox"
          activities={activities}
          selectedIds={value}
          firstRow={
            <OptionRow
              role="checkbox"
              label="All activities"
              isSelected={value.length === 0}
              onPress={() => onChange([])}
            />
          }
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
          onSelect={activityId => onChange(toggleItem(value, activityId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
