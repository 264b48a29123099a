import type { ReadError } from '@/storage/storedValue';

import { launchPopulatedStores, launchStores, type TestStores } from './storeBuilders';

interface Defect {
  description: string;
  error: ReadError;
  /** Returns null to remove the key. */
  transformValue: (text: string) => string | null;
}

export const CORRUPTIONS: Defect[] = [
  { description: 'truncated', error: 'CORRUPT', transformValue: (text) => text.slice(0, text.length / 2) },
  { description: 'empty', error: 'CORRUPT', transformValue: () => '' },
  { description: 'JSON null', error: 'CORRUPT', transformValue: () => 'null' },
  { description: 'without its fields', error: 'CORRUPT', transformValue: () => '{"formatVersion":1}' },
];

export const MISSING_VALUE: Defect = { description: 'missing', error: 'MISSING', transformValue: () => null };

export const NEWER_VALUE: Defect = {
  description: 'of a newer format',
  error: 'NEWER_FORMAT',
  transformValue: (text) => text.replace('"formatVersion":1', '"formatVersion":2'),
};

/** Launches on the data of `launchPopulatedStores`, with the defect in the value of `key`. */
export async function launchWithDefect(
  key: string,
  { transformValue }: Pick<Defect, 'transformValue'>,
): Promise<TestStores> {
  const { values } = (await launchPopulatedStores()).storage;
  const text = values.get(key);
  if (text === undefined) throw new Error(`key "${key}" is not stored`);

  const defectiveText = transformValue(text);
  if (defectiveText === null) values.delete(key);
  else values.set(key, defectiveText);
  return launchStores(values);
}
