import { screen } from '@testing-library/react-native';
import { readStoredRecords } from '../../../test/fakes/disk';
import {
    getStoredRecord,
    pressButtons,
    relaunchApp,
    renderApp,
    renderFirstCaptureStep,
    returnToApp,
} from '../../../test/render-app';

test('"Keep going" leaves the record capturing', async () => {
    const phone = await renderFirstCaptureStep();

    await pressButtons('Finish now', 'Keep going');

    expect(getStoredRecord(phone).status).toBe('capturing');
});

test('a record with no answers and no photos can be discarded', async () => {
    const phone = await renderApp();

    await pressButtons('I had an accident', 'Close', 'Discard record');

    expect(screen.getByText('No records yet')).toBeVisible();
    expect(readStoredRecords(phone.disk)).toEqual([]);
});

test('a record with an answer has no "Discard record" button', async () => {
    await renderFirstCaptureStep();

    await pressButtons('Finish now');

    expect(screen.queryByText('Discard record')).toBeNull();
});

test('a relaunch resumes at the unfinished step, after skipped ones', async () => {
    const phone = await renderFirstCaptureStep();

    await pressButtons('Skip', 'Skip');
    await relaunchApp(phone);

    expect(screen.getByText("Photograph the other car's plate")).toBeVisible();
});

test('a resumed guide shows when it began', async () => {
    const phone = await renderFirstCaptureStep();

    await relaunchApp(phone);

    expect(screen.getByText('Started 8 Jan 2027')).toBeVisible();
    expect(screen.getByText('at 5:42 PM')).toBeVisible();
});

test('"Start a new record" replaces a resumed practice run with a real record', async () => {
    const phone = await renderApp();

    await pressButtons('Practice run');
    await relaunchApp(phone);
    await pressButtons('Start a new record');

    expect(readStoredRecords(phone.disk)).toMatchObject([
        { status: 'needs_details' },
        { isPractice: false, status: 'capturing' },
    ]);
});

test.each([
    [3600, 0],
    [3601, 1],
])(
    'returning after %d seconds shows %d resume banners',
    async (seconds, expectedCount) => {
        const phone = await renderFirstCaptureStep();

        phone.clock.advanceSeconds(seconds);
        await returnToApp();

        expect(screen.queryAllByText('Start a new record')).toHaveLength(
            expectedCount,
        );
    },
);
