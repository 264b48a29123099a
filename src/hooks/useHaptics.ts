import { useEffect, useEffectEvent } from 'react';

import type { FeedbackKind } from '@/services/types';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/StoresContext';

export function useHaptics(): (kind: FeedbackKind) => void {
  const { haptics } = useServices();
  const isEnabled = useSettings().settings.haptics;
  return (kind) => {
    if (isEnabled) haptics.playFeedback(kind);
  };
}

/** Plays `kind` each time that `condition` becomes true. */
export function useHapticsWhen(condition: boolean, kind: FeedbackKind): void {
  const playFeedback = useEffectEvent(useHaptics());
  useEffect(() => {
    if (condition) playFeedback(kind);
  }, [condition, kind]);
}
