import type { AdCreative, AdProvider } from '@/services/types';
import * as v from 'valibot';

import fakeAdImage from './fakeAdImage.json';

const FAKE_AD_CREATIVE: AdCreative = {
  imageUri: fakeAdImage.dataUri,
  altText: 'Kabaddi mat shoes',
  targetUrl: 'https://example.com/',
};

const AD_MODE_SCHEMA = v.nullish(v.picklist(['fixed', 'null', 'delayed']), 'fixed');
const LOAD_DELAY_MS = 5000;

type AdMode = v.InferOutput<typeof AD_MODE_SCHEMA>;

const LOADERS: Record<AdMode, AdProvider['load']> = {
  fixed: async () => FAKE_AD_CREATIVE,
  null: async () => null,
  delayed: () => new Promise((resolve) => setTimeout(() => resolve(FAKE_AD_CREATIVE), LOAD_DELAY_MS)),
};

/** Defaults to "fixed" when `value` is absent, and throws on an unknown mode. */
export function parseAdMode(value: string | null | undefined): AdMode {
  return v.parse(AD_MODE_SCHEMA, value);
}

export function createFakeAdProvider(mode: AdMode): AdProvider {
  return { load: LOADERS[mode] };
}
