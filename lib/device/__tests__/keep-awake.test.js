import { render } from '@testing-library/react-native';
import { KeepAwake } from '../keep-awake';

// The native module keeps the display on while any tag is active.
const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => {
    globalThis.expo.modules.ExpoKeepAwake = {
        activate: async (tag) => mockActiveTags.add(tag),
        deactivate: async (tag) => mockActiveTags.delete(tag),
    };

    return jest.requireActual('expo-keep-awake');
});

test('the display stays on when one of two instances unmounts', () => {
    render(<KeepAwake />);

    render(<KeepAwake />).unmount();

    expect(mockActiveTags.size).toBe(1);
});
