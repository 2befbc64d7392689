import { useControls } from '../controls';

const listeners = new Set();

export function triggerShortcut() {
    listeners.forEach((listener) => listener());
}

export const shortcut = {
    async consumeLaunchAction() {
        const { isShortcutLaunch } = useControls.getState();

        useControls.setState({ isShortcutLaunch: false });

        return isShortcutLaunch;
    },

    subscribe(listener) {
        listeners.add(listener);

        return () => listeners.delete(listener);
    },
};
