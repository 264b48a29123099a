import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { matchHistoryArbitrary, type MatchHistory } from '../../../test/matchArbitrary';
import { runCommands, runCommandsAt } from '../../../test/matchBuilders';
import { calculateRunningScore } from '../export/runningScore';
import { updateProgress } from '../match/clock';
import type { MatchCommand } from '../match/commands';
import { getScore } from '../match/periods';
import { replayEvents } from '../match/replay';
import { getPlayerIdsWithRole } from '../match/side';
import { TEAMS, type Team } from '../match/team';
import type { Match, PlayerRole } from '../match/types';
import { getPeriodScores } from '../statistics/periodScores';
import { isRaidStep } from '../statistics/raidFigures';
import { calculateTeamStatistics } from '../statistics/teamStatistics';
import { calculateTimeline } from '../statistics/timeline';

const PARAMETERS = { seed: 1, numRuns: 60 };

function assertForEveryMatch(assertHistory: (history: MatchHistory) => void): void {
  fc.assert(fc.property(matchHistoryArbitrary, assertHistory), PARAMETERS);
}

function assertForEveryTeam(assertTeam: (match: Match, team: Team) => void): void {
  assertForEveryMatch(({ match }) => TEAMS.forEach((team) => assertTeam(match, team)));
}

describe('the match generator', () => {
  const histories = fc.sample(matchHistoryArbitrary, PARAMETERS);

  test('reaches every event type', () => {
    const eventTypes = new Set(histories.flatMap(({ match }) => match.events.map(({ type }) => type)));
    expect([...eventTypes].sort()).toEqual([
      'CARD',
      'CLOCK_CORRECTION',
      'COURT_CORRECTION',
      'LONA',
      'OFFICIAL_TIMEOUT',
      'PERIOD_END',
      'RAID',
      'SCORE_CORRECTION',
      'SUBSTITUTION',
      'SUSPENSION_END',
      'TECHNICAL_POINT',
      'TIMEOUT',
      'TOSS',
      'TURN_CORRECTION',
    ]);
  });

  test.each(['UNDO', 'REDO', 'EDIT_RAID', 'REMOVE_EVENT', 'FINISH', 'ABANDON'])('reaches %s', (type) => {
    expect(histories.flatMap(({ transitions }) => transitions.map(({ command }) => command.type))).toContain(
      type,
    );
  });
});

describe('in any match', () => {
  test('each side has 7 players on court or out, and each of its 9 players has one role', () => {
    assertForEveryTeam(({ config, steps }, team) => {
      for (const { after } of steps) {
        const listIds = (role: PlayerRole) => getPlayerIdsWithRole(config, after, team, role);
        const playingIds = [...listIds('COURT'), ...listIds('OUT')];
        const squadIds = [...playingIds, ...listIds('RESERVE')];
        expect([playingIds.length, squadIds.length, new Set(squadIds).size]).toEqual([7, 9, 9]);
      }
    });
  });

  test('the point categories sum to the score', () => {
    assertForEveryTeam((match, team) => {
      const { raidPoints, bonusPoints, tacklePoints, lonaCount, extraPoints } = calculateTeamStatistics(
        match,
        team,
      );
      expect(raidPoints + bonusPoints + tacklePoints + 2 * lonaCount + extraPoints).toBe(
        match.state.sides[team].score,
      );
    });
  });

  test('a raid revives one player per opponent put out, first out, first in', () => {
    assertForEveryTeam(({ steps }, team) => {
      for (const { event, ruling, before, revived } of steps.filter(isRaidStep)) {
        const outCount = event.team === team ? event.defendersOut.length : Number(ruling.outcome === 'FAIL');
        expect(revived.filter((playerId) => playerId.startsWith(team))).toEqual(
          before.sides[team].outQueue.slice(0, outCount),
        );
      }
    });
  });

  test('an action followed by Undo restores the score, the squads and the turn', () => {
    assertForEveryMatch(({ transitions }) => {
      const actions = transitions.filter(
        ({ before, after }) =>
          after.events.length > before.events.length && after.steps.length > before.steps.length,
      );
      for (const { before, after, offsetMs } of actions) {
        expect(runCommandsAt(offsetMs, after, { type: 'UNDO' }).state).toEqual(before.state);
      }
    });
  });

  test('undoing every action and redoing it restores the state and the log', () => {
    assertForEveryMatch(({ match }) => {
      const repeatPerStep = (command: MatchCommand) => match.steps.map(() => command);
      const openMatch = updateProgress(match, { ending: null });
      const { state, events } = runCommands(
        openMatch,
        ...repeatPerStep({ type: 'UNDO' }),
        ...repeatPerStep({ type: 'REDO' }),
      );
      expect({ state, events }).toEqual({ state: match.state, events: match.events });
    });
  });

  test('replay equals the live state after every command, edits included', () => {
    assertForEveryMatch(({ transitions }) => {
      for (const { after } of transitions) {
        const result = replayEvents(after);
        expect(result.ok && result.value.state).toEqual(after.state);
      }
    });
  });

  test('the stored points of the events that are not undone sum to the score plus the tie-break tally', () => {
    assertForEveryTeam(({ events, state }, team) => {
      const storedPoints = sumBy(events, (event) => (event.undone ? 0 : event[`points${team}`]));
      expect(storedPoints).toBe(state.sides[team].score + (state.tieBreak?.score[team] ?? 0));
    });
  });

  test('seq counts up from 1 without a gap', () => {
    assertForEveryMatch(({ match: { events } }) => {
      expect(events.map(({ seq }) => seq)).toEqual(events.map((_, index) => index + 1));
    });
  });

  test('the running-score grid has one entry per point', () => {
    assertForEveryTeam((match, team) => {
      expect(calculateRunningScore(match)[team]).toHaveLength(match.state.sides[team].score);
    });
  });

  test('the period scores sum to the score', () => {
    assertForEveryTeam((match, team) => {
      expect(sumBy(getPeriodScores(match), ({ points }) => points[team])).toBe(match.state.sides[team].score);
    });
  });

  test('the timeline ends at the score', () => {
    assertForEveryMatch(({ match }) => {
      expect(calculateTimeline(match).points.at(-1)?.score).toEqual(getScore(match.state));
    });
  });
});
