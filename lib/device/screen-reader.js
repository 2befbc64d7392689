import { AccessibilityInfo } from 'react-native';

function announce(message) {
    // Without `queue`, each VoiceOver announcement interrupts the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
    });
}

export const screenReader = { announce };
