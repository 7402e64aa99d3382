import type { Files } from '@/src/types/device.types';

export const browserFiles: Files = {
  async shareJsonFile(fileName, content) {
    const link = document.createElement('a');
    link.href = `data:application/json;charset=utf-8,${encodeURIComponent(content)}`;
    link.download = fileName;
    link.click();
  },

  shareViewAsImage: async (fileName) => window.alert(`A phone shares ${fileName} here.`),

  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),

  deleteTemporaryFiles: async () => undefined,
};
