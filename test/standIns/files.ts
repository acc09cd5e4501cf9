import type { FilePicker, FileSharer, PickedFile } from '../../src/types/files';

export function createPickedFile(name: string, content: string | Blob): PickedFile {
  const blob = new Blob([content]);
  return {
    name,
    size: blob.size,
    async readText() {
      const bytes = await blob.arrayBuffer();
      try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
      } catch {
        return null;
      }
    },
  };
}

export interface ScriptedFilePicker extends FilePicker {
  /** The file that `pickFile` resolves to. Null simulates Cancel. */
  nextFile: PickedFile | null;
}

export function createScriptedFilePicker(): ScriptedFilePicker {
  const filePicker: ScriptedFilePicker = {
    nextFile: null,
    pickFile: async () => filePicker.nextFile,
  };
  return filePicker;
}

export interface RecordingFileSharer extends FileSharer {
  sharedFiles: { name: string; text: string }[];
}

export function createRecordingFileSharer(): RecordingFileSharer {
  const sharedFiles: RecordingFileSharer['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareTextFile({ name, chunks }) {
      sharedFiles.push({ name, text: chunks.join('') });
      return true;
    },
  };
}
