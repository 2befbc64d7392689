import { screen } from '@testing-library/react-native';
import { GUIDE_STEPS } from '../../../lib/domain/capture-steps';
import { deferNextCall } from '../../../test/deferred-call';
import {
    advanceTimers,
    createPhone,
    createPhoneWithRecords,
    getStoredRecord,
    pressButtons,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
    saveForm,
} from '../../../test/render-app';

function callFromHelp() {
    return pressButtons('Help', 'Call emergency services');
}

describe('two taps open the dialer', () => {
    test.each(GUIDE_STEPS.slice(1))('from %s', async (currentStep) => {
        const phone = await renderApp(
            await createPhoneWithRecords({ currentStep }),
        );

        await callFromHelp();

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });

    test.each([
        ['extra-photo', ['Add more photos']],
        ['Retake', ['View photo: Damage', 'Retake', 'Retake photo']],
    ])('from the %s camera', async (_, buttonNames) => {
        const phone = await renderRecordDetail({ steps: ['damage'] });
        await pressButtons(...buttonNames);

        await callFromHelp();

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });

    test('with the camera denied and the disk full', async () => {
        const phone = createPhone();
        phone.camera.isGranted = false;
        phone.disk.isFull = true;
        await renderFirstCaptureStep(phone);

        await callFromHelp();

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });

    test('while a photo is being saved', async () => {
        const phone = await renderFirstCaptureStep();
        deferNextCall(phone.imageResizer, 'saveJpeg');
        await pressButtons('Take photo');

        await callFromHelp();

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });
});

test('a call from the guide sets callTapped', async () => {
    const phone = await renderFirstCaptureStep();

    await callFromHelp();

    expect(getStoredRecord(phone).safety.callTapped).toBe(true);
});

test('a call a day later does not set callTapped', async () => {
    const phone = await renderRecordDetail();
    await pressButtons('Add more photos');

    await callFromHelp();

    expect(getStoredRecord(phone).safety.callTapped).toBe(false);
});

test('says to dial by hand when the dialer does not open', async () => {
    const phone = await renderFirstCaptureStep();
    phone.linking.openURL.mockRejectedValue(new Error('No dialer'));

    await callFromHelp();

    expect(screen.getByRole('alert')).toHaveTextContent(/dial 112 by hand/);
});

test.each([
    ['Back to practice', 0],
    ['Real emergency? Open dialer', 1],
])(
    'in a practice run, %j opens the dialer %d times',
    async (buttonName, expectedCount) => {
        const phone = await renderApp(
            await createPhoneWithRecords({
                isPractice: true,
                currentStep: 'plate',
            }),
        );

        await callFromHelp();
        await pressButtons(buttonName);

        expect(phone.linking.openURL).toHaveBeenCalledTimes(expectedCount);
    },
);

test('opening an editor does not lose a photo that is being taken', async () => {
    const phone = await renderFirstCaptureStep();
    const resumeCapture = deferNextCall(phone.camera, 'takePicture');

    await pressButtons('Take photo', 'Help', 'Add a witness');
    resumeCapture();
    await advanceTimers();

    expect(getStoredRecord(phone).photos).toHaveLength(1);
});

test('an editor that cannot save still returns to the step', async () => {
    const phone = await renderFirstCaptureStep();
    phone.disk.isFull = true;

    await pressButtons('Help');
    await saveForm('Add a witness', { Name: 'Priya Nair' });
    await pressButtons('Go back and finish later');

    expect(screen.getByText('Photograph the whole scene')).toBeVisible();
});
