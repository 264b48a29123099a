import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { TEAMS } from '@/logic/match/team';
import { useTheme } from '@/store/ThemeContext';

import { CourtMarkings } from '../match/CourtMarkings';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Flex';
import { Panel } from '../ui/Panel';

import { NewMatchButton } from './NewMatchButton';

const ILLUSTRATION_SIZE = { width: 260, height: 180 };
const DEFENDER_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const DEFENDER_ARC_STEP = Math.PI / 7;

export function FirstLaunch(): ReactNode {
  const { palette } = useTheme();
  const { safeHeight } = useLayoutSize();
  // An offset from the top, not centring, so that a late ad does not move the button.
  const paddingTop = Math.max(8, (safeHeight - 580) / 2);
  return (
    <Column gap={24} style={{ paddingTop }}>
      <Panel aria-hidden padded={false} style={{ alignSelf: 'center' }}>
        <CourtMarkings teams={TEAMS} />
        <View>
          <Svg {...ILLUSTRATION_SIZE}>
            <Circle cx={114} cy={90} r={10} fill={palette.teamAFill} />
            {DEFENDER_OFFSETS.map((offset) => (
              <Circle
                key={offset}
                cx={172 + 58 * Math.cos(offset * DEFENDER_ARC_STEP)}
                cy={90 + 58 * Math.sin(offset * DEFENDER_ARC_STEP)}
                r={7}
                fill={palette.teamBFill}
              />
            ))}
          </Svg>
        </View>
      </Panel>
      <EmptyState
        title="No matches yet"
        message="Enter two team names and start scoring. No internet needed."
      >
        <NewMatchButton />
      </EmptyState>
    </Column>
  );
}
