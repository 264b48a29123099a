import { renderRouter, screen } from 'expo-router/testing-library';

import type { Match } from '@/logic/match/types';
import type { SavedTeam } from '@/logic/teams/savedTeam';
import { ServicesContext } from '@/store/ServicesContext';

import { createMemoryKeyValueStore } from '../dev/memoryKeyValueStore';
import { createStoredValues } from '../dev/sample/sampleData';

import { createFakeServices, type FakeServices } from './fakeServices';
import { createTestMatch, START_EPOCH_MS } from './matchBuilders';
import { advanceTime, installSystemEvents } from './systemEvents';

interface StoredData {
  matches?: Match[];
  teams?: SavedTeam[];
  /** Replaces the stored value of each key. */
  values?: Record<string, string>;
}

/** Also resets the system clock to `START_EPOCH_MS`. */
export async function createTestServices({ matches = [], teams = [], values = {} }: StoredData = {}) {
  jest.useFakeTimers({ now: START_EPOCH_MS });
  const storedValues = matches.length + teams.length > 0 ? await createStoredValues({ matches, teams }) : [];
  return createFakeServices({
    keyValueStore: createMemoryKeyValueStore(new Map([...storedValues, ...Object.entries(values)])),
  });
}

export async function launchApp(services: FakeServices, path = '/') {
  installSystemEvents();
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  await advanceTime(0);
  return services;
}

export async function renderApp(path = '/', data: StoredData = {}) {
  return launchApp(await createTestServices(data), path);
}

/** Opens Live Scoreboard, or Match Summary for an ended match. */
export function renderMatch(match: Match = createTestMatch()) {
  return renderApp(`/match/${match.config.id}/${match.progress.ending ? 'summary' : 'live'}`, {
    matches: [match],
  });
}

/** Kills the app and launches it on the same storage `downtimeMs` later. */
export function restartApp(services: FakeServices, downtimeMs = 0) {
  screen.unmount();
  jest.setSystemTime(Date.now() + downtimeMs);
  return launchApp(services);
}
