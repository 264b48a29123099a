import Flag from 'lucide-react-native/icons/flag';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import { getRemainingTimeoutCount, getTimeoutAllowance } from '@/logic/match/periods';
import type { Team } from '@/logic/match/team';
import { validateTimedPeriod } from '@/logic/match/validateAction';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { RADII } from '@/theme/layout';

import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { CountDots } from './CountDots';

function TimeoutButton({ team }: { team: Team }): ReactNode {
  const styles = useStyles();
  const { config, state } = useMatch();
  const { dispatchCommand } = useMatchCommands();
  const remainingCount = getRemainingTimeoutCount(state, team);
  const isEnabled = validateTimedPeriod(state) === null && remainingCount > 0;
  const disabledReason = state.period === 'BREAK' ? 'After break' : 'None left';
  return (
    <Touchable
      aria-label={`Timeout for ${formatTeamName(config, team)}, ${remainingCount} left`}
      disabled={!isEnabled}
      onPress={() => dispatchCommand({ type: 'TIMEOUT', team })}
      style={[styles.button, !isEnabled && styles.disabledButton]}
    >
      <Row gap={4}>
        <Icon icon={Timer} color={isEnabled ? `team${team}Text` : 'textSecondary'} size={18} />
        <CountDots
          team={team}
          filledCount={remainingCount}
          totalCount={getTimeoutAllowance(state)}
          size={7}
        />
      </Row>
      <Text variant="captionStrong" color={isEnabled ? 'textPrimary' : 'textSecondary'}>
        {isEnabled ? 'Timeout' : disabledReason}
      </Text>
    </Touchable>
  );
}

export function PeriodControls({ compact }: { compact: boolean }): ReactNode {
  const styles = useStyles();
  const { openSheet } = useSheets();
  const [leftTeam, rightTeam] = useDisplayOrder();
  return (
    <Row gap={8} align="stretch" style={{ minHeight: compact ? 46 : 56 }}>
      <TimeoutButton team={leftTeam} />
      <Touchable onPress={() => openSheet('period-end')} style={styles.button}>
        <Icon icon={Flag} size={18} />
        <Text variant="captionStrong">End period</Text>
      </Touchable>
      <TimeoutButton team={rightTeam} />
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surfaceRaised,
  },
  disabledButton: { backgroundColor: 'transparent', borderStyle: 'dashed' },
}));
