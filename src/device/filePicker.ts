import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { FilePicker } from '../types/files';

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // In `import` mode, iOS returns a copy in the app's temporary directory.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      const path = decodeURIComponent(uri.replace('file://', ''));
      return {
        name: name ?? path.slice(path.lastIndexOf('/') + 1),
        size: size ?? Number((await BlobUtil.fs.stat(path)).size),
        // The native module resolves to nil for invalid UTF-8.
        readText: async () => (await BlobUtil.fs.readFile(path, 'utf8')) ?? null,
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
