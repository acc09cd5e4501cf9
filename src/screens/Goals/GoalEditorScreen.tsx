import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ListSection, SwitchRow } from '../../components/ListSection';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { useQuery } from '../../hooks/useQuery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { Catalog } from '../../rules/catalog';
import { getChangedFields } from '../../rules/collections';
import { createGoalDraft, goalDraftSchema } from '../../rules/goals/draft';
import { deleteGoal, loadGoalForEditing, saveGoal } from '../../services/goals/editing';
import type { Goal } from '../../types/goals';
import type { ScreenProps } from '../../types/navigation';
import { RuleFields, SubjectField, TargetField } from './GoalFields';

interface GoalFormProps {
  title: string;
  catalog: Catalog;
  goal: Goal | null;
}

function GoalForm({ title, catalog, goal }: GoalFormProps) {
  const runAction = useAction();
  const promptForPermission = useNotificationPrompt();
  const [original] = useState(() => createGoalDraft(goal));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: original,
    resolver: valibotResolver(goalDraftSchema),
  });
  const { field: activeField } = useController({ control, name: 'active' });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async draft => {
    const outcome = await runAction(
      services => saveGoal(services, getChangedFields(original, draft), goal?.id),
      goal ? 'Saved goal' : undefined,
    );
    if (outcome) {
      closeScreen();
      if (!goal) {
        promptForPermission();
      }
    }
  });

  async function deleteAndClose(goalId: string) {
    if (await runAction(services => deleteGoal(services, goalId), 'Deleted goal')) {
      closeScreen();
    }
  }

  return (
    <StackScreen
      title={title}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <SubjectField control={control} catalog={catalog} />
      <RuleFields control={control} />
      <TargetField control={control} />
      {goal && (
        <>
          <ListSection>
            <SwitchRow
              title="Active"
              subtitle="An inactive goal sends no nudges"
              value={activeField.value}
              onChange={activeField.onChange}
            />
          </ListSection>
          <Button
            label="Delete goal"
            variant="destructive"
            onPress={() => deleteAndClose(goal.id)}
          />
        </>
      )}
    </StackScreen>
  );
}

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>) {
  const { goalId } = route.params;
  const { data, error } = useQuery(loadGoalForEditing, goalId);
  const title = goalId === undefined ? 'New goal' : 'Edit goal';
  return data ? (
    <GoalForm title={title} {...data} />
  ) : (
    <StackScreen title={title}>
      <QueryError error={error} />
    </StackScreen>
  );
}
