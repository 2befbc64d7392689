import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { readStoredRecords } from '../../test/fakes/disk';
import { takeReportedErrors } from '../../test/fakes/error-reporter';
import { interceptStorageCalls } from '../../test/fakes/phone';
import {
    advanceTimers,
    createPhone,
    createPhoneWithRecords,
    fillFields,
    getButton,
    getStoredRecord,
    pressButtons,
    renderApp,
    renderFirstCaptureStep,
    renderRecordDetail,
} from '../../test/render-app';
import { LAUNCH_TIMEOUT_MS } from '../use-initial-routes';

async function triggerShortcut(phone) {
    act(() => phone.shortcut.triggerAction());
    await advanceTimers();
}

describe('the icon shortcut, while the app is open', () => {
    test('ends a practice run and starts a real record', async () => {
        const phone = await renderApp();

        await pressButtons('Practice run');
        await triggerShortcut(phone);

        expect(screen.queryByText('Practice')).toBeNull();
        expect(readStoredRecords(phone.disk)).toMatchObject([
            { isPractice: true, status: 'needs_details' },
            { isPractice: false, status: 'capturing' },
        ]);
    });

    test('creates one record when it fires twice', async () => {
        const phone = await renderApp();

        await triggerShortcut(phone);
        await triggerShortcut(phone);

        expect(readStoredRecords(phone.disk)).toHaveLength(1);
    });

    test('does not discard the text of an open editor', async () => {
        const phone = await renderRecordDetail();

        await pressButtons('Add notes');
        await fillFields({ Notes: 'Wet road' });
        await triggerShortcut(phone);
        await pressButtons(
            'Close',
            'Finish now',
            'Done for now',
            'Keep editing',
        );

        expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wet road');
    });
});

test('the dialer is reachable when storage never answers', async () => {
    const phone = createPhone();

    interceptStorageCalls(phone, () => new Promise(() => {}));
    await renderApp(phone);
    await advanceTimers(LAUNCH_TIMEOUT_MS);
    await pressButtons('I had an accident', 'Yes', 'Call emergency services');

    expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
});

test('photos load from the new location after the data directory moves', async () => {
    const phone = await createPhoneWithRecords({ steps: ['damage'] });

    phone.disk.rootUri = 'file:///container-b';
    await renderApp(phone);

    expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(
        `file:///container-b/${getStoredRecord(phone).photos[0].filePath}`,
    );
    expect([...phone.disk.keyValues].join()).not.toContain('file:');
});

describe('after a render error', () => {
    async function renderFailedScreen() {
        const phone = createPhone();

        // React logs every error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementationOnce(() => {});
        phone.KeepAwake = () => {
            throw new Error('Render failed');
        };

        await renderFirstCaptureStep(phone);

        return { phone, reportedErrors: takeReportedErrors() };
    }

    test('the error is reported', async () => {
        const { reportedErrors } = await renderFailedScreen();

        expect(reportedErrors).toEqual([new Error('Render failed')]);
    });

    test('the recovery screen leads back to Home', async () => {
        await renderFailedScreen();

        await pressButtons('Back to Home');

        expect(getButton('I had an accident')).toBeVisible();
    });

    test('the recovery screen opens the dialer', async () => {
        const { phone } = await renderFailedScreen();

        await pressButtons('Emergency? Call 112');

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });
});
