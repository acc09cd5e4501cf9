import { useController, type Control } from 'react-hook-form';
import { DateRow } from '../../components/DateRow';
import { FormField } from '../../components/FormField';
import { countDaysBetween, parseDateKey, toDateKey } from '../../rules/calendar';
import { getDueDate, type InvoiceDraft } from '../../rules/invoices/draft';

export function DateFields({ control }: { control: Control<InvoiceDraft> }) {
  const { field: issueDate } = useController({ control, name: 'issueDate' });
  const { field: dueDate, fieldState } = useController({ control, name: 'dueDate' });
  const issueInstant = parseDateKey(issueDate.value);
  const dueInstant = parseDateKey(dueDate.value);

  /** The due date keeps its distance from the issue date. */
  function setIssueDate(instant: number) {
    issueDate.onChange(toDateKey(instant));
    dueDate.onChange(
      getDueDate(toDateKey(instant), Math.max(0, countDaysBetween(issueInstant, dueInstant))),
    );
  }

  return (
    <FormField label="Dates" error={fieldState.error?.message}>
      <DateRow label="Issue date" value={issueInstant} onChange={setIssueDate} />
      <DateRow
        label="Due date"
        value={dueInstant}
        onChange={instant => dueDate.onChange(toDateKey(instant))}
      />
    </FormField>
  );
}
