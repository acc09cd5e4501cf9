import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressCard } from '../../components/ProgressCard';
import { useHealthImport } from '../../hooks/useHealthImport';
import { useNow } from '../../hooks/useNow';
import { getRecentDays } from '../../rules/calendar';
import { healthRequestSchema } from '../../rules/health/request';
import type { HealthSetup } from '../../services/health/readHealth';
import { CountSection, formatChangeCount } from './CountSection';
import { HealthScreenLayout } from './HealthScreenLayout';
import { PreviewStep } from './PreviewStep';
import { RequestFields } from './RequestFields';

const DEFAULT_DAY_COUNT = 30;
const PROGRESS_TEXTS = {
  reading: { title: 'Reading Health', hint: 'You’ll see a preview before anything is added.' },
  importing: { title: 'Importing', hint: 'Keep Daystripe open.' },
};

export function HealthImportSteps({ setup }: { setup: HealthSetup }) {
  const navigation = useNavigation();
  const now = useNow(null);
  const { step, showForm, loadPreview, setSkipsTracked, runImport, undoImport } = useHealthImport();
  const { control, handleSubmit } = useForm({
    defaultValues: { ...setup.lastActivities, range: getRecentDays(DEFAULT_DAY_COUNT, now) },
    resolver: valibotResolver(healthRequestSchema),
  });

  switch (step.name) {
    case 'form':
      return (
        <HealthScreenLayout footer={<Button label="Preview" onPress={handleSubmit(loadPreview)} />}>
          {step.errorMessage && <Notice tone="error" message={step.errorMessage} />}
          <RequestFields control={control} catalog={setup.catalog} now={now} />
        </HealthScreenLayout>
      );
    case 'reading':
    case 'importing':
      return (
        <HealthScreenLayout>
          <ProgressCard icon={HeartPulse} {...PROGRESS_TEXTS[step.name]} fraction={step.fraction} />
        </HealthScreenLayout>
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step}
          onSkipsTrackedChange={skipsTracked => setSkipsTracked(step.data, skipsTracked)}
          onImport={() => runImport(step)}
          onChangeRequest={showForm}
        />
      );
    case 'done': {
      const { counts, changeId } = step;
      const footer = (
        <>
          {changeId !== null && (
            <Button
              label="Undo import"
              variant="destructive"
              icon={Undo2}
              onPress={() => undoImport(changeId)}
            />
          )}
          <Button label="Done" onPress={navigation.goBack} />
        </>
      );
      return (
        <HealthScreenLayout footer={footer}>
          <Notice tone="success" message={`Imported ${formatChangeCount(counts)}.`} />
          {counts.map(kindCounts => (
            <CountSection key={kindCounts.kind} counts={kindCounts} isImported />
          ))}
        </HealthScreenLayout>
      );
    }
  }
}
