import { addListener, initial } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { registerAndroidShortcut } from './android-shortcut';
import shortcutAction from './shortcut-action.json';

export function createShortcut() {
    // iOS declares the shortcut in Info.plist and never replays it.
    const androidShortcut =
        Platform.OS === 'android' ? registerAndroidShortcut() : null;
    let pendingLaunchAction = initial;

    async function consumeLaunchAction() {
        const action = pendingLaunchAction;

        pendingLaunchAction = null;

        if (
            action?.id !== shortcutAction.id ||
            androidShortcut?.isReplay(action)
        ) {
            return false;
        }

        androidShortcut?.markUsed(action);

        return true;
    }

    function subscribe(listener) {
        const subscription = addListener((action) => {
            if (action.id === shortcutAction.id) {
                listener();
                androidShortcut?.markUsed(action);
            }
        });

        return () => subscription.remove();
    }

    return { consumeLaunchAction, subscribe };
}
