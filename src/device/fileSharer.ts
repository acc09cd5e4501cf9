import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { BYTE_ORDER_MARK } from '../constants/files';
import type { FileSharer } from '../types/files';

const BYTE_ORDER_MARK_BASE64 = '77u/';

async function appendChunk(path: string, chunk: string): Promise<void> {
  // NSString drops a leading byte order mark, so it is written as bytes.
  if (chunk.startsWith(BYTE_ORDER_MARK)) {
    await BlobUtil.fs.appendFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    await BlobUtil.fs.appendFile(path, chunk.slice(BYTE_ORDER_MARK.length), 'utf8');
  } else {
    await BlobUtil.fs.appendFile(path, chunk, 'utf8');
  }
}

export const fileSharer: FileSharer = {
  async shareTextFile({ name, chunks }) {
    // The previous file is deleted here, because a share extension can outlive its sheet.
    const directory = `${BlobUtil.fs.dirs.CacheDir}/outgoing`;
    if (await BlobUtil.fs.exists(directory)) {
      await BlobUtil.fs.unlink(directory);
    }
    const path = `${directory}/${name}`;
    await BlobUtil.fs.writeFile(path, '', 'utf8');
    for (const chunk of chunks) {
      await appendChunk(path, chunk);
    }
    const { success } = await Share.open({ url: `file://${encodeURI(path)}`, failOnCancel: false });
    return success;
  },
};
