import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { pdfSharer } from '../../src/device/pdfSharer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn(), mkdir: jest.fn(), mv: jest.fn() },
}));

const DOCUMENT = { fileName: 'Invoice 1', html: '<p></p>', pageSize: { width: 595, height: 842 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  generatePDF.mockResolvedValue({ filePath: '/temporary/print.pdf' });
});

test('shares the PDF under the document’s file name', async () => {
  await pdfSharer.sharePdf(DOCUMENT);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/pdf/Invoice%201.pdf',
    failOnCancel: false,
  });
});

test('rejects if the library wrote no file', async () => {
  BlobUtil.fs.mv.mockRejectedValueOnce(new Error('No such file'));
  await expect(pdfSharer.sharePdf(DOCUMENT)).rejects.toThrow('No such file');
});

test('starts a second print only after a stalled one has timed out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([pdfSharer.sharePdf(DOCUMENT), pdfSharer.sharePdf(DOCUMENT)]);

  await jest.advanceTimersByTimeAsync(59_000);
  expect(generatePDF).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
