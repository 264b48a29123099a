import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { FileService, PixelSize } from './types';

const SHARE_OPTIONS = {
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

/** A4 at 72 points per inch. */
const A4_PAGE_SIZE = { width: 595, height: 842 };

/** `captureRef` reads `width` and `height` as points on iOS and as pixels on Android. */
function getCaptureSize({ width, height }: PixelSize): PixelSize {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: width / pixelsPerUnit, height: height / pixelsPerUnit };
}

export const fileService: FileService = {
  async shareTextFile(baseName, extension, content) {
    const file = new File(Paths.cache, `${baseName}.${extension}`);
    file.write(content);
    await shareAsync(file.uri, SHARE_OPTIONS[extension]);
  },

  async sharePdfFile(baseName, html) {
    const { uri: printedUri } = await printToFileAsync({ html, ...A4_PAGE_SIZE });
    const file = new File(Paths.cache, `${baseName}.pdf`);
    await new File(printedUri).move(file, { overwrite: true });
    await shareAsync(file.uri, SHARE_OPTIONS.pdf);
  },

  async shareViewImage(baseName, viewRef, size) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64', ...getCaptureSize(size) });
    const file = new File(Paths.cache, `${baseName}.png`);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, SHARE_OPTIONS.png);
  },

  async pickFile() {
    // No MIME filter: chat apps and Android file providers often label JSON as application/octet-stream.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
