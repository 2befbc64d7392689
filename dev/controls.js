import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Simulated faults. They survive a reload, as they would a relaunch. */
export const useFaults = create(
    persist(
        () => ({
            isCameraDenied: false,
            isCameraBroken: false,
            isDiskFull: false,
            isReportFailing: false,
        }),
        {
            name: 'faults',
            storage: createJSONStorage(() => sessionStorage),
        },
    ),
);

export const useControls = create(() => ({
    /** Object URLs of the chosen files that the next shots return. */
    cameraPhotoUrls: [],
    /** The last thing that the app asked of the system. */
    systemRequest: null,
    launchCount: 0,
    isShortcutLaunch: false,
}));

export function showSystemRequest(label, value) {
    useControls.setState({
        systemRequest: { id: crypto.randomUUID(), label, value },
    });
}

export function relaunchApp({ isShortcutLaunch = false } = {}) {
    useControls.setState(({ launchCount }) => ({
        launchCount: launchCount + 1,
        isShortcutLaunch,
    }));
}

export function throwIfDiskFull(path) {
    if (useFaults.getState().isDiskFull) {
        throw new Error(`Cannot write ${path}: "Disk full" is on`);
    }
}
