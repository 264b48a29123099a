import type { ActionEvent, CardAction, NextPeriod, RaidAction } from './events';
import { getPeriodLengthMs } from './periods';
import { getRaidingTeamPoints, getRaidRuling } from './raidRules';
import { getPlayerRole } from './side';
import {
  awardLonas,
  awardPoints,
  enqueueOutPlayers,
  returnPlayersToCourt,
  revivePlayers,
  setSanction,
} from './stepMutations';
import { getOpponent, TEAMS, type Team } from './team';
import type { MatchConfig, MatchState, ReplayStep } from './types';

function applyRaid(config: MatchConfig, step: ReplayStep, raid: RaidAction): void {
  const { after } = step;
  const defendingTeam = getOpponent(raid.team);
  const ruling = getRaidRuling(config, step.before, raid);
  step.ruling = ruling;
  after.raidingTeam = defendingTeam;
  after.openingTeam ??= raid.team;

  awardPoints(step, raid.team, getRaidingTeamPoints(raid));
  if (ruling.outcome === 'FAIL') awardPoints(step, defendingTeam, ruling.superTackle ? 2 : 1);

  if (after.tieBreak) {
    const tieBreakRaid = { team: raid.team, raiderId: raid.raiderId, points: step.points };
    after.tieBreak = { ...after.tieBreak, raids: [...after.tieBreak.raids, tieBreakRaid] };
    return;
  }

  if (raid.defendersOut.length > 0) {
    revivePlayers(step, raid.team, raid.defendersOut.length);
    enqueueOutPlayers(step, defendingTeam, raid.defendersOut);
  }
  if (ruling.outcome === 'FAIL') {
    revivePlayers(step, defendingTeam, 1);
    enqueueOutPlayers(step, raid.team, [raid.raiderId]);
  }
  const side = after.sides[raid.team];
  side.consecutiveEmptyRaidCount = ruling.outcome === 'EMPTY' ? side.consecutiveEmptyRaidCount + 1 : 0;
}

function applyCard(step: ReplayStep, { team, playerId, color, technicalPoint }: CardAction): void {
  const side = step.after.sides[team];
  const role = getPlayerRole(side, playerId);
  if (technicalPoint) awardPoints(step, getOpponent(team), 1);

  if (color === 'RED') {
    setSanction(side, playerId, { type: 'SENT_OFF' });
    returnPlayersToCourt(step, team, [playerId]);
  } else if (color === 'YELLOW' && role === 'COURT') {
    setSanction(side, playerId, { type: 'SUSPENDED', startClockMs: step.event.matchClockMs });
  } else if (color === 'YELLOW' && role === 'OUT') {
    setSanction(side, playerId, { type: 'SUSPENSION_PENDING' });
  }
}

function applyPeriodEnd(config: MatchConfig, step: ReplayStep, nextPeriod: NextPeriod): void {
  const { after, event } = step;
  after.period = nextPeriod;
  after.periodStartClockMs = event.matchClockMs;
  after.periodStartedAt = event.createdAt;
  if (nextPeriod === 'OT') after.overtimeNumber += 1;
  if (nextPeriod === 'TIE_BREAK') after.tieBreak = { score: { A: 0, B: 0 }, raids: [], tossWinners: [] };

  const firstRaider = after.openingTeam ?? config.firstRaider;
  const firstRaiderOpens = nextPeriod === 'TIE_BREAK' || after.overtimeNumber % 2 === 1;
  after.raidingTeam = firstRaiderOpens ? firstRaider : getOpponent(firstRaider);

  for (const team of TEAMS) {
    const side = after.sides[team];
    side.consecutiveEmptyRaidCount = 0;
    side.periodTimeoutCount = 0;
    if (nextPeriod === 'TIE_BREAK') returnPlayersToCourt(step, team, side.outQueue);
  }
}

/** A clock that is set back past the start of a suspension moves that start, so it never exceeds 2 minutes. */
function applyClockCorrection(config: MatchConfig, { after }: ReplayStep, remainingMs: number): void {
  const correctedClockMs = after.periodStartClockMs + getPeriodLengthMs(config, after) - remainingMs;
  for (const side of Object.values(after.sides)) {
    for (const [playerId, sanction] of Object.entries(side.sanctions)) {
      if (sanction?.type === 'SUSPENDED' && sanction.startClockMs > correctedClockMs) {
        setSanction(side, playerId, { type: 'SUSPENDED', startClockMs: correctedClockMs });
      }
    }
  }
}

function applyToss({ after }: ReplayStep, winner: Team): void {
  if (!after.tieBreak) throw new Error(`TOSS was applied in period ${after.period}; expected TIE_BREAK`);
  after.tieBreak = { ...after.tieBreak, tossWinners: [...after.tieBreak.tossWinners, winner] };
  after.raidingTeam = winner;
}

function applyAction(config: MatchConfig, step: ReplayStep): void {
  const { event, after } = step;
  switch (event.type) {
    case 'RAID':
      return applyRaid(config, step, event);
    case 'CARD':
      return applyCard(step, event);
    case 'PERIOD_END':
      return applyPeriodEnd(config, step, event.nextPeriod);
    case 'CLOCK_CORRECTION':
      return applyClockCorrection(config, step, event.remainingMs);
    case 'TOSS':
      return applyToss(step, event.team);
    case 'TECHNICAL_POINT':
      return awardPoints(step, event.team, 1);
    case 'SCORE_CORRECTION':
      return awardPoints(step, event.team, event.delta);
    case 'SUSPENSION_END':
      return setSanction(after.sides[event.team], event.playerId, undefined);
    case 'COURT_CORRECTION':
      if (event.role === 'OUT') return enqueueOutPlayers(step, event.team, [event.playerId]);
      return returnPlayersToCourt(step, event.team, [event.playerId]);
    case 'SUBSTITUTION': {
      const side = after.sides[event.team];
      const replaceOutgoingId = (id: string): string => (id === event.outgoingId ? event.incomingId : id);
      side.lineup = side.lineup.map(replaceOutgoingId);
      side.outQueue = side.outQueue.map(replaceOutgoingId);
      return;
    }
    case 'TIMEOUT':
      after.sides[event.team].periodTimeoutCount += 1;
      return;
    case 'TURN_CORRECTION':
      after.raidingTeam = event.team;
      return;
    case 'OFFICIAL_TIMEOUT':
      return;
  }
}

/** Computes the consequences of an event that `validateAction` accepts. Does not mutate `before`. */
export function applyEvent(config: MatchConfig, before: MatchState, event: ActionEvent): ReplayStep {
  const after = { ...before, sides: { A: { ...before.sides.A }, B: { ...before.sides.B } } };
  const step: ReplayStep = {
    event,
    before,
    after,
    points: { A: 0, B: 0 },
    revived: [],
    ruling: null,
    lonas: [],
  };
  applyAction(config, step);
  if (!after.tieBreak) awardLonas(step);
  return step;
}
