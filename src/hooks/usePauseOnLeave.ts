import { useNavigation, useNavigationContainerRef, useRoute } from 'expo-router';
import { useEffect } from 'react';

import { useStores } from '@/store/StoresContext';

/** Pauses when the route is removed. Android also unmounts it when the app is closed, which must not pause. */
export function usePauseOnLeave(matchId: string): void {
  const navigation = useNavigation();
  const container = useNavigationContainerRef();
  const routeKey = useRoute().key;
  const { matchStore } = useStores();
  useEffect(
    () => () => {
      const wasRemoved =
        container.isReady() && !navigation.getState()?.routes.some(({ key }) => key === routeKey);
      if (wasRemoved && matchStore.findLoadedMatch(matchId)) {
        matchStore.dispatchCommand(matchId, { type: 'PAUSE_CLOCK' });
      }
    },
    [navigation, container, routeKey, matchStore, matchId],
  );
}
