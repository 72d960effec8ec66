import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes to a non-null value. */
export function useAnnouncement(message: string | null): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== null && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
