import type { Match } from '@/logic/match/types';
import { serializeBackup } from '@/storage/backupFile';

import { HAWKS, TIGERS } from '../../dev/sample/sampleTeams';

import { createMatchScene, createTapSequence, type Scene } from './scene';
import { LONG_NAME_TEAM, SAMPLE_DATA, SCENE_MATCHES, SCRIPT_TEAMS } from './sceneData';

const { won, wonOnTieBreak, longNamesClose, longNamesOneSided, otherScriptsWon } = SCENE_MATCHES;
const SCRIPT_DATA = {
  teams: SCRIPT_TEAMS,
  matches: [wonOnTieBreak, longNamesOneSided, otherScriptsWon, SCENE_MATCHES.longNamesLive],
};
const CORRUPT_VALUES = {
  'match:damaged': '{',
  'match:newer': '{"formatVersion":2}',
  'team:damaged': '{',
  settings: '{',
};
const PASTED_SQUAD = 'Squad for Sunday:\n7 Arjun\nKiran - 3\n#11 Dev\n5. Manoj\n7 Sagar\nImran';

function createTabScene(match: Match, tabLabel: string): Scene {
  return createMatchScene(match, (driver) => driver.tapControl('tab', tabLabel));
}

function createImageScene(match: Match): Scene {
  return createMatchScene(match, createTapSequence('Export', 'Result image'));
}

function createRestoreScene(fileText: string): Scene {
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(fileText) };
  return {
    path: '/settings',
    prepare: async (driver) => {
      driver.page.once('filechooser', (fileChooser) => void fileChooser.setFiles(file));
      await driver.tapButtons('Restore from a file');
      await driver.getControl('heading', /restore/i).waitFor();
    },
  };
}

const pasteSquad: Scene['prepare'] = async (driver) => {
  await driver.tapButtons(/^Team A squad/, 'Paste a squad');
  await driver.fillField('Squad list', PASTED_SQUAD);
};

export const REVIEW_SCENES: Record<string, Scene> = {
  'home-first-launch': { path: '/?ad=null' },
  'home-matches': { path: '/', data: SAMPLE_DATA },
  'home-long-names': { path: '/', data: SCRIPT_DATA },
  'home-large-text': { path: '/', data: SAMPLE_DATA, fontScale: 1.6 },
  'home-unreadable': { path: '/', storedValues: CORRUPT_VALUES },
  'home-read-error': { path: '/?ad=null', initScript: 'Storage.prototype.getItem = null' },
  'home-loading': {
    path: '/?ad=null',
    initScript: "Storage.prototype.getItem = (key) => (key === 'matchIndex' ? new Promise(() => {}) : null)",
  },
  'setup-blank': { path: '/match/new' },
  'setup-suggestions': {
    path: '/match/new',
    data: SAMPLE_DATA,
    prepare: createTapSequence('Use saved team Tigers'),
  },
  'setup-keyboard': {
    path: '/match/new',
    keyboard: true,
    prepare: (driver) => driver.enterTeamNames('Tigers', ' tigers '),
  },
  'setup-large-text': {
    path: '/match/new',
    fontScale: 1.6,
    prepare: (driver) => driver.enterTeamNames('Tigers', 'Hawks'),
  },
  'setup-invalid-minutes': {
    path: '/match/new',
    prepare: async (driver) => {
      await driver.enterTeamNames('Tigers', 'Hawks');
      await driver.tapControl('radio', 'Amateur');
      await driver.fillField('Half length in minutes', '0');
    },
  },
  'setup-squad': { path: '/match/new', prepare: createTapSequence(/^Team A squad/) },
  'setup-paste': { path: '/match/new', prepare: pasteSquad },
  'setup-pasted': {
    path: '/match/new',
    prepare: (driver) => pasteSquad(driver).then(() => driver.tapButtons('Use 5 players')),
  },
  'history-empty': { path: '/history' },
  'history-swiped': {
    path: '/history',
    data: SAMPLE_DATA,
    prepare: (driver) => driver.swipeLocatorLeft(driver.getControl('button', /Yesterday/)),
  },
  'history-no-results': {
    path: '/history',
    data: SAMPLE_DATA,
    prepare: (driver) => driver.fillField('Search by team name', 'zebras'),
  },
  'history-long-names': { path: '/history', data: SCRIPT_DATA, storedValues: CORRUPT_VALUES },
  'settings-default': { path: '/settings' },
  'settings-permission-denied': {
    path: '/settings?notifications=denied',
    prepare: (driver) => driver.tapControl('switch', 'Daily reminder'),
  },
  'settings-unreadable': {
    path: '/settings',
    storedValues: CORRUPT_VALUES,
    prepare: createTapSequence(/^Reminder time/),
  },
  'settings-delete': { path: '/settings', prepare: createTapSequence('Delete all data') },
  'settings-restore': createRestoreScene(serializeBackup({ teams: [TIGERS, HAWKS], matches: [won] }, 0)),
  'settings-restore-refused': createRestoreScene('{}'),
  'summary-overview': createMatchScene(won),
  'summary-players': createTabScene(won, 'Players'),
  'summary-log': createTabScene(won, 'Raid log'),
  'summary-large-text': { ...createMatchScene(won), fontScale: 1.6 },
  'summary-tie': createMatchScene(SCENE_MATCHES.tied),
  'summary-overtime': createMatchScene(SCENE_MATCHES.wonInOvertime),
  'summary-tie-break': createMatchScene(wonOnTieBreak),
  'summary-abandoned': createMatchScene(SCENE_MATCHES.abandoned),
  'summary-no-raids': createMatchScene(SCENE_MATCHES.withoutRaids),
  'summary-no-clock': createMatchScene(SCENE_MATCHES.withoutClock),
  'summary-long-names': createTabScene(longNamesOneSided, 'Players'),
  'summary-other-scripts': createTabScene(otherScriptsWon, 'Raid log'),
  'summary-export': createMatchScene(won, createTapSequence('Export')),
  'summary-delete': createMatchScene(won, createTapSequence('Match menu', 'Delete match')),
  'summary-share-failed': {
    ...createMatchScene(won, createTapSequence('Share')),
    initScript: 'URL.createObjectURL = null',
  },
  'image-preview': createImageScene(won),
  'image-long-names': createImageScene(longNamesClose),
  'image-three-digits': createImageScene(longNamesOneSided),
  'teams-empty': { path: '/teams' },
  'teams-list': { path: '/teams', data: { ...SAMPLE_DATA, teams: [...SAMPLE_DATA.teams, ...SCRIPT_TEAMS] } },
  'teams-page': { path: `/team/${TIGERS.id}`, data: SAMPLE_DATA },
  'teams-page-long-names': { path: `/team/${LONG_NAME_TEAM.id}`, data: SCRIPT_DATA },
  'teams-page-empty': {
    path: `/team/${TIGERS.id}`,
    data: { teams: [{ ...TIGERS, players: [] }], matches: [] },
  },
  'teams-player': { path: `/team/${TIGERS.id}`, data: SAMPLE_DATA, prepare: createTapSequence(/^Arjun/) },
  'teams-head-to-head': { path: `/team/${TIGERS.id}/opponent/${HAWKS.id}`, data: SAMPLE_DATA },
  'teams-edit': { path: `/team/${TIGERS.id}/edit`, data: SAMPLE_DATA },
  'error-unknown-match': { path: '/match/unknown/summary' },
  'error-unreadable-match': { path: '/match/damaged/summary', storedValues: CORRUPT_VALUES },
  'error-render': { path: '/match/new', initScript: 'String.prototype.normalize = null' },
};
