import type { RuleError } from './ruleError';
import { getPlayerRole } from './side';
import type { Team } from './team';
import type { MatchConfig, SideState } from './types';

export function validateSquadMember(config: MatchConfig, team: Team, playerId: string): RuleError | null {
  const isMember = config.players.some((player) => player.id === playerId && player.team === team);
  return isMember ? null : { code: 'UNKNOWN_PLAYER' };
}

export function validateUnsanctionedPlayer(side: SideState, playerId: string): RuleError | null {
  const sanction = side.sanctions[playerId];
  if (!sanction) return null;
  return { code: sanction.type === 'SENT_OFF' ? 'PLAYER_SENT_OFF' : 'PLAYER_SUSPENDED', playerId };
}

export function validateActivePlayer(side: SideState, playerId: string): RuleError | null {
  const role = getPlayerRole(side, playerId);
  if (role === 'RESERVE') return { code: 'PLAYER_NOT_IN_LINEUP', playerId };
  if (role === 'OUT') return { code: 'PLAYER_OUT', playerId };
  return validateUnsanctionedPlayer(side, playerId);
}
