import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read a message as it appears. iOS has no live regions, which do this on Android and the web. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message && Platform.OS === 'ios')
            AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, [message]);
}
