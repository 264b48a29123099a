import { getOutOrder } from '../match/side';
import type { Player, SideState } from '../match/types';

import { formatJersey, formatOrdinal } from './format';

/** Example: "Arjun, number 7". */
export function describePlayer({ label, jersey }: Pick<Player, 'label' | 'jersey'>): string {
  if (jersey === null) return label;
  return label === formatJersey(jersey) ? `Number ${jersey}` : `${label}, number ${jersey}`;
}

/** Returns why a player cannot take part in a raid, or null for an active player or an eligible reserve. */
function describePlayerStatus(side: SideState, playerId: string): string | null {
  const sanction = side.sanctions[playerId];
  const outOrder = getOutOrder(side, playerId);
  if (outOrder !== null) {
    return `out, ${formatOrdinal(outOrder)} in the queue${sanction ? ', yellow card' : ''}`;
  }
  if (!sanction) return null;
  return sanction.type === 'SENT_OFF' ? 'sent off' : 'suspended';
}

/** Example: "Arjun, number 7, out, 1st in the queue". */
export function describePlayerInMatch(side: SideState, player: Player): string {
  const status = describePlayerStatus(side, player.id);
  return status === null ? describePlayer(player) : `${describePlayer(player)}, ${status}`;
}
