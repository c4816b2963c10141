import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `text` when it changes, which `aria-live` does only on Android. */
export function useChangeAnnouncement(text) {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
