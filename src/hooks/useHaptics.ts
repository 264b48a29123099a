import { useEffect, useEffectEvent, useRef } from 'react';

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

/** Plays `kind` each time that `condition` changes from false to true. */
export function useHapticsWhen(condition: boolean, kind: FeedbackKind): void {
  const playFeedback = useEffectEvent(useHaptics());
  const previousCondition = useRef(condition);
  useEffect(() => {
    if (condition && !previousCondition.current) playFeedback(kind);
    previousCondition.current = condition;
  }, [condition, kind]);
}
