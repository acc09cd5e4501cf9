import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button } from '../../components/Button';
import { formatCount } from '../../rules/text';
import type { ImportSummary } from '../../services/csv/importCsv';
import type { SkippedRow } from '../../types/csv';
import { ImportCounts } from './ImportCounts';
import { ImportFrame, StepHeading, type TaskStatus } from './ImportFrame';

interface ResultStepProps extends TaskStatus {
  summary: ImportSummary;
  skipped: SkippedRow[];
  changeId: number | null;
  onUndo(changeId: number): void;
}

export function ResultStep({
  summary,
  skipped,
  changeId,
  onUndo,
  isBusy,
  errorMessage,
}: ResultStepProps) {
  const navigation = useNavigation();
  return (
    <ImportFrame
      summary={summary}
      errorMessage={errorMessage}
      secondaryButton={
        changeId !== null && (
          <Button
            label="Undo import"
            variant="destructive"
            icon={Undo2}
            isBusy={isBusy}
            onPress={() => onUndo(changeId)}
          />
        )
      }
      action={{ label: 'Done', disabled: isBusy, onPress: navigation.goBack }}
    >
      <StepHeading
        title={`Imported ${formatCount(summary.entryCount, 'entry', 'entries')}`}
        hint="Your Timeline and Insights are up to date."
      />
      <ImportCounts summary={summary} skipped={skipped} />
    </ImportFrame>
  );
}
