import { createRecordingFileSharer, createScriptedFilePicker } from '../standIns/files';

export function createCsvStandIns(_clock: { getTime(): number }) {
  return { filePicker: createScriptedFilePicker(), fileSharer: createRecordingFileSharer() };
}
