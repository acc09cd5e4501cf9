import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { FilePicker } from '../types/files';

// Hermes has this global, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const BYTE_ORDER_MARK_SIZE = 3;

async function readUtf8File(path: string, byteCount: number): Promise<string | null> {
  // The native module resolves to nil for invalid UTF-8.
  const text: unknown = await BlobUtil.fs.readFile(path, 'utf8');
  if (typeof text !== 'string') {
    return null;
  }
  // React Native truncates a native string at its first NUL, which would drop rows silently.
  const isComplete = new TextEncoder().encode(text).length >= byteCount - BYTE_ORDER_MARK_SIZE;
  return isComplete ? text : null;
}

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // In `import` mode, iOS returns a copy in the app's temporary directory.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      const path = decodeURIComponent(uri.replace('file://', ''));
      const byteCount = size ?? Number((await BlobUtil.fs.stat(path)).size);
      return {
        name: name ?? path.slice(path.lastIndexOf('/') + 1),
        size: byteCount,
        readText: () => readUtf8File(path, byteCount),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
