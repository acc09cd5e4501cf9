import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { BYTE_ORDER_MARK } from '../constants/files';
import type { FileSharer } from '../types/files';

/** The conversion to NSString drops a leading byte order mark, and stops at the first NUL. */
const BASE64_BY_CHARACTER = new Map([
  [BYTE_ORDER_MARK, '77u/'],
  ['\0', 'AA=='],
]);
const BASE64_CHARACTER_PATTERN = new RegExp(`([${[...BASE64_BY_CHARACTER.keys()].join('')}])`);

async function appendChunk(path: string, chunk: string): Promise<void> {
  for (const part of chunk.split(BASE64_CHARACTER_PATTERN)) {
    const base64 = BASE64_BY_CHARACTER.get(part);
    await BlobUtil.fs.appendFile(path, base64 ?? part, base64 ? 'base64' : 'utf8');
  }
}

export const fileSharer: FileSharer = {
  async shareTextFile({ name, chunks }) {
    // The previous file is deleted here, because a share extension can outlive its sheet.
    const directory = `${BlobUtil.fs.dirs.CacheDir}/outgoing`;
    await BlobUtil.fs.unlink(directory);
    const path = `${directory}/${name}`;
    await BlobUtil.fs.writeFile(path, '', 'utf8');
    for (const chunk of chunks) {
      await appendChunk(path, chunk);
    }
    const { success } = await Share.open({ url: `file://${encodeURI(path)}`, failOnCancel: false });
    return success;
  },
};
