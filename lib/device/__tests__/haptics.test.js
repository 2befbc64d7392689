import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from '../haptics';

jest.mock('expo-haptics');

if (Platform.OS === 'android') {
    test('playTick uses view feedback, which needs no permission', async () => {
        await haptics.playTick();

        expect(performAndroidHapticsAsync).toHaveBeenCalledWith('virtual-key');
        expect(impactAsync).not.toHaveBeenCalled();
    });
}

if (Platform.OS === 'ios') {
    test('playTick plays a light impact', async () => {
        await haptics.playTick();

        expect(impactAsync).toHaveBeenCalledWith('light');
    });
}
