import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { isDoOrDieRaid } from '@/logic/match/raidRules';
import { getTeamName, type Team } from '@/logic/match/team';
import { canTeamRaid } from '@/logic/match/validateRaid';
import { useMatch } from '@/store/MatchContext';

import { Column, Row } from '../ui/Flex';
import { Pill } from '../ui/Pill';
import { MaxFontScaleContext, Text } from '../ui/Text';

import { RollingScore } from './RollingScore';
import { TieBreakTally } from './TieBreakTally';

function TeamPills({ team, isLeft }: { team: Team; isLeft: boolean }): ReactNode {
  const { config, state } = useMatch();
  const arrow = isLeft ? { trailingIcon: ArrowRight } : { leadingIcon: ArrowLeft };
  const raidPill = isDoOrDieRaid(config, state) ? (
    <Pill label="Do-or-die" tone="danger" filled />
  ) : (
    <Pill label="Raiding" tone={`team${team}`} filled {...arrow} />
  );
  return (
    <MaxFontScaleContext value={1}>
      <Row gap={4}>
        <Pill label={`Lona ${state.sides[team].lonaCount}`} tone={`team${team}`} />
        {canTeamRaid(state, team) && raidPill}
      </Row>
    </MaxFontScaleContext>
  );
}

export function TeamScores({ fontSize, compact }: { fontSize: number; compact: boolean }): ReactNode {
  const styles = useStyles();
  const { config, state } = useMatch();
  const teams = useDisplayOrder();
  return (
    <Row align="flex-end" style={{ paddingVertical: compact ? 6 : 12 }}>
      <View style={styles.divider} />
      {teams.map((team) => (
        <Column key={team} fill align="center">
          <Text
            variant="strong"
            align="center"
            numberOfLines={compact ? 1 : 2}
            ellipsizeMode={compact ? 'middle' : 'tail'}
            style={styles.name}
          >
            {getTeamName(config, team)}
          </Text>
          <RollingScore team={team} fontSize={fontSize} />
          {state.tieBreak ? (
            <TieBreakTally team={team} />
          ) : (
            <TeamPills team={team} isLeft={team === teams[0]} />
          )}
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  name: { alignSelf: 'stretch', paddingHorizontal: 8 },
  divider: {
    position: 'absolute',
    left: '50%',
    top: '16%',
    bottom: '16%',
    width: 1,
    backgroundColor: palette.border,
  },
}));
