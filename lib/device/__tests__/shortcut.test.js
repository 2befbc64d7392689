import { File } from 'expo-file-system';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Platform } from 'react-native';
import { createShortcut } from '../shortcut';
import shortcutAction from '../shortcut-action.json';
import { resetFileSystem, throwDiskFullError } from './mock-file-system';

jest.mock('expo-crypto', () => ({
    randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-quick-actions', () => ({
    addListener: jest.fn(),
    setItems: jest.fn(),
}));

const quickActions = jest.requireMock('expo-quick-actions');
const actionListeners = new Set();

/** The action that a tap on the icon's menu would deliver. */
let launcherAction;

async function startProcess(launchAction) {
    quickActions.initial = launchAction;

    const shortcut = createShortcut();
    const isShortcutLaunch = await shortcut.consumeLaunchAction();

    await flushPromises();

    return { isShortcutLaunch, shortcut };
}

async function startSubscribedProcess() {
    const { shortcut } = await startProcess();
    const listener = jest.fn();

    return { listener, unsubscribe: shortcut.subscribe(listener) };
}

async function emitAction(action) {
    actionListeners.forEach((listener) => listener(action));
    await flushPromises();
}

async function activateApp() {
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    AppState.currentState = 'active';
    await handleChange('active');
}

beforeEach(() => {
    resetFileSystem();
    actionListeners.clear();
    launcherAction = shortcutAction;
    AppState.currentState = 'active';
    quickActions.setItems.mockReset().mockImplementation(async ([action]) => {
        launcherAction = action;
    });
    quickActions.addListener.mockImplementation((listener) => {
        actionListeners.add(listener);

        return { remove: () => actionListeners.delete(listener) };
    });
});

describe('consumeLaunchAction', () => {
    test.each([
        [true, 'the shortcut', shortcutAction],
        [false, 'the app icon', undefined],
        [false, 'an unknown action', { id: 'unknown' }],
    ])('resolves with %p after %s', async (expected, origin, launchAction) => {
        const { isShortcutLaunch } = await startProcess(launchAction);

        expect(isShortcutLaunch).toBe(expected);
    });

    test('resolves with false on the second call', async () => {
        const { shortcut } = await startProcess(launcherAction);

        expect(await shortcut.consumeLaunchAction()).toBe(false);
    });
});

describe('subscribe', () => {
    test('reports every tap', async () => {
        const { listener } = await startSubscribedProcess();

        await emitAction(launcherAction);
        await emitAction(launcherAction);

        expect(listener).toHaveBeenCalledTimes(2);
    });

    test('ignores an unknown action', async () => {
        const { listener } = await startSubscribedProcess();

        await emitAction({ id: 'unknown' });

        expect(listener).not.toHaveBeenCalled();
    });

    test('returns the unsubscribe function', async () => {
        const { listener, unsubscribe } = await startSubscribedProcess();

        unsubscribe();
        await emitAction(launcherAction);

        expect(listener).not.toHaveBeenCalled();
    });
});

if (Platform.OS === 'ios') {
    test('does not duplicate the static shortcut', async () => {
        await startProcess();

        expect(quickActions.setItems).not.toHaveBeenCalled();
    });
}

if (Platform.OS === 'android') {
    describe('registration', () => {
        const expectedAction = {
            ...shortcutAction,
            params: { token: expect.any(String) },
        };

        test('happens at launch', async () => {
            await startProcess();

            expect(launcherAction).toEqual(expectedAction);
        });

        test('does not happen in the background', async () => {
            AppState.currentState = 'background';

            await startProcess();

            expect(quickActions.setItems).not.toHaveBeenCalled();
        });

        test('is retried when the app becomes active', async () => {
            quickActions.setItems.mockRejectedValueOnce(new Error());
            await startProcess();

            await activateApp();

            expect(launcherAction).toEqual(expectedAction);
        });
    });

    describe('replay detection', () => {
        let tappedAction;

        async function isLaunchAccepted(launchAction) {
            return (await startProcess(launchAction)).isShortcutLaunch;
        }

        beforeEach(async () => {
            await startProcess();
            tappedAction = launcherAction;
        });

        test('ignores a replayed launch intent', async () => {
            await startProcess(tappedAction);

            expect(await isLaunchAccepted(tappedAction)).toBe(false);
        });

        test('ignores the replay of a tap made while the app was open', async () => {
            await startSubscribedProcess();
            await emitAction(tappedAction);

            expect(await isLaunchAccepted(tappedAction)).toBe(false);
        });

        test('ignores a replay that follows a later tap', async () => {
            await startProcess(tappedAction);
            await startProcess(launcherAction);

            expect(await isLaunchAccepted(tappedAction)).toBe(false);
        });

        test('accepts the next tap', async () => {
            await startProcess(tappedAction);

            expect(await isLaunchAccepted(launcherAction)).toBe(true);
        });

        test('accepts the next tap when the rotation failed', async () => {
            quickActions.setItems.mockRejectedValue(new Error());
            await startProcess(tappedAction);

            expect(await isLaunchAccepted(tappedAction)).toBe(true);
        });

        test('does not wait for the rotation', async () => {
            quickActions.setItems.mockReturnValue(new Promise(() => {}));

            expect(await isLaunchAccepted(tappedAction)).toBe(true);
        });

        test('accepts a tap when the disk is full', async () => {
            jest.spyOn(File.prototype, 'write').mockImplementationOnce(
                throwDiskFullError,
            );

            expect(await isLaunchAccepted(tappedAction)).toBe(true);
        });
    });
}
