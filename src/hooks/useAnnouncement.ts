import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to screen readers whenever it changes. */
export function useAnnouncement(message: string): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== previousMessage.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);
}
