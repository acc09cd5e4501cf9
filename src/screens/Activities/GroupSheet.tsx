import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { FREE_GROUP_LIMIT } from '../../constants/limits';
import { describeWriteError, useAction } from '../../hooks/useAction';
import { usePro } from '../../hooks/usePro';
import { useServices } from '../../hooks/useServices';
import { createGroup, deleteGroup, renameGroup } from '../../services/activities/groups';
import type { Group } from '../../types/records';

interface GroupSheetProps {
  /** Null creates a group. */
  group: Group | null;
  onCreate?(groupId: string): void;
  onClose(): void;
}

function GroupSheet({ group, onCreate, onClose }: GroupSheetProps) {
  const services = useServices();
  const runAction = useAction();
  const [name, setName] = useState(group?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveGroup() {
    try {
      if (group) {
        await renameGroup(services, group.id, name);
      } else {
        const { result: groupId } = await createGroup(services, name);
        onCreate?.(groupId);
      }
      onClose();
    } catch (error) {
      setErrorMessage(describeWriteError(error));
    }
  }

  function removeGroup({ id, name: groupName }: Group) {
    onClose();
    runAction(() => deleteGroup(services, id), `Deleted ${groupName}`);
  }

  return (
    <Sheet title={group ? 'Edit group' : 'New group'} onClose={onClose}>
      <TextField
        label="Group name"
        placeholder="Group name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveGroup}
        isInvalid={errorMessage !== undefined}
        returnKeyType="done"
        autoFocus
      />
      <FieldError message={errorMessage} />
      <Button label={group ? 'Rename group' : 'Create group'} onPress={saveGroup} />
      {group && (
        <>
          <Button label="Delete group" variant="destructive" onPress={() => removeGroup(group)} />
          <AppText variant="caption" color="muted" centered>
            Deleting a group keeps its activities and their time, and removes the group’s goals.
          </AppText>
        </>
      )}
    </Sheet>
  );
}

/** Returns the group sheet to render, and the functions that open it. */
export function useGroupSheet(groups: Group[], onCreate?: (groupId: string) => void) {
  const { isPro, openPaywall } = usePro();
  const [target, setTarget] = useState<{ group: Group | null } | null>(null);
  const isAtFreeLimit = !isPro && groups.length >= FREE_GROUP_LIMIT;
  return {
    isAtFreeLimit,
    groupSheet: target && (
      <GroupSheet group={target.group} onCreate={onCreate} onClose={() => setTarget(null)} />
    ),
    openGroup: (group: Group) => setTarget({ group }),
    openNewGroup: () => (isAtFreeLimit ? openPaywall('groups') : setTarget({ group: null })),
  };
}
