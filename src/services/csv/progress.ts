export interface ProgressOptions {
  /** Aborting it rejects the operation after the current batch. */
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Reports a fraction from 0 to 1, and throws if the operation has been aborted. */
export type ReportProgress = (fraction: number) => void;

/** Returns the reporter for a phase that covers `from` to `to` of the overall progress. */
export function createPhaseReporter(
  { signal, onProgress }: ProgressOptions,
  from: number,
  to: number,
): ReportProgress {
  return fraction => {
    onProgress?.(from + fraction * (to - from));
    if (signal?.aborted) {
      throw new Error('The CSV import was aborted by its signal');
    }
  };
}
