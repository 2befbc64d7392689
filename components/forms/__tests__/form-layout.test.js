import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pressButtons, renderRecordDetail } from '../../../test/render-app';

// The mocked safe-area frame is 640 pt high.
describe('on a short screen with the keyboard open', () => {
    beforeEach(() => {
        useKeyboardState.mockImplementation((selector) =>
            selector({ isVisible: true }),
        );
    });

    test('a form with a reference photo repeats Save after its fields', async () => {
        await renderRecordDetail({ steps: ['plate'] });

        await pressButtons('Add the other vehicle');

        expect(screen.getAllByText('Save')).toHaveLength(2);
    });

    test('a form without one has a single Save', async () => {
        await renderRecordDetail();

        await pressButtons('Add the other vehicle');

        expect(screen.getAllByText('Save')).toHaveLength(1);
    });
});
