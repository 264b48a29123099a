import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Team } from '@/logic/match/team';
import { useTheme } from '@/store/ThemeContext';

import { Row } from '../ui/Flex';

interface CountDotsProps {
  team: Team;
  filledCount: number;
  totalCount: number;
  size: number;
}

export function CountDots({ team, filledCount, totalCount, size }: CountDotsProps): ReactNode {
  const color = useTheme().palette[`team${team}Text`];
  const dotStyle = { width: size, height: size, borderRadius: size / 2, borderWidth: 1, borderColor: color };
  return (
    <Row style={{ gap: size / 2 }}>
      {range(totalCount).map((index) => (
        <View key={index} style={[dotStyle, index < filledCount && { backgroundColor: color }]} />
      ))}
    </Row>
  );
}
