import { pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { filePicker } from '../../src/device/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn() } }));

async function readPickedFile({ size, nativeText }) {
  pick.mockResolvedValue([{ uri: 'file:///inbox/My%20time.csv', name: 'My time.csv', size }]);
  BlobUtil.fs.readFile.mockResolvedValue(nativeText);
  return (await filePicker.pickFile()).readText();
}

test('reads the copy by its decoded path', async () => {
  expect(await readPickedFile({ size: 5, nativeText: 'Café' })).toBe('Café');
  expect(BlobUtil.fs.readFile).toHaveBeenCalledWith('/inbox/My time.csv', 'utf8');
});

test('invalid UTF-8 reads as null', async () => {
  expect(await readPickedFile({ size: 5, nativeText: undefined })).toBeNull();
});

test('text that was truncated at a NUL reads as null', async () => {
  expect(await readPickedFile({ size: 500, nativeText: 'activity' })).toBeNull();
});

test('cancelling resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFile()).toBeNull();
});
