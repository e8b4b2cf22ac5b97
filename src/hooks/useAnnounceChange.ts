import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useIsVisible} from './useIsVisible';

/** Has a screen reader say `message` when it changes on a visible screen. */
export function useAnnounceChange(message: string): void {
  const isVisible = useIsVisible();
  const previousMessage = useRef(message);
  useEffect(() => {
    if (isVisible && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [isVisible, message]);
}
