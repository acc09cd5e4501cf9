import { valibotResolver } from '@hookform/resolvers/valibot';
import { useController, useForm } from 'react-hook-form';
import { ListSection } from '../../components/ListSection';
import { SelectRow } from '../../components/SelectRow';
import { formatExcerpt, getCell } from '../../rules/csv/cells';
import { columnsFormSchema } from '../../rules/csv/columns';
import type { ColumnMapping, ColumnRole, CsvDocument } from '../../types/csv';
import { ImportFrame, StepHeading, type TaskStatus } from './ImportFrame';

const MAX_SAMPLE_LENGTH = 16;

interface ColumnsStepProps extends TaskStatus {
  document: CsvDocument;
  onSubmit(columns: ColumnMapping): void;
}

function listColumnOptions({ header, sampleCells }: CsvDocument) {
  const options = header.map((name, index) => {
    const title = formatExcerpt(name) || `Column ${index + 1}`;
    const sample = formatExcerpt(getCell(sampleCells, index), MAX_SAMPLE_LENGTH);
    return { label: sample ? `${title}: ${sample}` : title, value: index };
  });
  return [{ label: 'None', value: undefined }, ...options];
}

export function ColumnsStep({ document, onSubmit, isBusy, errorMessage }: ColumnsStepProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { columns: document.columns },
    resolver: valibotResolver(columnsFormSchema),
  });
  const { field, fieldState } = useController({ control, name: 'columns' });
  const options = listColumnOptions(document);

  const renderSelect = (role: ColumnRole, label: string) => (
    <SelectRow
      label={label}
      options={options}
      value={field.value[role]}
      onChange={index => field.onChange({ ...field.value, [role]: index })}
    />
  );

  return (
    <ImportFrame
      isBusy={isBusy}
      errorMessage={fieldState.error?.message ?? errorMessage}
      action={{ label: 'Continue', onPress: handleSubmit(({ columns }) => onSubmit(columns)) }}
    >
      <StepHeading title="Match the columns" hint="Each column is shown with its first value." />
      <ListSection footnote="Rows with no activity go to “Imported”.">
        {renderSelect('activity', 'Activity')}
        {renderSelect('start', 'Start')}
        {renderSelect('end', 'End')}
        {renderSelect('note', 'Note')}
      </ListSection>
      <ListSection
        title="Separate dates"
        footnote="Needed only if Start and End hold just a time. With no end date, an entry ends on its start date."
      >
        {renderSelect('startDate', 'Start date')}
        {renderSelect('endDate', 'End date')}
      </ListSection>
    </ImportFrame>
  );
}
