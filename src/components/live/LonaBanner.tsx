import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { LONA_POINTS } from '@/logic/match/constants';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';
import { useTheme } from '@/store/ThemeContext';

import { Text } from '../ui/Text';

const BANNER_DURATION_MS = 1800;

/** Shown briefly when a lona is appended to the log. Taps pass through it. */
export function LonaBanner(): ReactNode {
  const { config, events } = useMatch();
  const { palette } = useTheme();
  const lastEvent = events.at(-1);
  const lastEventId = lastEvent?.id;
  const [expiredEventId, setExpiredEventId] = useState(lastEventId);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredEventId(lastEventId), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [lastEventId]);

  if (lastEvent?.type !== 'LONA' || lastEvent.undone || lastEventId === expiredEventId) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      style={[styles.banner, { backgroundColor: palette[`team${lastEvent.team}Fill`] }]}
    >
      <Text variant="title" color="textOnFill">
        Lona!
      </Text>
      <Text variant="button" color="textOnFill" numberOfLines={2} shrink>
        {`${formatTeamName(config, lastEvent.team)} +${LONA_POINTS}`}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 4,
    pointerEvents: 'none',
  },
});
