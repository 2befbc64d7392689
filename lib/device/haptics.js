import {
    AndroidHaptics,
    impactAsync,
    ImpactFeedbackStyle,
    performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

function playTick() {
    // On Android, impactAsync needs VIBRATE, which app.config.js removes.
    if (Platform.OS === 'android') {
        return performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
    }

    return impactAsync(ImpactFeedbackStyle.Light);
}

export const haptics = { playTick };
