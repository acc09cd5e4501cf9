import type { PdfSharer, PrintableDocument } from '../../src/types/pdf';

/** Records the shared documents. Rejects while `shouldFail` is true. */
export function createRecordingPdfSharer() {
  const sharer = {
    documents: [] as PrintableDocument[],
    shouldFail: false,
    async sharePdf(document: PrintableDocument) {
      if (sharer.shouldFail) {
        throw new Error('sharePdf failed because shouldFail is true');
      }
      sharer.documents.push(document);
    },
  };
  return sharer satisfies PdfSharer;
}
