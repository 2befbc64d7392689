import { AccessibilityInfo } from 'react-native';
import { screenReader } from '../screen-reader';

test('an announcement is queued after the current one', () => {
    screenReader.announce('Photo saved');

    expect(
        AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenCalledWith('Photo saved', { queue: true });
});
