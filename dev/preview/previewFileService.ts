import type { FileService } from '@/services/types';
import { toPng } from 'html-to-image';

function downloadFile(fileName: string, url: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = url;
  link.click();
}

function downloadText(fileName: string, content: string): void {
  const url = URL.createObjectURL(new Blob([content]));
  downloadFile(fileName, url);
  URL.revokeObjectURL(url);
}

/** Downloads each shared file. A PDF is downloaded as its source HTML. */
export const previewFileService: FileService = {
  async shareTextFile(baseName, extension, content) {
    downloadText(`${baseName}.${extension}`, content);
  },

  async sharePdfFile(baseName, html) {
    downloadText(`${baseName}.html`, html);
  },

  async shareViewImage(baseName, viewRef, size) {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) {
      throw new Error('viewRef.current is not a mounted HTMLElement');
    }
    const dataUrl = await toPng(element, {
      canvasWidth: size.width,
      canvasHeight: size.height,
      pixelRatio: 1,
    });
    downloadFile(`${baseName}.png`, dataUrl);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },
};
