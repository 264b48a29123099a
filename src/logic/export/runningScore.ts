import { LONA_POINTS } from '../match/constants';
import { getOpponent, TEAMS, type PerTeam, type Team } from '../match/team';
import type { Match, ReplayStep } from '../match/types';
import { getRegularPlaySteps, isRaidStep } from '../statistics/raidFigures';

export type PointKind = 'OUT' | 'BONUS' | 'LONA' | 'TECHNICAL' | 'SUPER_TACKLE' | 'CORRECTION';

export interface RunningScorePoint {
  kind: PointKind;
  isFirstOfMatch: boolean;
}

function repeatKind(kind: PointKind, count: number): PointKind[] {
  return Array.from({ length: count }, () => kind);
}

function getActionPointKinds(step: ReplayStep, team: Team): PointKind[] {
  if (!isRaidStep(step)) {
    return repeatKind(step.event.type === 'SCORE_CORRECTION' ? 'CORRECTION' : 'TECHNICAL', step.points[team]);
  }
  const { event, ruling } = step;
  if (team === event.team) {
    return [...repeatKind('BONUS', event.bonus ? 1 : 0), ...repeatKind('OUT', event.defendersOut.length)];
  }
  if (ruling.outcome !== 'FAIL') return [];
  return ruling.superTackle ? ['OUT', 'SUPER_TACKLE'] : ['OUT'];
}

/** Returns one entry per point of each team's final score. A removed point deletes that team's last entry. */
export function calculateRunningScore(match: Match): PerTeam<RunningScorePoint[]> {
  const points: { team: Team; kind: PointKind }[] = [];
  for (const step of getRegularPlaySteps(match)) {
    const scoringOrder = isRaidStep(step) ? [step.event.team, getOpponent(step.event.team)] : TEAMS;
    for (const team of scoringOrder) {
      if (step.points[team] < 0) {
        points.splice(
          points.findLastIndex((point) => point.team === team),
          1,
        );
      } else points.push(...getActionPointKinds(step, team).map((kind) => ({ team, kind })));
    }
    for (const { team, technicalPoints } of step.lonas) {
      const kinds = [...repeatKind('LONA', LONA_POINTS), ...repeatKind('TECHNICAL', technicalPoints)];
      points.push(...kinds.map((kind) => ({ team, kind })));
    }
  }

  const runningScore: PerTeam<RunningScorePoint[]> = { A: [], B: [] };
  points.forEach(({ team, kind }, index) => runningScore[team].push({ kind, isFirstOfMatch: index === 0 }));
  return runningScore;
}
