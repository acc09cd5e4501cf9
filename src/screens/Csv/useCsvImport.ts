import { useEffect, useRef, useState } from 'react';
import { describeWriteError } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { dismissToast, showToast } from '../../redux/slices/noticesSlice';
import { useAppDispatch } from '../../redux/store';
import { UserError } from '../../rules/errors';
import {
  commitImport,
  previewImport,
  type ImportPreview,
  type ImportSummary,
} from '../../services/csv/importCsv';
import type { ProgressOptions } from '../../services/csv/progress';
import { openCsvDocument } from '../../services/csv/readCsv';
import { undoChange } from '../../services/undo';
import type { CsvDocument, DateOrderQuestion, SkippedRow } from '../../types/csv';

type ImportStep =
  | { name: 'start' }
  | { name: 'columns'; document: CsvDocument }
  | { name: 'dateOrder'; document: CsvDocument; question: DateOrderQuestion }
  | { name: 'preview'; document: CsvDocument; preview: ImportPreview }
  | { name: 'result'; summary: ImportSummary; skipped: SkippedRow[]; changeId: number | null };

export interface ImportProgress {
  phase: 'read' | 'write';
  percent: number;
}

function describeReadError(error: unknown): string {
  return error instanceof UserError
    ? error.message
    : 'Couldn’t read that file. Check that it has finished downloading, then try again.';
}

/** The state of the Import screen. A failed or cancelled task leaves `step` as it was. */
export function useCsvImport() {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [isBusy, setIsBusy] = useState(false);
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const activeTask = useRef<AbortController | null>(null);

  useEffect(() => () => activeTask.current?.abort(), []);

  async function runTask(
    phase: ImportProgress['phase'],
    getNextStep: (options: ProgressOptions) => Promise<ImportStep>,
  ) {
    if (activeTask.current) {
      return;
    }
    activeTask.current = new AbortController();
    const { signal } = activeTask.current;
    function onProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      setProgress(previous => (previous?.percent === percent ? previous : { phase, percent }));
    }

    setIsBusy(true);
    setErrorMessage(undefined);
    dispatch(dismissToast());
    try {
      setStep(await getNextStep({ signal, onProgress }));
    } catch (error) {
      if (signal.aborted) {
        dispatch(showToast({ message: 'Import cancelled. Nothing was added.' }));
      } else {
        setErrorMessage(phase === 'read' ? describeReadError(error) : describeWriteError(error));
      }
    }
    activeTask.current = null;
    setIsBusy(false);
    setProgress(null);
  }

  async function getStepFor(document: CsvDocument, options: ProgressOptions): Promise<ImportStep> {
    if (!document.isMapped) {
      return { name: 'columns', document };
    }
    const preview = await previewImport(services, document, options);
    return 'question' in preview
      ? { name: 'dateOrder', document, question: preview.question }
      : { name: 'preview', document, preview };
  }

  return {
    step,
    progress,
    status: { isBusy, errorMessage },
    cancelTask: () => activeTask.current?.abort(),
    chooseFile: () =>
      runTask('read', async options => {
        const file = await services.devices.filePicker.pickFile();
        return file ? getStepFor(await openCsvDocument(file), options) : step;
      }),
    updateDocument: (document: CsvDocument) =>
      runTask('read', options => getStepFor(document, options)),
    importEntries: ({ entries, skipped }: ImportPreview) =>
      runTask('write', async options => {
        const { result, changeId } = await commitImport(services, entries, options);
        return { name: 'result', summary: result, skipped, changeId };
      }),
    undoImport: (changeId: number) =>
      runTask('write', async () => {
        await undoChange(services, changeId);
        dispatch(showToast({ message: 'Import undone' }));
        return { name: 'start' };
      }),
  };
}
