import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useStores } from '@/store/StoresContext';

/** Listens for navigation rather than unmounting, because Android also unmounts the app when it is closed. */
export function usePauseOnLeave(matchId: string): void {
  const navigation = useNavigation();
  const { matchStore } = useStores();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        matchStore.dispatchCommand(matchId, { type: 'PAUSE_CLOCK' }),
      ),
    [navigation, matchStore, matchId],
  );
}
