import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListRow, ListSection } from '../../components/ListSection';
import { Notice } from '../../components/Notice';
import { QueryError } from '../../components/QueryError';
import { StackScreen } from '../../components/StackScreen';
import { useQuery } from '../../hooks/useQuery';
import { formatMoney } from '../../rules/money';
import { loadInvoiceBuilder, type InvoiceBuilderState } from '../../services/invoices/builder';
import { InvoiceLines } from '../Invoices/InvoiceLines';
import { ClientFields } from './ClientFields';
import { DateFields } from './DateFields';
import type { PreviewWarning } from './previewWarnings';
import { PricingFields } from './PricingFields';
import { SelectionFields } from './SelectionFields';
import { useInvoiceForm } from './useInvoiceForm';

const TITLE = 'New invoice';

function WarningNotice({ message, entryId }: PreviewWarning) {
  const navigation = useNavigation();
  const action = {
    label: 'Open the entry',
    onPress: () => navigation.navigate('EntryEditor', { entryId }),
  };
  return <Notice tone="warning" message={message} action={entryId ? action : undefined} />;
}

function InvoiceForm({ state }: { state: InvoiceBuilderState }) {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const { form, preview, previewError, warnings, issueDraft } = useInvoiceForm(state);
  const { control } = form;
  const hasLines = preview !== undefined && preview.lines.length > 0;

  const submitForm = form.handleSubmit(issueDraft, errors => {
    // An invalid text field takes the focus, which a date picker cannot.
    if (errors.dueDate) {
      scrollRef.current?.scrollToEnd();
    }
  });

  return (
    <StackScreen
      title={TITLE}
      scrollRef={scrollRef}
      footer={
        <Button
          label={
            hasLines
              ? `Issue invoice for ${formatMoney(preview.totalCents, preview.currency)}`
              : 'Issue invoice'
          }
          disabled={!hasLines}
          isBusy={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ListSection>
        <ListRow
          title={state.sender.senderName || 'Add your details'}
          subtitle="Sender and payment terms"
          icon={Contact}
          onPress={() => navigation.navigate('SenderProfile')}
        />
      </ListSection>
      <ClientFields form={form} clients={state.clients} />
      <SelectionFields
        control={control}
        catalog={state.catalog}
        unbilledRange={state.draft.range}
      />
      <QueryError error={previewError} />
      {warnings.map(warning => (
        <WarningNotice key={warning.message} {...warning} />
      ))}
      {hasLines && <InvoiceLines label="Preview" invoice={preview} />}
      {preview && !hasLines && (
        <Notice message="There is no unbilled time with a rate here. Choose another period or other activities." />
      )}
      <PricingFields control={control} />
      <FormTextField
        control={control}
        name="number"
        label="Invoice number"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DateFields control={control} />
    </StackScreen>
  );
}

export function InvoiceBuilderScreen() {
  const { data: state, error } = useQuery(loadInvoiceBuilder);
  return state ? (
    <InvoiceForm state={state} />
  ) : (
    <StackScreen title={TITLE}>
      <QueryError error={error} />
    </StackScreen>
  );
}
