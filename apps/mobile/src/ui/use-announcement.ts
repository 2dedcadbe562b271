import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` each time it changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** As `useAnnouncement`, but skips the first `message`, which is read with the rest of its screen. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
