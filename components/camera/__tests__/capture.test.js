import { screen, userEvent } from '@testing-library/react-native';
import { IDLE_DELAY_MS } from '../../../lib/store/report-copy-scheduler';
import { deferNextCall } from '../../../test/deferred-call';
import { listFilePaths } from '../../../test/fakes/disk';
import { repeatStep } from '../../../test/launch-store';
import {
    advanceTimers,
    createPhoneWithRecords,
    getButton,
    getStoredRecord,
    pressButtons,
    queryThumbnails,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
} from '../../../test/render-app';

test('the fourth tap from Home saves a photo', async () => {
    const phone = await renderApp();

    await pressButtons(
        'I had an accident',
        'No',
        "Yes, I'm safe",
        'Take photo',
    );

    expect(getStoredRecord(phone).photos).toHaveLength(1);
});

test('a haptic tick confirms a saved photo', async () => {
    const phone = await renderFirstCaptureStep();

    await pressButtons('Take photo');

    expect(phone.haptics.playTick).toHaveBeenCalledTimes(1);
});

test('the thumbnail appears only once the photo file is in its record', async () => {
    const phone = await renderFirstCaptureStep();
    const resumeMove = deferNextCall(phone.fileStorage, 'move');

    await pressButtons('Take photo');
    const countBeforeMove = queryThumbnails().length;
    resumeMove();
    await advanceTimers();

    expect(countBeforeMove).toBe(0);
    expect(queryThumbnails()).toHaveLength(1);
});

test('capturedAt is the time of the shutter press', async () => {
    const phone = await renderFirstCaptureStep();
    const resumeCapture = deferNextCall(phone.imageResizer, 'saveJpeg');

    await pressButtons('Take photo');
    phone.clock.advanceSeconds(5);
    resumeCapture();
    await advanceTimers();

    expect(getStoredRecord(phone).photos[0].offsetSeconds).toBe(0);
});

test('Next during a save keeps the photo under the step where it was taken', async () => {
    const phone = await renderFirstCaptureStep();
    const resumeSave = deferNextCall(phone.imageResizer, 'saveJpeg');

    await pressButtons('Take photo', 'Next');
    resumeSave();
    await advanceTimers();

    expect(getStoredRecord(phone)).toMatchObject({
        currentStep: 'other_car',
        photos: [{ step: 'scene_wide' }],
    });
});

test('finishing during a save waits for the photo', async () => {
    const phone = await renderFirstCaptureStep();
    const resumeSave = deferNextCall(phone.imageResizer, 'saveJpeg');

    await pressButtons('Take photo', 'Finish now', 'Finish now');
    resumeSave();
    await advanceTimers();

    expect(screen.getByText('1 photo saved')).toBeVisible();
});

test("Back during a save cancels the last step's Next", async () => {
    const phone = await renderApp(
        await createPhoneWithRecords({ currentStep: 'road_signals' }),
    );
    const resumeSave = deferNextCall(phone.imageResizer, 'saveJpeg');

    await pressButtons('Take photo', 'Next', 'Back');
    resumeSave();
    await advanceTimers();

    expect(getStoredRecord(phone).currentStep).toBe('damage');
});

test('one camera view serves every step', async () => {
    const phone = await renderFirstCaptureStep();

    await pressButtons('Take photo', 'Next', 'Skip', 'Back');

    expect(phone.camera.startPreview).toHaveBeenCalledTimes(1);
});

test('the torch stays on across steps', async () => {
    await renderFirstCaptureStep();

    await userEvent.press(screen.getByRole('switch', { name: 'Light' }));
    await pressButtons('Skip');

    expect(screen.getByTestId('viewfinder')).toHaveProp('isTorchOn', true);
});

test('the display stays awake', async () => {
    await renderFirstCaptureStep();

    expect(screen.getByTestId('keep-awake')).toBeOnTheScreen();
});

test('"Add more photos" saves under the extra step', async () => {
    await renderRecordDetail();

    await pressButtons('Add more photos', 'Take photo', 'Done');

    expect(getButton('Extra photo')).toHaveTextContent(
        /\+24:00:00 after accident.*added later/,
    );
});

test('at a limit, the shutter is disabled and the screen says why', async () => {
    await renderApp(
        await createPhoneWithRecords({
            steps: repeatStep('damage', 20),
            currentStep: 'damage',
        }),
    );

    expect(getButton('Add another')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/limit of 20 photos/);
});

test.each([
    ['open', 0, []],
    ['closed', 1, ['Finish now', 'Finish now']],
])(
    'with the camera %s, idle time creates %d report copies',
    async (_, expectedCount, buttonNames) => {
        const phone = await renderFirstCaptureStep();

        await pressButtons('Take photo', ...buttonNames);
        await advanceTimers(IDLE_DELAY_MS);

        expect(
            listFilePaths(phone.disk).filter((path) =>
                path.includes('reduced-'),
            ),
        ).toHaveLength(expectedCount);
    },
);
