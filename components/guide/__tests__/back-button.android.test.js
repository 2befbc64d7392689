import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
    createPhone,
    createPhoneWithRecords,
    getButton,
    pressButtons,
    renderApp,
    renderFirstCaptureStep,
} from '../../../test/render-app';

let backListeners = [];

beforeEach(() => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
        (_, listener) => {
            backListeners.unshift(listener);

            return {
                remove() {
                    backListeners = backListeners.filter(
                        (other) => other !== listener,
                    );
                },
            };
        },
    );
});

/** Android calls the newest listener first, until one returns true. */
function pressSystemBack() {
    return act(async () => backListeners.some((listener) => listener()));
}

test('Back goes to the previous step', async () => {
    await renderFirstCaptureStep();
    await pressButtons('Skip');

    await pressSystemBack();

    expect(screen.getByText('Photograph the whole scene')).toBeVisible();
});

test('Back asks before it leaves the first question', async () => {
    await renderApp();
    await pressButtons('I had an accident');

    await pressSystemBack();

    expect(getButton('Keep going')).toBeOnTheScreen();
});

test.each(['Finish now', 'Help', 'View photo: Wide view'])(
    'Back closes what %j opened, and stays on the step',
    async (buttonName) => {
        await renderFirstCaptureStep();
        await pressButtons('Take photo', buttonName);

        await pressSystemBack();

        expect(screen.getByText('Photograph the whole scene')).toBeVisible();
    },
);

describe('when the guide is the first screen', () => {
    test('Back goes to the previous step after a resume', async () => {
        await renderApp(
            await createPhoneWithRecords({ currentStep: 'other_car' }),
        );

        await pressSystemBack();

        expect(screen.getByText('Photograph the whole scene')).toBeVisible();
    });

    test('Back asks before it leaves after a shortcut launch', async () => {
        const phone = createPhone();
        phone.shortcut.consumeLaunchAction.mockResolvedValueOnce(true);
        await renderApp(phone);

        await pressSystemBack();

        expect(getButton('Keep going')).toBeOnTheScreen();
    });
});
