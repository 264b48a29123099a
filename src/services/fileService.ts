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

/** In points, at 72 per inch. The HTML supplies the margins as padding. */
const A4_PAGE = { width: 595, height: 842 };

/** expo-file-system does not percent-encode these characters, and `java.net.URI` rejects them. */
const ILLEGAL_URI_CHARACTERS = /[[\]^|]/g;

function createCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(ILLEGAL_URI_CHARACTERS, '_'));
}

/** `captureRef` reads `width` and `height` as points on iOS and as pixels on Android. */
function getCaptureSize({ width, height }: PixelSize): PixelSize {
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return { width: width / pixelsPerUnit, height: height / pixelsPerUnit };
}

export const fileService: FileService = {
  async shareTextFile(baseName, extension, content) {
    const file = createCacheFile(`${baseName}.${extension}`);
    file.write(content);
    await shareAsync(file.uri, SHARE_OPTIONS[extension]);
  },

  async sharePdfFile(baseName, html) {
    const { uri: printedUri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = createCacheFile(`${baseName}.pdf`);
    await new File(printedUri).move(file, { overwrite: true });
    await shareAsync(file.uri, SHARE_OPTIONS.pdf);
  },

  async shareViewImage(baseName, viewRef, size) {
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64', ...getCaptureSize(size) });
    const file = createCacheFile(`${baseName}.png`);
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, SHARE_OPTIONS.png);
  },

  async pickFile() {
    // No MIME filter: chat apps and Android file providers often label JSON as application/octet-stream.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
