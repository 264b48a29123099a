import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Team } from '@/logic/match/team';
import { useTheme } from '@/store/ThemeContext';

/** A null `team` draws a neutral stripe. */
export function TeamStripe({ team, height = 18 }: { team: Team | null; height?: number }): ReactNode {
  const { palette } = useTheme();
  const backgroundColor = team ? palette[`team${team}Fill`] : palette.border;
  return <View style={{ width: 4, height, borderRadius: 2, backgroundColor }} />;
}
