import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useQuery } from '../../hooks/useQuery';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getDueDate, invoiceDraftSchema, type InvoiceDraft } from '../../rules/invoices/draft';
import { findNumberConflict } from '../../rules/invoices/numbers';
import { calculateInvoiceTotals, parseTaxRateInput } from '../../rules/invoices/totals';
import { previewInvoice, type InvoiceBuilderState } from '../../services/invoices/builder';
import { issueInvoice } from '../../services/invoices/lifecycle';
import { listPreviewWarnings } from './previewWarnings';

export function useInvoiceForm({
  draft: suggestedDraft,
  catalog,
  invoices,
  sender,
}: InvoiceBuilderState) {
  const navigation = useNavigation();
  const runAction = useAction();
  const showDialog = useDialog();
  const form = useForm({
    defaultValues: suggestedDraft,
    resolver: valibotResolver(invoiceDraftSchema),
    mode: 'onChange',
  });
  const { control, getValues, setValue } = form;
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);

  // The payment terms can be edited while this form is open.
  useEffect(() => {
    setValue('dueDate', getDueDate(getValues('issueDate'), sender.dueDayCount));
  }, [sender.dueDayCount, getValues, setValue]);

  const [range, activityIds, currency, roundingMinutes, lineGrouping] = useWatch({
    control,
    name: ['range', 'activityIds', 'currency', 'roundingMinutes', 'lineGrouping'],
  });
  const selection = { range, activityIds, currency, roundingMinutes, lineGrouping };
  const { data, error: previewError } = useQuery(previewInvoice, selection);
  const [taxLabel, taxPercentage] = useWatch({ control, name: ['taxLabel', 'taxPercentage'] });
  const taxRate = parseTaxRateInput(taxPercentage);
  const preview =
    data && previewError === undefined
      ? { ...data, taxLabel, taxRate, ...calculateInvoiceTotals(data.lines, taxRate) }
      : undefined;
  const warnings = preview ? listPreviewWarnings(preview, catalog) : [];

  function confirmIssue({ number, clientName }: InvoiceDraft) {
    return showDialog({
      title: `Issue ${number} to ${clientName}?`,
      message: [
        'An issued invoice can be voided, but not changed.',
        ...(sender.senderName === '' ? ['Your own name isn’t on it yet.'] : []),
        ...warnings.map(warning => warning.message),
      ].join('\n\n'),
      actions: [{ label: 'Issue', value: true }],
    });
  }

  async function issueDraft(draft: InvoiceDraft) {
    const numberConflict = findNumberConflict(invoices, draft.number);
    if (numberConflict) {
      form.setError('number', { message: numberConflict }, { shouldFocus: true });
      return;
    }
    const outcome =
      (await confirmIssue(draft)) && (await runAction(services => issueInvoice(services, draft)));
    if (outcome) {
      closeScreen();
      navigation.navigate('Invoice', { invoiceId: outcome.result });
    }
  }

  return { form, preview, previewError, warnings, issueDraft };
}
