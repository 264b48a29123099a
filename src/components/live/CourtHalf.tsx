import type { ReactNode } from 'react';

import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { createRaidAction } from '@/logic/match/raidDraft';
import { doesEmptyRaidFail } from '@/logic/match/raidRules';
import { getPlayer, getSquad } from '@/logic/match/side';
import type { Team } from '@/logic/match/team';
import { getEligibleRaiderIds } from '@/logic/match/tieBreak';
import { canTeamRaid } from '@/logic/match/validateRaid';
import { getChipText } from '@/logic/text/names';
import { useMatch } from '@/store/MatchContext';

import { Column, Row } from '../ui/Flex';

import { CourtPlayer } from './CourtPlayer';

/** The start and end index in `lineup` of each row of players. */
const FORMATION_ROWS = [
  [0, 2],
  [2, 5],
  [5, 7],
] as const;
const MAX_PLAYERS_PER_ROW = 3;

export function CourtHalf({ team, width, height }: { team: Team; width: number; height: number }): ReactNode {
  const { config, state } = useMatch();
  const { openSheet } = useSheets();
  const { dispatchCommand } = useMatchCommands();
  const side = state.sides[team];
  const squad = getSquad(config, team);
  const raiderIds = canTeamRaid(state, team) ? getEligibleRaiderIds(state) : [];
  const cellWidth = (width - 14) / MAX_PLAYERS_PER_ROW;
  const cellHeight = Math.min(cellWidth * 1.25, (height - 8) / FORMATION_ROWS.length);

  function logEmptyRaid(playerId: string): void {
    // An empty raid that concedes a point is confirmed in Event Entry.
    if (doesEmptyRaidFail(config, state)) openSheet('raid', { playerId });
    else dispatchCommand(createRaidAction(team, playerId));
  }

  return (
    <Column fill align="center">
      {FORMATION_ROWS.map(([startIndex, endIndex]) => (
        <Row key={startIndex}>
          {side.lineup.slice(startIndex, endIndex).map((playerId) => (
            <CourtPlayer
              key={playerId}
              player={getPlayer(config, playerId)}
              chipText={getChipText(getPlayer(config, playerId), squad)}
              side={side}
              canRaid={raiderIds.includes(playerId)}
              width={cellWidth}
              height={cellHeight}
              onPress={() => openSheet(raiderIds.includes(playerId) ? 'raid' : 'suspension', { playerId })}
              onEmptyRaid={() => logEmptyRaid(playerId)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
