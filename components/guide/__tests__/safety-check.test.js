import { screen } from '@testing-library/react-native';
import {
    getButton,
    getStoredRecord,
    pressButtons,
    renderApp,
    returnToApp,
} from '../../../test/render-app';

test.each([
    [['Yes', 'Continue to photos'], { injured: 'yes', safePlace: null }],
    [
        ['Not sure', 'Continue to photos'],
        { injured: 'unsure', safePlace: null },
    ],
    [['No', "Yes, I'm safe"], { injured: 'no', safePlace: true }],
    [
        ['No', 'Move to safety first', 'Continue'],
        { injured: 'no', safePlace: false },
    ],
    [
        ['Yes', 'Back', 'No', 'Move to safety first', 'Back', "Yes, I'm safe"],
        { injured: 'no', safePlace: true },
    ],
])(
    '%j stores %j and opens the first step',
    async (buttonNames, expectedAnswers) => {
        const phone = await renderApp();

        await pressButtons('I had an accident', ...buttonNames);

        expect(getStoredRecord(phone)).toMatchObject({
            safety: expectedAnswers,
            currentStep: 'scene_wide',
        });
    },
);

test('says to dial by hand when the dialer does not open', async () => {
    const phone = await renderApp();

    phone.linking.openURL.mockRejectedValue(new Error('No dialer'));
    await pressButtons('I had an accident', 'Yes', 'Call emergency services');

    expect(screen.getByRole('alert')).toHaveTextContent(/dial 112 by hand/);
});

describe('with a full disk before the record exists', () => {
    async function startWithFullDisk() {
        const phone = await renderApp();

        phone.disk.isFull = true;
        await pressButtons('I had an accident', 'Yes');

        return phone;
    }

    test('the dialer opens', async () => {
        const phone = await startWithFullDisk();

        await pressButtons('Call emergency services');

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });

    test('the guide finishes and says that it is not saved yet', async () => {
        await startWithFullDisk();

        await pressButtons(
            'Continue to photos',
            'Skip',
            'Finish now',
            'Finish now',
        );

        expect(getButton('Done for now')).toBeVisible();
        expect(screen.getByRole('alert')).toHaveTextContent(/not saved yet/);
    });

    test('the progress is saved once the user has freed some space', async () => {
        const phone = await startWithFullDisk();

        phone.disk.isFull = false;
        await returnToApp();

        expect(getStoredRecord(phone).safety.injured).toBe('yes');
    });
});

describe('in a practice run', () => {
    test('the call button does not open the dialer', async () => {
        const phone = await renderApp();

        await pressButtons('Practice run', 'Yes', 'Call emergency services');

        expect(phone.linking.openURL).not.toHaveBeenCalled();
    });

    test('"Real emergency? Open dialer" opens it', async () => {
        const phone = await renderApp();

        await pressButtons(
            'Practice run',
            'Yes',
            'Call emergency services',
            'Real emergency? Open dialer',
        );

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });
});
