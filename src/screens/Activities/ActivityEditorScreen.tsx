import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListSection, SwitchRow } from '../../components/ListSection';
import { LockedField } from '../../components/LockedField';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import {
  createActivityDraft,
  createActivityDraftSchema,
  findNameConflict,
} from '../../rules/activityDraft';
import { listChildren, type Catalog } from '../../rules/catalog';
import { getChangedFields } from '../../rules/collections';
import { parseRateInput } from '../../rules/money';
import { formatCount } from '../../rules/text';
import { loadCatalog } from '../../services/activities/catalog';
import { countActivityEntries, deleteActivity } from '../../services/activities/lifecycle';
import { saveActivity } from '../../services/activities/saveActivity';
import type { ScreenProps } from '../../types/navigation';
import { ColorField, IconField } from './AppearanceFields';
import { ApplyRateField } from './ApplyRateField';
import { GroupField, ParentField } from './HierarchyFields';

interface DeleteButtonProps {
  activityId: string;
  name: string;
  onDeleted(): void;
}

function DeleteActivityButton({ activityId, name, onDeleted }: DeleteButtonProps) {
  const runAction = useAction();
  const showDialog = useDialog();
  const { data: entryCount = 0 } = useQuery(countActivityEntries, activityId);

  async function confirmDeletion() {
    const entryPolicy = await showDialog<'keepEntries' | 'deleteEntries'>({
      title: `Delete ${name}?`,
      ...(entryCount === 0
        ? {
            message: 'Its goals and places are deleted with it.',
            actions: [{ label: 'Delete', value: 'keepEntries', variant: 'destructive' }],
          }
        : {
            message: `It has ${formatCount(entryCount, 'entry', 'entries')}. Entries that you keep, and invoiced ones, move to “Deleted activity”. Its goals and places are deleted either way.`,
            actions: [
              { label: 'Keep entries', value: 'keepEntries' },
              { label: 'Delete entries', value: 'deleteEntries', variant: 'destructive' },
            ],
          }),
    });
    if (
      entryPolicy &&
      (await runAction(
        services => deleteActivity(services, activityId, entryPolicy),
        `Deleted ${name}`,
      ))
    ) {
      onDeleted();
    }
  }

  return <Button label="Delete activity" variant="destructive" onPress={confirmDeletion} />;
}

interface ActivityFormProps {
  title: string;
  catalog: Catalog;
  activityId?: string;
}

function ActivityForm({ title, catalog, activityId }: ActivityFormProps) {
  const runAction = useAction();
  const { isPro } = usePro();
  const [original] = useState(() => createActivityDraft(catalog, activityId));
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: original,
    resolver: valibotResolver(createActivityDraftSchema(original.name)),
  });
  const { field: archivedField } = useController({ control, name: 'archived' });
  const parentId = useWatch({ control, name: 'parentId' });
  const rateCents = parseRateInput(useWatch({ control, name: 'hourlyRate' }));
  const currency = useEarningsCurrency();
  const [applyRateSince, setApplyRateSince] = useState<number | null>(null);
  const closeScreen = useUnsavedChangesGuard(formState.isDirty || applyRateSince !== null);
  const isNew = activityId === undefined;

  const submitForm = handleSubmit(async draft => {
    const nameConflict = findNameConflict(catalog, draft, activityId);
    if (nameConflict) {
      setError('name', { message: nameConflict }, { shouldFocus: true });
      return;
    }
    const changes = isNew ? draft : getChangedFields(original, draft);
    if (
      await runAction(
        services => saveActivity(services, changes, activityId, applyRateSince),
        isNew ? undefined : `Saved ${draft.name}`,
      )
    ) {
      closeScreen();
    }
  });

  return (
    <StackScreen
      title={title}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What do you want to track?"
        autoFocus={isNew}
        returnKeyType="done"
      />
      <ColorField control={control} />
      <IconField control={control} />
      {parentId === null && <GroupField control={control} catalog={catalog} />}
      {(isNew || listChildren(catalog, activityId).length === 0) && (
        <ParentField control={control} catalog={catalog} activityId={activityId} />
      )}
      {isPro ? (
        <FormTextField
          control={control}
          name="hourlyRate"
          label="Hourly rate"
          placeholder={parentId === null ? 'No rate' : 'Same as the parent'}
          inputMode="decimal"
          accessory={currency !== undefined && <Badge label={currency} tone="muted" />}
          hint="New entries copy the rate. Past entries keep theirs."
        />
      ) : (
        <LockedField
          label="Hourly rate"
          feature="rates"
          valueText={original.hourlyRate || 'No rate'}
        />
      )}
      {isPro && !isNew && rateCents !== null && (
        <ApplyRateField
          activityId={activityId}
          rateCents={rateCents}
          since={applyRateSince}
          onChange={setApplyRateSince}
        />
      )}
      {!isNew && (
        <>
          <ListSection>
            <SwitchRow
              title="Archived"
              subtitle="Hides it from Track and keeps its history"
              value={archivedField.value}
              onChange={archivedField.onChange}
            />
          </ListSection>
          <DeleteActivityButton
            activityId={activityId}
            name={original.name}
            onDeleted={closeScreen}
          />
        </>
      )}
    </StackScreen>
  );
}

export function ActivityEditorScreen({ route }: ScreenProps<'ActivityEditor'>) {
  const { activityId } = route.params;
  const { data: catalog, error } = useQuery(loadCatalog);
  const title = activityId === undefined ? 'New activity' : 'Edit activity';
  return catalog ? (
    <ActivityForm title={title} catalog={catalog} activityId={activityId} />
  ) : (
    <StackScreen title={title}>
      <QueryError error={error} />
    </StackScreen>
  );
}
