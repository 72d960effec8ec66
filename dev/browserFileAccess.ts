import type { FileAccess, PickedFile } from '../src/services/types';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

export function createBrowserFileAccess(): FileAccess {
  return {
    pickFile,
    async saveFile({ name, mimeType, text }) {
      const link = document.createElement('a');
      link.download = name;
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.click();
      URL.revokeObjectURL(link.href);
      return 'saved';
    },
  };
}
