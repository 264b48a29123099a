import type { ReactNode } from 'react';

import { useSheets } from '@/hooks/useSheets';
import type { Team } from '@/logic/match/team';
import { formatPlayerName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { PenaltyCard } from '../match/PenaltyCard';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

import { SuspensionBadge } from './SuspensionBadge';

/** A team's running suspensions, for the layout that has no court. */
export function SuspensionList({ team }: { team: Team }): ReactNode {
  const { config, state } = useMatch();
  const { openSheet } = useSheets();
  return Object.entries(state.sides[team].sanctions).map(
    ([playerId, sanction]) =>
      sanction?.type === 'SUSPENDED' && (
        <Touchable
          key={playerId}
          aria-label={`${formatPlayerName(config, playerId)}, suspended`}
          onPress={() => openSheet('suspension', { playerId })}
        >
          <Row gap={4} style={{ minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE }}>
            <PenaltyCard color="YELLOW" height={18} />
            <SuspensionBadge startClockMs={sanction.startClockMs} />
          </Row>
        </Touchable>
      ),
  );
}
