import FileDown from 'lucide-react-native/icons/file-down';
import { Button } from '../../components/Button';
import { ProgressCard } from '../../components/ProgressCard';
import { ImportFrame } from './ImportFrame';
import type { ImportProgress } from './useCsvImport';

const PHASE_TEXTS = {
  read: { title: 'Reading the file', hint: 'You’ll see a preview before anything is added.' },
  write: { title: 'Importing', hint: 'Keep Daystripe open. If you cancel, nothing is added.' },
};

/** Cancel is not in the footer, where a double tap on Import would press it. */
export function ProgressStep({ phase, percent, onCancel }: ImportProgress & { onCancel(): void }) {
  const isCommitting = percent === 100;
  return (
    <ImportFrame>
      <ProgressCard icon={FileDown} {...PHASE_TEXTS[phase]} fraction={percent / 100}>
        <Button label="Cancel" variant="secondary" disabled={isCommitting} onPress={onCancel} />
      </ProgressCard>
    </ImportFrame>
  );
}
