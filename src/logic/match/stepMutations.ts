/**
 * Operations on the step that `applyEvent` is building. They assign to `step` and `step.after`, and replace
 * arrays and records instead of mutating them, because `step.before` shares those.
 */
import { LONA_POINTS } from './constants';
import { getPlayerRole, hasActivePlayer } from './side';
import { getOpponent, TEAMS, type Team } from './team';
import type { ReplayStep, Sanction, SideState } from './types';

export function setSanction(side: SideState, playerId: string, sanction: Sanction | undefined): void {
  side.sanctions = { ...side.sanctions, [playerId]: sanction };
}

/** Tie-break points go to the tie-break tally instead of the match score. */
export function awardPoints(step: ReplayStep, team: Team, points: number): void {
  const { tieBreak, sides } = step.after;
  step.points[team] += points;
  if (tieBreak) {
    step.after.tieBreak = {
      ...tieBreak,
      score: { ...tieBreak.score, [team]: tieBreak.score[team] + points },
    };
  } else {
    sides[team].score += points;
  }
}

/** Removes `playerIds` from the out queue, which starts any pending suspension. */
export function returnPlayersToCourt(step: ReplayStep, team: Team, playerIds: readonly string[]): void {
  const side = step.after.sides[team];
  side.outQueue = side.outQueue.filter((playerId) => !playerIds.includes(playerId));
  for (const playerId of playerIds) {
    if (side.sanctions[playerId]?.type === 'SUSPENSION_PENDING') {
      setSanction(side, playerId, { type: 'SUSPENDED', startClockMs: step.event.matchClockMs });
    }
  }
}

export function revivePlayers(step: ReplayStep, team: Team, revivalCount: number): void {
  const revivedIds = step.before.sides[team].outQueue.slice(0, revivalCount);
  returnPlayersToCourt(step, team, revivedIds);
  step.revived = step.revived.concat(revivedIds);
}

export function enqueueOutPlayers(step: ReplayStep, team: Team, playerIds: readonly string[]): void {
  const side = step.after.sides[team];
  side.outQueue = side.outQueue.concat(playerIds);
}

/** Awards a lona against each side that lost its last active player in this step. */
export function awardLonas(step: ReplayStep): void {
  for (const concedingTeam of TEAMS) {
    const side = step.after.sides[concedingTeam];
    if (hasActivePlayer(side) || !hasActivePlayer(step.before.sides[concedingTeam])) continue;

    // With no active player left, every player whose role is still COURT is suspended or sent off.
    const technicalPoints = side.lineup.filter(
      (playerId) => getPlayerRole(side, playerId) === 'COURT',
    ).length;
    const team = getOpponent(concedingTeam);
    step.lonas.push({ team, technicalPoints, revived: side.outQueue });
    step.after.sides[team].score += LONA_POINTS + technicalPoints;
    step.after.sides[team].lonaCount += 1;
    returnPlayersToCourt(step, concedingTeam, side.outQueue);
  }
}
