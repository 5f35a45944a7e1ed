import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Every mounted screen has the offline banner, and several fields can have the same error.
const mountedMessages: string[] = [];

/** Has the screen reader speak `message` when it appears or changes, unless another component already shows it. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (!mountedMessages.includes(message)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    mountedMessages.push(message);
    return () => {
      mountedMessages.splice(mountedMessages.indexOf(message), 1);
    };
  }, [message]);
}
