import type { FilePicker, FileSharer } from '../../src/types/files';
import { createPickedFile } from '../../test/standIns/files';

export const fileInputPicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createPickedFile(file.name, file) : null);
      });
      input.click();
    }),
};

export const downloadSharer: FileSharer = {
  async shareTextFile({ name, chunks }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([...chunks]));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
};
