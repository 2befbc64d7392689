import { render } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { KeepAwake } from '../keep-awake';

jest.mock('expo-keep-awake');

test('holds a lock of its own whose release cannot reject', () => {
    render(<KeepAwake />);

    expect(useKeepAwake).toHaveBeenCalledWith(undefined, {
        suppressDeactivateWarnings: true,
    });
});
