import { loadAsync } from 'expo-font';
import pTimeout from 'p-timeout';
import { use, useEffect, useState } from 'react';
import { FONT_ASSETS } from '../components/design-system/fonts';
import {
    getGuideRoutes,
    HOME_ROUTE,
} from '../components/navigation/open-guide';
import { yieldToEventLoop } from '../lib/domain/event-loop';
import { selectOpenRecord } from '../lib/store/selectors';
import { useServices } from '../lib/store/services-context';
import { StoreContext } from '../lib/store/store-context';

// The start button must appear even when a storage read never settles.
export const LAUNCH_TIMEOUT_MS = 3000;

async function getInitialRoutes(store, shortcut) {
    const { actions } = store.getState();

    if (await shortcut.consumeLaunchAction()) {
        const recordId = actions.startRecord({ isPractice: false });

        return getGuideRoutes({ recordId });
    }

    const openRecord = selectOpenRecord(store.getState());

    if (openRecord) {
        return getGuideRoutes({ recordId: openRecord.id, isResumed: true });
    }

    return [HOME_ROUTE];
}

async function waitUntilDrawn() {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    await yieldToEventLoop();
}

/** Directory listings are synchronous, so each stage would delay a pending frame. */
async function loadRecordsInStages({ loadRecentRecords, loadRemainingState }) {
    await waitUntilDrawn();
    await loadRecentRecords();
    await waitUntilDrawn();
    await loadRemainingState();
}

/** Returns null until the first screen can show. */
export function useInitialRoutes() {
    const store = use(StoreContext);
    const { shortcut, splashScreen } = useServices();
    const [initialRoutes, setInitialRoutes] = useState(null);

    useEffect(() => {
        async function launchApp() {
            // A font that fails to load falls back to the system font.
            const loading = Promise.allSettled([
                store.getState().actions.loadLaunchState(),
                loadAsync(FONT_ASSETS),
            ]);

            await pTimeout(loading, {
                milliseconds: LAUNCH_TIMEOUT_MS,
                message: false,
            });
            setInitialRoutes(await getInitialRoutes(store, shortcut));
        }

        launchApp();
    }, [shortcut, store]);

    useEffect(() => {
        if (initialRoutes !== null) {
            splashScreen.hide();
            loadRecordsInStages(store.getState().actions);
        }
    }, [initialRoutes, splashScreen, store]);

    return initialRoutes;
}
