import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { fileSharer } from '../../src/device/fileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn().mockResolvedValue({ success: true }) }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { CacheDir: '/cache' },
    unlink: jest.fn(),
    writeFile: jest.fn(),
    appendFile: jest.fn(),
  },
}));

/** The conversion to NSString drops a leading byte order mark and stops at the first NUL. */
function convertToNativeString(text) {
  return text.replace(/^\ufeff/, '').split('\0')[0];
}

function readWrittenText() {
  const buffers = BlobUtil.fs.appendFile.mock.calls.map(([, data, encoding]) =>
    Buffer.from(convertToNativeString(data), encoding),
  );
  return Buffer.concat(buffers).toString();
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['a byte order mark', ['\ufeffactivity\r\n', 'Café\r\n']],
  ['the rows after a NUL', ['Reading,a\0b\r\nWriting,\r\n']],
])('writes %s', async (_name, chunks) => {
  await fileSharer.shareTextFile({ name: 'entries.csv', chunks });
  expect(readWrittenText()).toBe(chunks.join(''));
});

test('shares the file by an encoded URL', async () => {
  await fileSharer.shareTextFile({ name: 'My entries.csv', chunks: [] });
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/outgoing/My%20entries.csv',
    failOnCancel: false,
  });
});
