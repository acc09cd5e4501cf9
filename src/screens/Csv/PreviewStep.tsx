import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileText from 'lucide-react-native/icons/file-text';
import { ListRow, ListSection } from '../../components/ListSection';
import { listUnmappedColumns } from '../../rules/csv/columns';
import { formatCount } from '../../rules/text';
import type { ImportPreview } from '../../services/csv/importCsv';
import type { CsvDocument } from '../../types/csv';
import { DATE_ORDER_NAMES } from './DateOrderStep';
import { ImportCounts, renderSkippedRow } from './ImportCounts';
import { ImportFrame, StepHeading, type TaskStatus } from './ImportFrame';

const MAX_INLINE_SKIPPED_ROWS = 5;

interface PreviewStepProps extends TaskStatus {
  document: CsvDocument;
  preview: ImportPreview;
  onChooseFile(): void;
  onEditColumns(): void;
  onEditDateOrder(): void;
  onImport(): void;
}

function describePreview({ summary, skipped }: ImportPreview) {
  if (summary.entryCount > 0) {
    return { title: 'Ready to import', hint: 'Nothing has been added yet.' };
  }
  return {
    title: 'Nothing to import',
    hint:
      skipped.length > 0
        ? 'Correct the skipped rows in the file, or change the columns.'
        : 'Every entry in this file is already in your history.',
  };
}

export function PreviewStep({
  document,
  preview,
  onChooseFile,
  onEditColumns,
  onEditDateOrder,
  onImport,
  ...status
}: PreviewStepProps) {
  const { summary, skipped } = preview;
  const unmappedColumns = listUnmappedColumns(document.header, document.columns);
  const action =
    summary.entryCount > 0
      ? {
          label: `Import ${formatCount(summary.entryCount, 'entry', 'entries')}`,
          onPress: onImport,
        }
      : { label: 'Choose another file', onPress: onChooseFile };

  return (
    <ImportFrame {...status} summary={summary} action={action}>
      <StepHeading {...describePreview(preview)} />
      <ImportCounts summary={summary} skipped={skipped} />
      {skipped.length > 0 && (
        <ListSection
          title="Why rows are skipped"
          footnote={
            skipped.length > MAX_INLINE_SKIPPED_ROWS
              ? 'Tap “Skipped rows” to see them all.'
              : undefined
          }
        >
          {skipped.slice(0, MAX_INLINE_SKIPPED_ROWS).map(renderSkippedRow)}
        </ListSection>
      )}
      <ListSection title="Source">
        <ListRow icon={FileText} title="File" subtitle={document.name} onPress={onChooseFile} />
        <ListRow
          icon={Columns3}
          title="Columns"
          subtitle={
            unmappedColumns.length > 0 ? `Not used: ${unmappedColumns.join(', ')}` : 'All are used'
          }
          onPress={onEditColumns}
        />
        {document.dateOrder && (
          <ListRow
            icon={CalendarDays}
            title="Date order"
            subtitle={DATE_ORDER_NAMES[document.dateOrder]}
            onPress={onEditDateOrder}
          />
        )}
      </ListSection>
    </ImportFrame>
  );
}
