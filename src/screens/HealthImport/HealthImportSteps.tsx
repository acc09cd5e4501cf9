import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useHealthImport } from '../../hooks/useHealthImport';
import { useNow } from '../../hooks/useNow';
import { getRecentDays, healthRequestSchema } from '../../rules/health/request';
import type { HealthSetup } from '../../services/health/readHealth';
import { CountSection, formatChangeCount } from './CountSection';
import { HealthScreenLayout } from './HealthScreenLayout';
import { PreviewStep } from './PreviewStep';
import { RequestFields } from './RequestFields';

const DEFAULT_DAY_COUNT = 30;
const PROGRESS_LABELS = { reading: 'Reading Health', importing: 'Importing' };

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
          <Card>
            <AppText variant="subheading">{`${PROGRESS_LABELS[step.name]}…`}</AppText>
            <ProgressBar label={PROGRESS_LABELS[step.name]} fraction={step.fraction} />
          </Card>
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
          <Button label="Done" onPress={navigation.goBack} />
          {changeId !== null && (
            <Button label="Undo import" variant="link" onPress={() => undoImport(changeId)} />
          )}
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
