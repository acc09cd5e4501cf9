import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormTextField } from '../../components/FormTextField';
import { QueryError } from '../../components/QueryError';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreen } from '../../components/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useQuery } from '../../hooks/useQuery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { senderProfileSchema, type SenderProfile } from '../../rules/invoices/draft';
import { SENDER_PROFILE } from '../../rules/invoices/settings';
import { saveSenderProfile } from '../../services/invoices/parties';
import { loadSetting } from '../../services/settings';

const TITLE = 'Your details';

const DUE_OPTIONS = [0, 7, 14, 30, 45, 60].map(dayCount => ({
  label: dayCount === 0 ? 'On receipt' : `In ${dayCount} days`,
  value: dayCount,
}));

function SenderProfileForm({ profile }: { profile: SenderProfile }) {
  const runAction = useAction();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: profile,
    resolver: valibotResolver(senderProfileSchema),
  });
  const { field: dueField } = useController({ control, name: 'dueDayCount' });
  const closeScreen = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async values => {
    if (await runAction(services => saveSenderProfile(services, values))) {
      closeScreen();
    }
  });

  return (
    <StackScreen
      title={TITLE}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="senderName"
        label="Name or business"
        autoCapitalize="words"
        returnKeyType="done"
        hint="Printed on timesheets and new invoices. Issued invoices don’t change."
      />
      <FormTextField
        control={control}
        name="senderDetails"
        label="Address and contact"
        placeholder="Address, email, tax number"
        multiline
      />
      <FormTextField
        control={control}
        name="paymentTerms"
        label="Payment terms"
        placeholder="How to pay, and your bank details"
        multiline
      />
      <FormField label="Payment is due">
        <SegmentedControl
          label="Payment is due"
          options={DUE_OPTIONS}
          value={dueField.value}
          onChange={dueField.onChange}
        />
      </FormField>
    </StackScreen>
  );
}

export function SenderProfileScreen() {
  const { data: profile, error } = useQuery(loadSetting<SenderProfile>, SENDER_PROFILE);
  return profile ? (
    <SenderProfileForm profile={profile} />
  ) : (
    <StackScreen title={TITLE}>
      <QueryError error={error} />
    </StackScreen>
  );
}
