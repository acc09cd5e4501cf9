import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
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
import { createGoalDraft, goalDraftSchema, type GoalDraft } from '../../rules/goals/draft';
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
  const scrollRef = useRef<ScrollView>(null);
  const [original] = useState(() => createGoalDraft(goal));
  const { control, handleSubmit, formState } = useForm({
    defaultValues: original,
    resolver: valibotResolver(goalDraftSchema),
  });
  const { field: activeField } = useController({ control, name: 'active' });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);

  async function saveDraft(draft: GoalDraft) {
    const outcome = await runAction(
      services => saveGoal(services, getChangedFields(original, draft), goal?.id),
      goal ? 'Goal saved' : undefined,
    );
    if (outcome) {
      closeScreen();
      if (!goal) {
        promptForPermission();
      }
    }
  }

  const submitForm = handleSubmit(saveDraft, errors => {
    // An invalid text field takes the focus, which the activity picker cannot.
    if (errors.targetId && !errors.duration) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  });

  async function deleteAndClose(goalId: string) {
    if (await runAction(services => deleteGoal(services, goalId), 'Goal deleted')) {
      closeScreen();
    }
  }

  return (
    <StackScreen
      title={title}
      scrollRef={scrollRef}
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
