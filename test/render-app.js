import {
    act,
    fireEvent,
    render,
    screen,
    userEvent,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../app/app';
import { DOUBLE_TAP_MS } from '../components/design-system/theme';
import { readStoredRecords } from './fakes/disk';
import { createFakePhone } from './fakes/phone';
import { createFakeScreenServices } from './fakes/screen-services';
import { launchStore } from './launch-store';

const appStateListeners = new Set();

beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(AppState, 'addEventListener').mockImplementation(
        (_, listener) => {
            appStateListeners.add(listener);

            return { remove: () => appStateListeners.delete(listener) };
        },
    );
});

export function createPhone() {
    return { ...createFakePhone(), ...createFakeScreenServices() };
}

export function advanceTimers(milliseconds = DOUBLE_TAP_MS) {
    return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Renders the whole app, with its real navigator and store, on `phone`. */
export async function renderApp(phone = createPhone()) {
    render(<App services={phone} />);
    await advanceTimers(0);
    await advanceTimers();

    return phone;
}

export function relaunchApp(phone) {
    screen.unmount();

    return renderApp(phone);
}

export function getButton(name) {
    return screen.getByRole('button', { name });
}

/** Presses each button in turn, slower than a double tap. */
export async function pressButtons(...names) {
    for (const name of names) {
        await userEvent.press(getButton(name));
        await advanceTimers();
    }
}

/** Three presses: two in the same frame, and one 100 ms later. */
export async function pressRepeatedly(name) {
    const button = getButton(name);

    act(() => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await advanceTimers(100);
    screen
        .queryAllByRole('button', { name })
        .forEach((element) => fireEvent.press(element));
    await advanceTimers();
}

export async function chooseOptions(...names) {
    for (const name of names) {
        await userEvent.press(screen.getByRole('radio', { name }));
    }
}

export async function fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        await userEvent.paste(screen.getByLabelText(label), value);
    }
}

export async function saveForm(openingButtonName, valuesByLabel) {
    await pressButtons(openingButtonName);
    await fillFields(valuesByLabel);
    await pressButtons('Save');
}

function setAppState(state) {
    return act(async () =>
        appStateListeners.forEach((listener) => listener(state)),
    );
}

export function sendAppToBackground() {
    return setAppState('background');
}

/** The system ends the process while the app is in the background. */
export async function relaunchFromBackground(phone) {
    await sendAppToBackground();
    await relaunchApp(phone);
}

export function returnToApp() {
    return setAppState('active');
}

export async function triggerShortcut(phone) {
    await act(async () => phone.shortcut.triggerAction());
    await advanceTimers();
}

export function queryThumbnails() {
    return screen.queryAllByLabelText(/^View photo/);
}

/** The only record in storage. */
export function getStoredRecord(phone) {
    const records = readStoredRecords(phone.disk);

    expect(records).toHaveLength(1);

    return records[0];
}

export async function renderFirstCaptureStep(phone) {
    const renderedPhone = await renderApp(phone);

    await pressButtons('I had an accident', 'No', "Yes, I'm safe");

    return renderedPhone;
}

/** `recordOptions` are those of launchStore's addRecord. */
export async function createPhoneWithRecords(...recordOptions) {
    const phone = createPhone();
    const { addRecord } = await launchStore(phone);

    for (const options of recordOptions) {
        await addRecord(options);
        phone.clock.advanceSeconds(24 * 3600);
    }

    return phone;
}

export async function renderRecordDetail(recordOptions = {}) {
    const phone = await renderApp(await createPhoneWithRecords(recordOptions));

    await pressButtons(/8 Jan 2027/);

    return phone;
}

export async function renderReportPreview(recordOptions) {
    const phone = await renderRecordDetail(recordOptions);

    await pressButtons('Preview report');

    return phone;
}

export function getTexts(pattern) {
    return screen.getAllByText(pattern).map(({ props }) => props.children);
}
