import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { getMatchHref } from '@/hooks/routes';
import type { MatchOverview } from '@/logic/match/overview';
import { RADII } from '@/theme/layout';

import { MatchListCard } from '../match/MatchListCard';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete match' }];

interface SwipeableMatchCardProps {
  overview: MatchOverview;
  todayEpochMs: number;
  onDelete: (overview: MatchOverview) => void;
}

export function SwipeableMatchCard({ overview, todayEpochMs, onDelete }: SwipeableMatchCardProps): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);

  // FlashList recycles this row onto other matches. Closing it is far cheaper than remounting it by key.
  useLayoutEffect(() => {
    if (isSwiped.current) swipeable.current?.close();
  }, [overview.id]);

  function requestDeletion(): void {
    swipeable.current?.close();
    onDelete(overview);
  }

  function openSummary(): void {
    if (!isSwiped.current) router.navigate(getMatchHref(overview.id, 'summary'));
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={() => (
        // Screen readers use the card's accessibility action instead.
        <Touchable aria-hidden tabIndex={-1} onPress={requestDeletion} style={styles.deleteButton}>
          <Icon icon={Trash} color="textOnFill" />
          <Text variant="smallStrong" color="textOnFill">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <MatchListCard
        overview={overview}
        todayEpochMs={todayEpochMs}
        onPress={openSummary}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={requestDeletion}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  deleteButton: {
    width: 84,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADII.card,
    backgroundColor: palette.dangerFill,
  },
}));
