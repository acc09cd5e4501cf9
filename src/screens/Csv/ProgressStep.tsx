import FileDown from 'lucide-react-native/icons/file-down';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ImportFrame } from './ImportFrame';
import { styles } from './ProgressStep.styles';
import type { ImportProgress } from './useCsvImport';

const PHASE_TEXTS = {
  read: { title: 'Reading the file', hint: 'You’ll see a preview before anything is added.' },
  write: { title: 'Importing', hint: 'Keep Daystripe open. If you cancel, nothing is added.' },
};

/** Cancel is not in the footer, where a double tap on Import would press it. */
export function ProgressStep({ phase, percent, onCancel }: ImportProgress & { onCancel(): void }) {
  const { title, hint } = PHASE_TEXTS[phase];
  const isCommitting = percent === 100;
  return (
    <ImportFrame>
      <EmptyState icon={FileDown} title={title} hint={hint}>
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={percent / 100} />
          <AppText aria-hidden variant="captionStrong" color="muted" tabular centered>
            {percent}%
          </AppText>
          <Button label="Cancel" variant="secondary" disabled={isCommitting} onPress={onCancel} />
        </View>
      </EmptyState>
    </ImportFrame>
  );
}
