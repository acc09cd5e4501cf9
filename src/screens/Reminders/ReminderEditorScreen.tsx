import { valibotResolver } from '@hookform/resolvers/valibot';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { usePro } from '../../hooks/usePro';
import { useQuery } from '../../hooks/useQuery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { Catalog } from '../../rules/catalog';
import { getChangedFields } from '../../rules/collections';
import { createReminderDraft, reminderDraftSchema } from '../../rules/reminders';
import { deleteReminder, loadReminderForEditing, saveReminder } from '../../services/reminders';
import type { Reminder } from '../../types/goals';
import type { ScreenProps } from '../../types/navigation';
import { ActivityField, TimeField, WeekdaysField } from './ReminderFields';

interface ReminderFormProps {
  title: string;
  reminder: Reminder | null;
  catalog: Catalog;
  weekStartsOn: number;
}

function ReminderForm({ title, reminder, catalog, weekStartsOn }: ReminderFormProps) {
  const runAction = useAction();
  const { isPro } = usePro();
  const promptForPermission = useNotificationPrompt();
  const [original] = useState(() => createReminderDraft(reminder));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: original,
    resolver: valibotResolver(reminderDraftSchema),
  });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async draft => {
    const outcome = await runAction(
      services => saveReminder(services, getChangedFields(original, draft), reminder?.id),
      reminder ? 'Reminder saved' : undefined,
    );
    if (outcome) {
      closeScreen();
      if (!reminder) {
        promptForPermission();
      }
    }
  });

  async function deleteAndClose(reminderId: string) {
    if (await runAction(services => deleteReminder(services, reminderId), 'Reminder deleted')) {
      closeScreen();
    }
  }

  return (
    <StackScreen
      title={title}
      footer={
        <Button
          label="Save"
          icon={isPro ? undefined : Lock}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Time to read"
        autoFocus={!reminder}
        returnKeyType="done"
      />
      <TimeField control={control} />
      <WeekdaysField control={control} weekStartsOn={weekStartsOn} />
      <ActivityField control={control} catalog={catalog} />
      {reminder && (
        <Button
          label="Delete reminder"
          variant="destructive"
          onPress={() => deleteAndClose(reminder.id)}
        />
      )}
    </StackScreen>
  );
}

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>) {
  const { reminderId } = route.params;
  const { data, error } = useQuery(loadReminderForEditing, reminderId);
  const title = reminderId === undefined ? 'New reminder' : 'Edit reminder';
  return data ? (
    <ReminderForm title={title} {...data} />
  ) : (
    <StackScreen title={title}>
      <QueryError error={error} />
    </StackScreen>
  );
}
