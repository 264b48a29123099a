import { MINUTE_MS } from '@/logic/match/constants';
import { createRaidAction } from '@/logic/match/raidDraft';
import type { Match } from '@/logic/match/types';

import { MatchSimulator, type SimulationSetup } from '../../dev/sample/MatchSimulator';
import { generateSampleData } from '../../dev/sample/sampleData';
import { createSampleTeam, HAWKS, TIGERS } from '../../dev/sample/sampleTeams';

export const SCENE_EPOCH_MS = new Date(2027, 0, 9, 18, 42).getTime();
export const SAMPLE_DATA = generateSampleData(SCENE_EPOCH_MS);

export const LONG_NAME_TEAM = createSampleTeam(
  5,
  'Maharashtra Warriors Mumbai XI',
  Array.from('ABCDEFGHIJKL', (initial) => `Venkatanarasimha Rajuvaripet ${initial}`).join(', '),
);
const DEVANAGARI_TEAM = createSampleTeam(
  6,
  'छत्रपती शिवाजी क्रीडा मंडळ पुणे',
  'अर्जुन पाटील, किरण, देवेंद्र, मनोज, सागर, इमरान, विकास, प्रणव, युसुफ़, श्रीकांत, ऋषभ, सिद्धार्थ',
);
const TAMIL_TEAM = createSampleTeam(7, 'மதுரை வீரர்கள்', 'செல்வா, கார்த்திக், முருகன், அருண், குமார், ராஜா, மணி');
const PERSIAN_TEAM = createSampleTeam(8, 'شیرهای تهران', 'رضا, علی, حسین, مهدی, امیر, سعید, نیما');
export const SCRIPT_TEAMS = [LONG_NAME_TEAM, DEVANAGARI_TEAM, TAMIL_TEAM, PERSIAN_TEAM];

function startSimulation(seed: string, setup: Partial<SimulationSetup> = {}): MatchSimulator {
  return new MatchSimulator({
    seed,
    teams: { A: TIGERS, B: HAWKS },
    startEpochMs: SCENE_EPOCH_MS - 90 * MINUTE_MS,
    ...setup,
  });
}

function playLevelHalves(seed: string, setup: Partial<SimulationSetup> = {}): MatchSimulator {
  return startSimulation(seed, setup).playBothHalves().correctScore({ A: 34, B: 34 });
}

function startTieBreak(seed: string, setup: Partial<SimulationSetup> = {}): MatchSimulator {
  return playLevelHalves(seed, setup).runCommands({ type: 'PERIOD_END', nextPeriod: 'TIE_BREAK' });
}

const LONG_NAMES = { teams: { A: LONG_NAME_TEAM, B: DEVANAGARI_TEAM } };
const OTHER_SCRIPTS = { teams: { A: TAMIL_TEAM, B: PERSIAN_TEAM } };
const OVERTIME = { type: 'PERIOD_END', nextPeriod: 'OT' } as const;
const TEN_EMPTY_RAIDS = [1, 2, 3, 4, 5].flatMap((number) => [
  createRaidAction('A', `A${number}`),
  createRaidAction('B', `B${number}`),
]);

export const SCENE_MATCHES = {
  unstarted: startSimulation('unstarted').match,
  autoNamed: startSimulation('auto', {
    teams: { A: { ...TIGERS, players: [] }, B: { ...HAWKS, players: [] } },
  }).match,
  secondHalf: startSimulation('second')
    .correctScore({ A: 23, B: 19 })
    .startSecondHalf()
    .runCommands(
      { type: 'CLOCK_CORRECTION', remainingMs: 761_000 },
      createRaidAction('B', 'B1'),
      { ...createRaidAction('A', 'A1'), outcome: 'SUCCESS', defendersOut: ['B7', 'B5', 'B6'] },
      { ...createRaidAction('B', 'B1'), outcome: 'SUCCESS', defendersOut: ['A5', 'A6'] },
    ).match,
  doOrDie: startSimulation('do-or-die', { options: { doOrDieEnabled: true } }).runCommands(
    ...TEN_EMPTY_RAIDS.slice(0, 4),
  ).match,
  lastDefender: startSimulation('last').runCommands(
    {
      ...createRaidAction('A', 'A1'),
      outcome: 'SUCCESS',
      defendersOut: ['B2', 'B3', 'B4', 'B5', 'B6', 'B7'],
    },
    createRaidAction('B', 'B1'),
  ).match,
  cards: startSimulation('cards').runCommands(
    { type: 'CARD', team: 'B', playerId: 'B4', color: 'RED', technicalPoint: true },
    { type: 'CARD', team: 'A', playerId: 'A3', color: 'YELLOW', technicalPoint: true },
  ).match,
  inBreak: startSimulation('break', { startEpochMs: SCENE_EPOCH_MS - 22 * MINUTE_MS })
    .playPeriod()
    .runCommands({ type: 'PERIOD_END', nextPeriod: 'BREAK' }).match,
  timeUp: startSimulation('time-up').playBothHalves().match,
  timeUpLevel: playLevelHalves('level').match,
  inOvertime: playLevelHalves('overtime')
    .runCommands(OVERTIME)
    .playPeriod(42 * MINUTE_MS).match,
  inTieBreak: startTieBreak('five-raids').playRaids(7).match,
  awaitingToss: startTieBreak('toss').runCommands(...TEN_EMPTY_RAIDS).match,
  longNamesLive: startSimulation('long', LONG_NAMES)
    .correctScore({ A: 112, B: 98 })
    .playPeriod(5 * MINUTE_MS).match,
  otherScriptsLive: startSimulation('scripts', OTHER_SCRIPTS).playPeriod(9 * MINUTE_MS).match,
  won: startSimulation('won-8').playBothHalves().finishMatch(),
  tied: playLevelHalves('tied').finishMatch(),
  wonInOvertime: playLevelHalves('won-overtime')
    .runCommands(OVERTIME)
    .playPeriod()
    .runCommands(OVERTIME)
    .playPeriod()
    .finishMatch(),
  wonOnTieBreak: startTieBreak('won-tie-break', LONG_NAMES).playRaids(10).finishMatch(),
  abandoned: startSimulation('stopped')
    .playPeriod(9 * MINUTE_MS)
    .runCommands({ type: 'ABANDON' }).match,
  withoutRaids: startSimulation('no-raids').runCommands({ type: 'ABANDON' }).match,
  withoutClock: startSimulation('no-clock').playRaids(20).startSecondHalf().playRaids(22).finishMatch(),
  longNamesClose: startSimulation('close', LONG_NAMES)
    .playBothHalves()
    .runCommands({ type: 'CARD', team: 'B', playerId: 'B2', color: 'YELLOW', technicalPoint: true })
    .correctScore({ A: 38, B: 35 })
    .finishMatch(),
  longNamesOneSided: startSimulation('one-sided', {
    ...LONG_NAMES,
    teamAStrength: 0.93,
    options: { format: 'AMATEUR', halfMinutes: '30', superTackleEnabled: true, doOrDieEnabled: true },
  })
    .playBothHalves()
    .correctScore({ A: 117, B: 12 })
    .finishMatch(),
  otherScriptsWon: startSimulation('scripts-won', { ...OTHER_SCRIPTS, teamAStrength: 0.4 })
    .playBothHalves()
    .finishMatch(),
} satisfies Record<string, Match>;
