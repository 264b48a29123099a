import { expect } from '@playwright/test';
import sortBy from 'lodash/sortBy';
import * as v from 'valibot';

import { TEAMS, type PerTeam } from '@/logic/match/team';

import type { AppDriver } from '../preview/AppDriver';
import type { RecordedMatch } from '../replay/recordedMatch';

import { enterInput } from './enterInput';

const RELOAD_RAID_NUMBER = 15;
const ScorePairSchema = v.tuple([v.number(), v.number()]);

export interface ReplayReport {
  finalScore: string;
  raidCount: number;
  raidGestureCount: number;
}

async function enterSetup(
  driver: AppDriver,
  { teams, squads, firstRaidingTeam }: RecordedMatch,
): Promise<void> {
  await driver.tapButtons('New match');
  await driver.enterTeamNames(teams.A, teams.B);
  for (const team of TEAMS) {
    const lines = sortBy(squads[team], ({ starter }) => !starter).map(
      ({ jersey, label }) => `${jersey ?? ''} ${label}`,
    );
    await driver.tapButtons(new RegExp(`^Team ${team} squad`), 'Paste a squad');
    await driver.fillField('Squad list', lines.join('\n'));
    await driver.tapButtons(`Use ${lines.length} players`, 'Done');
  }
  await driver.tapControl('radio', teams[firstRaidingTeam]);
  await driver.tapControl('switch', 'Super tackle');
  await driver.tapControl('switch', 'Do-or-die raid');
  await driver.tapButtons('Start');
}

function getExpectedScore(
  expected: Record<string, unknown>,
  halfTimeScore: PerTeam<number>,
): PerTeam<number> | null {
  const { score, secondHalfScore } = expected;
  if (v.is(ScorePairSchema, score)) return { A: score[0], B: score[1] };
  if (!v.is(ScorePairSchema, secondHalfScore)) return null;
  return { A: halfTimeScore.A + secondHalfScore[0], B: halfTimeScore.B + secondHalfScore[1] };
}

/** Enters a recording by touch, reloads once in each half, and checks the displayed score after every step. */
export async function replayThroughScreens(
  driver: AppDriver,
  recording: RecordedMatch,
): Promise<ReplayReport> {
  const { teams, steps } = recording;
  const counts = { raidCount: 0, raidGestureCount: 0 };
  let score = { A: 0, B: 0 };
  let halfTimeScore = score;
  let raidNumberInHalf = 0;

  await enterSetup(driver, recording);
  for (const { input, expected } of steps) {
    await driver.getControl('button', 'End period').waitFor();
    if (input.type === 'RAID' && (await driver.getControl('button', 'Start').isVisible())) {
      await driver.tapButtons('Start');
    }

    const previousGestureCount = driver.gestureCount;
    await enterInput(driver, recording, input);
    if (input.type === 'RAID') {
      counts.raidCount += 1;
      counts.raidGestureCount += driver.gestureCount - previousGestureCount;
      raidNumberInHalf += 1;
      if (raidNumberInHalf === RELOAD_RAID_NUMBER) await driver.reloadScoreboard();
    } else if (input.type === 'PERIOD_END' && input.period === 'H1') {
      halfTimeScore = { A: await driver.readScore(teams.A), B: await driver.readScore(teams.B) };
      raidNumberInHalf = 0;
    }

    const expectedScore = getExpectedScore(expected, halfTimeScore);
    score = expectedScore ?? score;
    if (expectedScore && input.type !== 'PERIOD_END') {
      for (const team of TEAMS) await driver.waitForScore(teams[team], score[team]);
    }
  }

  for (const team of TEAMS) {
    await expect(driver.page.getByLabel(`${teams[team]} ${score[team]}`, { exact: true })).toBeVisible();
  }
  return { ...counts, finalScore: `${score.A}-${score.B}` };
}
