import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { ActivitySelect } from '../../components/ActivitySelect';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormTextField } from '../../components/FormTextField';
import { ListSection, SwitchRow } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useTheme } from '../../hooks/useTheme';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getPlaceChanges, placeDraftSchema, type PlaceDraft } from '../../rules/placeDraft';
import {
  deletePlace,
  loadPlaceEditor,
  savePlace,
  type PlaceEditorState,
} from '../../services/places';
import type { ScreenProps } from '../../types/navigation';
import { LocationFields } from './LocationFields';

interface PlaceFormProps extends PlaceEditorState {
  title: string;
  placeId?: string;
}

function PlaceForm({ title, placeId, catalog, draft: storedDraft }: PlaceFormProps) {
  const runAction = useAction();
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const [original] = useState(storedDraft);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: original,
    resolver: valibotResolver(placeDraftSchema),
  });
  const activityController = useController({ control, name: 'activityId' });
  const { field: stopOnLeaveField } = useController({ control, name: 'stopOnLeave' });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);
  const activity = catalog.activitiesById.get(activityController.field.value);

  async function saveDraft(draft: PlaceDraft) {
    const outcome = await runAction(
      services => savePlace(services, getPlaceChanges(original, draft), placeId),
      placeId === undefined ? undefined : `Saved ${draft.name}`,
    );
    if (outcome) {
      closeScreen();
    }
  }

  async function deleteStoredPlace(id: string) {
    if (await runAction(services => deletePlace(services, id), `Deleted ${original.name}`)) {
      closeScreen();
    }
  }

  // Every field that can be invalid shows its error near the top.
  const submitForm = handleSubmit(saveDraft, () => scrollRef.current?.scrollTo({ y: 0 }));

  return (
    <StackScreen
      title={title}
      scrollRef={scrollRef}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Office, gym, library…"
        returnKeyType="done"
      />
      <FormField
        label="Activity to start"
        error={activityController.fieldState.error?.message}
        hint={activity?.archived ? 'This activity is archived, so the place is paused.' : undefined}
      >
        <ActivitySelect
          label="Activity to start"
          activities={catalog.activities.filter(
            ({ id, archived }) => !archived || id === original.activityId,
          )}
          value={activityController.field.value}
          onChange={activityController.field.onChange}
        />
      </FormField>
      <LocationFields control={control} color={activity?.color ?? colors.primary} />
      <ListSection>
        <SwitchRow
          title="Stop when I leave"
          subtitle="Only a timer that this place started"
          value={stopOnLeaveField.value}
          onChange={stopOnLeaveField.onChange}
        />
      </ListSection>
      {placeId !== undefined && (
        <Button
          label="Delete place"
          variant="destructive"
          onPress={() => deleteStoredPlace(placeId)}
        />
      )}
    </StackScreen>
  );
}

export function PlaceEditorScreen({ route }: ScreenProps<'PlaceEditor'>) {
  const { placeId } = route.params;
  const { data: editorState, error } = useQuery(loadPlaceEditor, placeId);
  const title = placeId === undefined ? 'New place' : 'Edit place';
  return editorState ? (
    <PlaceForm title={title} placeId={placeId} {...editorState} />
  ) : (
    <StackScreen title={title}>
      <QueryError error={error} />
    </StackScreen>
  );
}
