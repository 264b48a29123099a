import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createRef } from 'react';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { fileService } from '../fileService';

// expo-file-system runs its real JavaScript over the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function getSharedFile() {
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(uri);
}

describe('shareTextFile', () => {
  test('shares a file that holds the content', async () => {
    await fileService.shareTextFile('Result', 'txt', 'Tigers 38–35 Hawks');

    expect(await getSharedFile().text()).toBe('Tigers 38–35 Hawks');
  });

  test.each([
    ['txt', 'text/plain', 'public.plain-text'],
    ['csv', 'text/csv', 'public.comma-separated-values-text'],
    ['json', 'application/json', 'public.json'],
  ] as const)('declares a .%s file as %s', async (extension, mimeType, UTI) => {
    await fileService.shareTextFile('Result', extension, 'content');

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Result.${extension}`, { mimeType, UTI });
  });

  test.each(['Tigers vs Hawks', '100% Raiders', 'A%20B', 'Team #1', 'पटना', 'தமிழ்', 'ایران'])(
    'preserves baseName "%s"',
    async (baseName) => {
      await fileService.shareTextFile(baseName, 'txt', 'content');

      expect(getSharedFile().name).toBe(`${baseName}.txt`);
    },
  );

  test('replaces the characters that Android rejects in a file URI', async () => {
    await fileService.shareTextFile('Tigers [U19] ^|', 'txt', 'content');

    expect(getSharedFile().name).toBe('Tigers _U19_ __.txt');
  });

  test('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));

    await expect(fileService.shareTextFile('Result', 'txt', 'content')).rejects.toThrow('ERR_SHARING_FAILED');
  });
});

describe('sharePdfFile', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
      const printedFile = new File(Paths.cache, 'printed.pdf');
      printedFile.write(`PDF of ${options?.html}`);
      return { uri: printedFile.uri, numberOfPages: 1 };
    });
  });

  test('prints on A4', async () => {
    await fileService.sharePdfFile('Sheet', '<p>Score</p>');

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: '<p>Score</p>', width: 595, height: 842 }),
    );
  });

  test('shares the PDF under baseName', async () => {
    await fileService.sharePdfFile('Sheet', '<p>Score</p>');

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Sheet.pdf`, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('overwrites an earlier PDF with the same name', async () => {
    await fileService.sharePdfFile('Sheet', '<p>First</p>');
    await fileService.sharePdfFile('Sheet', '<p>Second</p>');

    expect(await getSharedFile().text()).toBe('PDF of <p>Second</p>');
  });
});

describe('shareViewImage', () => {
  const viewRef = createRef<View>();
  const size = { width: 1080, height: 1350 };

  beforeEach(() => {
    jest.mocked(captureRef).mockResolvedValue(btoa('PNG bytes'));
  });

  test('requests the size in points on iOS and in pixels on Android', async () => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    const expectedSize = Platform.select({
      ios: { width: 360, height: 450 },
      android: { width: 1080, height: 1350 },
    });

    await fileService.shareViewImage('Card', viewRef, size);

    expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'base64', ...expectedSize });
  });

  test('shares the PNG under baseName', async () => {
    await fileService.shareViewImage('Card', viewRef, size);

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}Card.png`, {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  test('decodes the base64 capture', async () => {
    await fileService.shareViewImage('Card', viewRef, size);

    expect(await getSharedFile().text()).toBe('PNG bytes');
  });
});

describe('pickFile', () => {
  const pickFileAsync: jest.SpyInstance = jest.spyOn(File, 'pickFileAsync');

  test('exposes the size and text of the picked file', async () => {
    const file = new File(Paths.document, 'backup.json');
    file.write('{"version":1}');
    pickFileAsync.mockResolvedValueOnce({ result: file, canceled: false });

    const pickedFile = await fileService.pickFile();

    expect(pickedFile?.byteCount).toBe(13);
    expect(await pickedFile?.readText()).toBe('{"version":1}');
  });

  test('resolves to null when the picker is cancelled', async () => {
    pickFileAsync.mockResolvedValueOnce({ result: null, canceled: true });

    expect(await fileService.pickFile()).toBeNull();
  });
});
