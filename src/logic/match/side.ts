import { SUSPENSION_DURATION_MS } from './constants';
import type { Team } from './team';
import type { MatchConfig, MatchState, Player, PlayerRole, SideState } from './types';

export function getPlayer(config: MatchConfig, playerId: string): Player {
  const player = config.players.find(({ id }) => id === playerId);
  if (!player) throw new Error(`playerId "${playerId}" is not in match "${config.id}"`);
  return player;
}

export function getSquad(config: MatchConfig, team: Team): Player[] {
  return config.players.filter((player) => player.team === team);
}

export function getPlayerRole(side: SideState, playerId: string): PlayerRole {
  if (side.outQueue.includes(playerId)) return 'OUT';
  return side.lineup.includes(playerId) ? 'COURT' : 'RESERVE';
}

/** Lists COURT players by court position, OUT players in queue order and reserves in squad order. */
export function getPlayerIdsWithRole(
  config: MatchConfig,
  state: MatchState,
  team: Team,
  role: PlayerRole,
): readonly string[] {
  const side = state.sides[team];
  if (role === 'OUT') return side.outQueue;
  const candidateIds = role === 'COURT' ? side.lineup : getSquad(config, team).map(({ id }) => id);
  return candidateIds.filter((playerId) => getPlayerRole(side, playerId) === role);
}

/** Returns the 1-based position in the out queue, or null for a player who is not out. */
export function getOutOrder(side: SideState, playerId: string): number | null {
  const outQueueIndex = side.outQueue.indexOf(playerId);
  return outQueueIndex === -1 ? null : outQueueIndex + 1;
}

/** Includes suspended and sent-off players, who count toward the bonus and super-tackle thresholds. */
export function getCourtCount(side: SideState): number {
  return side.lineup.length - side.outQueue.length;
}

/** An active player can raid, tackle and be touched. */
export function isPlayerActive(side: SideState, playerId: string): boolean {
  return getPlayerRole(side, playerId) === 'COURT' && !side.sanctions[playerId];
}

export function getActivePlayerIds(side: SideState): string[] {
  return side.lineup.filter((playerId) => isPlayerActive(side, playerId));
}

export function hasActivePlayer(side: SideState): boolean {
  return side.lineup.some((playerId) => isPlayerActive(side, playerId));
}

export function getSuspensionRemainingMs(startClockMs: number, matchClockMs: number): number {
  const servedMs = Math.max(0, matchClockMs - startClockMs);
  return Math.max(0, SUSPENSION_DURATION_MS - servedMs);
}
