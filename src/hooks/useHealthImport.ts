import { useState } from 'react';
import { UserError } from '../rules/errors';
import type { HealthCounts } from '../rules/health/plan';
import type { HealthRequest } from '../rules/health/request';
import { importHealthData, previewHealthImport } from '../services/health/importHealth';
import { readHealthData, type HealthData } from '../services/health/readHealth';
import { undoChange } from '../services/undo';
import { useAction, useErrorReporter } from './useAction';
import { useServices } from './useServices';

export interface HealthPreview {
  name: 'preview';
  data: HealthData;
  skipsTracked: boolean;
  counts: HealthCounts[];
}

export type HealthImportStep =
  | { name: 'form'; errorMessage?: string }
  | { name: 'reading' | 'importing'; fraction: number }
  | HealthPreview
  | { name: 'done'; counts: HealthCounts[]; changeId: number | null };

/** Runs the steps of an import. A failure is reported, and returns to the step before it. */
export function useHealthImport() {
  const services = useServices();
  const runAction = useAction();
  const reportError = useErrorReporter();
  const [step, setStep] = useState<HealthImportStep>({ name: 'form' });
  const showForm = () => setStep({ name: 'form' });

  async function showPreview(data: HealthData, skipsTracked: boolean) {
    const counts = await previewHealthImport(services, data, { skipsTracked });
    setStep({ name: 'preview', data, skipsTracked, counts });
  }

  async function loadPreview(request: HealthRequest) {
    const showProgress = (fraction: number) => setStep({ name: 'reading', fraction });
    showProgress(0);
    try {
      await showPreview(await readHealthData(services, request, showProgress), true);
    } catch (error) {
      if (error instanceof UserError) {
        setStep({ name: 'form', errorMessage: error.message });
      } else {
        reportError(error);
        showForm();
      }
    }
  }

  async function runImport(preview: HealthPreview) {
    const { data, skipsTracked } = preview;
    const showProgress = (fraction: number) => setStep({ name: 'importing', fraction });
    showProgress(0);
    const outcome = await runAction(() =>
      importHealthData(services, data, { skipsTracked }, showProgress),
    );
    setStep(
      outcome ? { name: 'done', counts: outcome.result, changeId: outcome.changeId } : preview,
    );
  }

  async function undoImport(changeId: number) {
    if (await runAction(() => undoChange(services, changeId), 'Import undone')) {
      showForm();
    }
  }

  return {
    step,
    showForm,
    loadPreview,
    setSkipsTracked: (data: HealthData, skipsTracked: boolean) =>
      showPreview(data, skipsTracked).catch(reportError),
    runImport,
    undoImport,
  };
}
