import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { Team } from '@/logic/match/team';

/** The bonus and baulk lines, 4.75 m and 3.75 m either side of the mid line of a 13 m court. */
const CROSS_LINE_OFFSETS = ['13.5%', '21.2%', '78.8%', '86.5%'] as const;
/** The lobbies are 1 m wide on a 10 m court. */
const LOBBY_LINE_OFFSETS = ['10%', '90%'] as const;

/** Fills its parent with a kabaddi court. `teams` is the left team, then the right team. */
export function CourtMarkings({ teams }: { teams: readonly Team[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.court]}>
      {teams.map((team) => (
        <View key={team} style={styles[`team${team}Half`]} />
      ))}
      {CROSS_LINE_OFFSETS.map((left) => (
        <View key={left} style={[styles.crossLine, { left }]} />
      ))}
      {LOBBY_LINE_OFFSETS.map((top) => (
        <View key={top} style={[styles.lobbyLine, { top }]} />
      ))}
      <View style={styles.midLine} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  court: { flexDirection: 'row' },
  teamAHalf: { flex: 1, backgroundColor: palette.teamACourt },
  teamBHalf: { flex: 1, backgroundColor: palette.teamBCourt },
  crossLine: { position: 'absolute', top: '10%', bottom: '10%', width: 1, backgroundColor: palette.border },
  lobbyLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: palette.border },
  midLine: {
    position: 'absolute',
    left: '50%',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    opacity: 0.6,
    backgroundColor: palette.textSecondary,
  },
}));
