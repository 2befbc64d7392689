import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { takeReportedErrors } from '../../test/fakes/error-reporter';
import { interceptStorageCalls } from '../../test/fakes/phone';
import { failReads } from '../../test/fakes/storage-faults';
import {
    advanceTimers,
    createPhone,
    createPhoneWithRecords,
    getButton,
    getStoredRecord,
    pressButtons,
    renderApp,
    renderFirstCaptureStep,
    returnToApp,
    triggerShortcut,
} from '../../test/render-app';
import { LAUNCH_TIMEOUT_MS } from '../use-initial-routes';

test('the splash screen is hidden once Home is shown', async () => {
    const phone = await renderApp();

    expect(phone.splashScreen.hide).toHaveBeenCalledTimes(1);
});

test('a failed read is retried on returning to the app', async () => {
    const phone = await createPhoneWithRecords({});
    const restoreReads = failReads(
        phone,
        `record:${getStoredRecord(phone).id}`,
    );

    await renderApp(phone);
    expect(screen.queryByText(/8 Jan 2027/)).toBeNull();

    restoreReads();
    await returnToApp();
    await advanceTimers();

    expect(getButton(/8 Jan 2027/)).toBeVisible();
});

test('the splash screen is not hidden while the launch state is loading', async () => {
    const phone = createPhone();

    interceptStorageCalls(phone, () => new Promise(() => {}));
    await renderApp(phone);

    expect(phone.splashScreen.hide).not.toHaveBeenCalled();
});

test('Home shows a notice when the records cannot be listed', async () => {
    const phone = await createPhoneWithRecords({});
    const error = new Error('EIO');

    jest.spyOn(phone.keyValueStorage, 'getAllKeys').mockRejectedValue(error);
    jest.spyOn(phone.fileStorage, 'listNames').mockRejectedValue(error);
    await renderApp(phone);
    await advanceTimers(LAUNCH_TIMEOUT_MS);

    expect(screen.getByText('Your records could not be opened')).toBeVisible();
});

test('the dialer is reachable when storage calls never settle', async () => {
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

    test('the recovery screen navigates to Home', async () => {
        await renderFailedScreen();

        await pressButtons('Back to Home');

        expect(getButton('I had an accident')).toBeVisible();
    });

    test('the shortcut opens the safety check of a new record', async () => {
        const { phone } = await renderFailedScreen();

        await triggerShortcut(phone);

        expect(screen.getByText('Is anyone hurt?')).toBeVisible();
    });

    test('the recovery screen reports a dialer that did not open', async () => {
        const { phone } = await renderFailedScreen();
        phone.linking.openURL.mockRejectedValue(new Error('No dialer'));

        await pressButtons('Emergency? Call 112');

        expect(screen.getByRole('alert')).toHaveTextContent(/dial 112 by hand/);
    });

    test('the recovery screen opens the dialer', async () => {
        const { phone } = await renderFailedScreen();

        await pressButtons('Emergency? Call 112');

        expect(phone.linking.openURL).toHaveBeenCalledWith('tel:112');
    });
});
