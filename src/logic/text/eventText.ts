import capitalize from 'lodash/capitalize';
import compact from 'lodash/compact';

import { LONA_POINTS } from '../match/constants';
import type { CardAction, MatchAction, RaidAction } from '../match/events';
import { getTouchedIds } from '../match/raidRules';
import { getOpponent, TEAMS, type Team } from '../match/team';
import type { MatchConfig, MatchState, ReplayStep, Sanction } from '../match/types';
import { isRaidStep, isSuperRaid, type RaidStep } from '../statistics/raidFigures';

import { formatClock, formatCount } from './format';
import { formatPlayerName, formatPlayerNames, formatTeamName, getPeriodName } from './matchText';

const SANCTION_TEXT: Record<Sanction['type'], string> = {
  SUSPENDED: 'Suspended for 2 minutes',
  SUSPENSION_PENDING: 'Suspended for 2 minutes once revived',
  SENT_OFF: 'Sent off',
};

export interface EventBadge {
  label: string;
  team: Team;
}

function describeRaid(config: MatchConfig, raid: RaidAction): string {
  const raider = formatPlayerName(config, raid.raiderId);
  const touchedIds = getTouchedIds(raid);
  const bonusSuffix = raid.bonus ? ' after a bonus' : '';
  if (raid.outcome === 'EMPTY') return `${raider}: empty raid`;
  if (raid.raiderSelfOut) return `${raider} stepped out${bonusSuffix}`;
  if (raid.tacklerId) return `${formatPlayerName(config, raid.tacklerId)} tackled ${raider}${bonusSuffix}`;
  if (raid.outcome === 'FAIL') return `${raider} was tackled${bonusSuffix}`;
  if (touchedIds.length === 0) return raid.bonus ? `${raider}: bonus` : `${raider} raided`;
  return `${raider} touched ${formatPlayerNames(config, touchedIds)}${raid.bonus ? ', with a bonus' : ''}`;
}

/** Describes what the scorer entered. `state` is the state before the action. */
export function describeAction(config: MatchConfig, state: MatchState, action: MatchAction): string {
  switch (action.type) {
    case 'RAID':
      return describeRaid(config, action);
    case 'TIMEOUT':
      return `Timeout: ${formatTeamName(config, action.team)}`;
    case 'OFFICIAL_TIMEOUT':
      return 'Official timeout';
    case 'SUBSTITUTION':
      return `${formatPlayerName(config, action.incomingId)} on for ${formatPlayerName(config, action.outgoingId)}`;
    case 'PERIOD_END':
      return `${getPeriodName(config, state)} ended`;
    case 'TECHNICAL_POINT':
      return `Technical point: ${formatTeamName(config, action.team)}`;
    case 'CARD':
      return `${capitalize(action.color)} card: ${formatPlayerName(config, action.playerId)}`;
    case 'SUSPENSION_END':
      return `${formatPlayerName(config, action.playerId)} returned from suspension`;
    case 'SCORE_CORRECTION':
      return `Point ${action.delta > 0 ? 'added' : 'removed'}: ${formatTeamName(config, action.team)}`;
    case 'COURT_CORRECTION':
      return `${formatPlayerName(config, action.playerId)} moved to the ${action.role === 'OUT' ? 'out queue' : 'court'}`;
    case 'TURN_CORRECTION':
      return `Raid given to ${formatTeamName(config, action.team)}`;
    case 'CLOCK_CORRECTION':
      return `Clock set to ${formatClock(action.remainingMs)}`;
    case 'TOSS':
      return `${formatTeamName(config, action.team)} won the toss`;
  }
}

function describeRaidEffects(config: MatchConfig, { event, ruling, revived }: RaidStep): string[] {
  const isForfeited = ruling.outcome !== event.outcome;
  return compact([
    ruling.doOrDie &&
      (isForfeited ? `Do-or-die: ${formatPlayerName(config, event.raiderId)} out` : 'Do-or-die'),
    !ruling.doOrDie && isForfeited && `Point to ${formatTeamName(config, getOpponent(event.team))}`,
    event.selfOutIds.length > 0 && `${formatPlayerNames(config, event.selfOutIds)} stepped out`,
    revived.length > 0 && `${formatPlayerNames(config, revived)} back`,
  ]);
}

function describeCardEffects(config: MatchConfig, after: MatchState, card: CardAction): string[] {
  const sanction = after.sides[card.team].sanctions[card.playerId];
  return compact([
    card.color === 'GREEN' || !sanction ? 'Warning only' : SANCTION_TEXT[sanction.type],
    card.technicalPoint && `Technical point to ${formatTeamName(config, getOpponent(card.team))}`,
  ]);
}

/** Describes what the engine derived. Returns an empty string when there is nothing to add. */
export function describeEffects(config: MatchConfig, step: ReplayStep): string {
  const lonaEffects = step.lonas
    .filter(({ technicalPoints }) => technicalPoints > 0)
    .map(({ technicalPoints }) => `${formatCount(technicalPoints, 'technical point')} with the lona`);
  const raidEffects = isRaidStep(step) ? describeRaidEffects(config, step) : [];
  const cardEffects = step.event.type === 'CARD' ? describeCardEffects(config, step.after, step.event) : [];
  return [...raidEffects, ...cardEffects, ...lonaEffects].join(' · ');
}

export function getEventBadges(step: ReplayStep): EventBadge[] {
  const badges = step.lonas.map(({ team }) => ({ label: `Lona +${LONA_POINTS}`, team }));
  if (!isRaidStep(step)) return badges;
  if (isSuperRaid(step)) badges.push({ label: 'Super raid', team: step.event.team });
  if (step.ruling.superTackle) badges.push({ label: 'Super tackle', team: getOpponent(step.event.team) });
  return badges;
}

/** Returns each team whose score the step changed, with lona points included, largest change first. */
export function getScoreChanges({ before, after, points }: ReplayStep): { team: Team; delta: number }[] {
  return TEAMS.map((team) => ({
    team,
    delta: before.tieBreak ? points[team] : after.sides[team].score - before.sides[team].score,
  }))
    .filter(({ delta }) => delta !== 0)
    .sort((first, second) => second.delta - first.delta);
}
