import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { MINUTE_MS } from '../constants/time';
import { createTaskQueue } from '../rules/taskQueue';
import type { PdfSharer, PrintableDocument } from '../types/pdf';

const PRINT_TIMEOUT_MS = MINUTE_MS;

// The library has one web view and one pending promise, so a concurrent call would replace both.
const enqueueTask = createTaskQueue();

/** Resolves to the path of a new temporary file. The library never rejects a failed page load. */
function printToFile({ html, pageSize }: PrintableDocument): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`generatePDF did not finish within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    // `shouldPrintBackgrounds` would call WebKit off the main thread. The style sheet does its job.
    generatePDF({ html, ...pageSize, padding: 0, bgColor: '#FFFFFF' })
      .then(({ filePath }) => resolve(filePath), reject)
      .finally(() => clearTimeout(timeout));
  });
}

async function writePdf(document: PrintableDocument): Promise<string> {
  const temporaryPath = await printToFile(document);
  // The previous PDF is deleted here, because a share extension can outlive its sheet.
  const directory = `${BlobUtil.fs.dirs.CacheDir}/pdf`;
  await BlobUtil.fs.unlink(directory);
  await BlobUtil.fs.mkdir(directory);
  // The library reports success even if its write failed. The move then rejects.
  const path = `${directory}/${document.fileName}.pdf`;
  await BlobUtil.fs.mv(temporaryPath, path);
  return path;
}

export const pdfSharer: PdfSharer = {
  async sharePdf(document) {
    const path = await enqueueTask(() => writePdf(document));
    await Share.open({ url: `file://${encodeURI(path)}`, failOnCancel: false });
  },
};
