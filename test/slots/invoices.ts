import { createRecordingPdfSharer } from '../standIns/pdfSharer';

export function createInvoicesStandIns(_clock: { getTime(): number }) {
  return { pdfSharer: createRecordingPdfSharer() };
}
