import type { Match } from '@/logic/match/types';

import type { SampleData } from '../../dev/sample/sampleData';
import type { AppDriver } from '../preview/AppDriver';

export interface Scene {
  path: string;
  data?: SampleData;
  /** Stored values that replace those of `data`. */
  storedValues?: Record<string, string>;
  /** JavaScript that runs in the page before the app does. */
  initScript?: string;
  prepare?: (driver: AppDriver) => Promise<unknown>;
  /** Also captured on a phone and a tablet in landscape. */
  landscape?: boolean;
  /** Simulates the system text size, which a browser does not have. */
  fontScale?: number;
  /** Simulates an open keyboard by shortening the viewport. */
  keyboard?: boolean;
}

export function createMatchScene(match: Match, prepare?: Scene['prepare']): Scene {
  const screenName = match.progress.ending ? 'summary' : 'live';
  return { path: `/match/${match.config.id}/${screenName}`, data: { teams: [], matches: [match] }, prepare };
}

/** Returns a `prepare` function that taps the named buttons in order. */
export function createTapSequence(...buttonNames: (string | RegExp)[]): Scene['prepare'] {
  return (driver) => driver.tapButtons(...buttonNames);
}
