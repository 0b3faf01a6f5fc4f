import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsOnScreen } from '../hooks/useIsOnScreen';
import { useKit } from './kitContext';

// An error that the next keystroke mends is not worth saying.
const SETTLE_MS = 300;

/** Has the screen reader say `lines` as they appear or change. On a phone, the alert role alone says nothing. */
export function useAnnouncement(lines) {
  const { isLocked } = useKit();
  const isSeen = useIsOnScreen() && !isLocked;
  const words = lines.filter(line => line && typeof line === 'string').join('. ');

  useEffect(() => {
    if (!words || !isSeen) return;
    const say = () => AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
    const timer = setTimeout(say, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [words, isSeen]);
}
