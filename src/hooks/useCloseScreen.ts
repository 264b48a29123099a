import { useNavigation } from 'expo-router';

/** `closeScreen` is idempotent: a second call cannot close the screen underneath. */
export function useCloseScreen(): { closeScreen: () => void; isScreenFocused: () => boolean } {
  const navigation = useNavigation();
  return {
    closeScreen: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
    isScreenFocused: () => navigation.isFocused(),
  };
}
