import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { ActivitySelect } from '../../components/ActivitySelect';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EntryEarnings } from '../../components/EntryDuration';
import { FormField } from '../../components/FormField';
import { ListRow, ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { TextField } from '../../components/TextField';
import { useEarningsCurrency } from '../../hooks/useEarningsCurrency';
import { useQuery } from '../../hooks/useQuery';
import { DELETED_ACTIVITY, getActivity } from '../../rules/catalog';
import { suggestNextDayEnd } from '../../rules/entryDraft';
import { formatRate } from '../../rules/money';
import { loadEntryEditor, previewRate, type EntryEditorState } from '../../services/entries';
import type { ScreenProps } from '../../types/navigation';
import type { EntrySource } from '../../types/records';
import { BilledNotice } from './BilledNotice';
import { SplitMergeActions } from '../Repair/SplitMergeActions';
import { DurationField, InstantField } from './TimeFields';
import { useEntryForm } from './useEntryForm';

const SOURCE_LABELS: Record<EntrySource, string> = {
  manual: 'Manual',
  timer: 'Timer',
  place: 'Place',
  calendar: 'Calendar',
  health: 'Health',
  import: 'Import',
};

function EntryForm({ title, state }: { title: string; state: EntryEditorState }) {
  const { catalog, entry } = state;
  const form = useEntryForm(state);
  const currency = useEarningsCurrency();
  const scrollRef = useRef<ScrollView>(null);
  const { draft, errors, timing } = form;
  const nextDayEnd = suggestNextDayEnd(draft);
  const { data: rateCents = null } = useQuery(previewRate, entry, draft.activityId);
  // An activity that another phone deleted resolves to "Deleted activity".
  const storedActivityId = entry && getActivity(catalog, entry.activityId).id;
  const activities = [...catalog.activities, DELETED_ACTIVITY].filter(
    activity => !activity.archived || activity.id === storedActivityId,
  );

  async function submitForm() {
    const isValid = await form.saveDraft();
    if (!isValid && !errors.note && !errors.duration) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <StackScreen
      title={title}
      scrollRef={scrollRef}
      footer={<Button label="Save" isBusy={form.isSaving} onPress={submitForm} />}
    >
      {entry && entry.invoiceId !== null && <BilledNotice invoiceId={entry.invoiceId} />}
      <FormField label="Activity" error={errors.activityId}>
        <ActivitySelect
          label="Activity"
          activities={activities}
          value={draft.activityId && getActivity(catalog, draft.activityId).id}
          onChange={activityId => form.updateDraft({ activityId: activityId ?? '' })}
        />
      </FormField>
      <InstantField
        label="Start"
        value={draft.start}
        onChange={form.setStart}
        error={errors.start}
      />
      {draft.end === null ? (
        <Notice message="This timer is still going. It gets its end when you stop it." />
      ) : (
        <>
          <InstantField
            label="End"
            value={draft.end}
            onChange={form.setEnd}
            error={errors.end}
            suggestion={
              nextDayEnd === null ? undefined : { label: 'Ends next day', value: nextDayEnd }
            }
          />
          <DurationField timing={timing} onChange={form.setDuration} error={errors.duration} />
        </>
      )}
      <FormField label="Note" error={errors.note}>
        <TextField
          label="Note"
          placeholder="Optional"
          value={draft.note}
          onChangeText={note => form.updateDraft({ note })}
          isInvalid={errors.note !== undefined}
          multiline
        />
      </FormField>
      <ListSection>
        <ListRow title="Source" value={SOURCE_LABELS[entry?.source ?? 'manual']} />
        {currency !== undefined && rateCents !== null && (
          <ListRow
            title="Earnings"
            subtitle={`${formatRate(rateCents, currency)} an hour`}
            trailing={
              <AppText variant="cardTitle" color="success" tabular>
                <EntryEarnings timing={timing} rateCents={rateCents} currency={currency} />
              </AppText>
            }
          />
        )}
      </ListSection>
      {entry && (
        <SplitMergeActions entry={entry} isDisabled={form.hasChanges} onDone={form.closeScreen} />
      )}
      {entry && (
        <Button
          label="Delete entry"
          variant="destructive"
          onPress={() => form.deleteEntry(entry.id)}
        />
      )}
    </StackScreen>
  );
}

export function EntryEditorScreen({ route }: ScreenProps<'EntryEditor'>) {
  const { data: state, error } = useQuery(loadEntryEditor, route.params);
  const title = route.params.entryId === undefined ? 'Log time' : 'Edit entry';
  return state ? (
    <EntryForm title={title} state={state} />
  ) : (
    <StackScreen title={title}>
      <QueryError error={error} />
    </StackScreen>
  );
}
