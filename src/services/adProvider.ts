import type { AdProvider } from './types';

/** No ad network is configured, so the banner slot stays collapsed. docs/release.md explains how to add one. */
export const adProvider: AdProvider = {
  load: async () => null,
};
