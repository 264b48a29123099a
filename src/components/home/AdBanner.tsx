import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, Linking, View } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { AdCreative } from '@/services/types';
import { useServices } from '@/store/ServicesContext';

import { Touchable } from '../ui/Touchable';

const LOAD_TIMEOUT_MS = 3000;

/** Loads while its screen is focused. The slot has no height without a creative. */
export function AdBanner(): ReactNode {
  const styles = useStyles();
  const { adProvider } = useServices();
  const isFocused = useIsFocused();
  const [creative, setCreative] = useState<AdCreative | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    let isExpired = false;
    const timer = setTimeout(() => (isExpired = true), LOAD_TIMEOUT_MS);
    adProvider.load().then(
      (loadedCreative) => setCreative(isExpired ? null : loadedCreative),
      () => setCreative(null),
    );
    return () => clearTimeout(timer);
  }, [adProvider, isFocused]);

  if (!creative) return null;
  const collapseSlot = (): void => setCreative(null);
  return (
    <View style={styles.slot}>
      <Touchable
        role="link"
        aria-label={`Advertisement: ${creative.altText}`}
        onPress={() => Linking.openURL(creative.targetUrl).catch(collapseSlot)}
      >
        <Image source={{ uri: creative.imageUri }} onError={collapseSlot} style={styles.image} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  slot: { alignItems: 'center', paddingVertical: 8, borderTopWidth: 1, borderColor: palette.border },
  image: { width: 320, height: 50, borderRadius: 6 },
}));
