import { useRoute } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { use, useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { getDraftKey } from '../../lib/domain/draft';
import {
    StoreContext,
    useActions,
    useAppStore,
} from '../../lib/store/store-context';

// A write for each keystroke would make the keystroke 50% slower.
export const DRAFT_WRITE_DELAY_MS = 500;

/** The DraftTarget of the route. `itemId` replaces the route's. */
export function useDraftTarget(itemId) {
    const { name, params } = useRoute();

    return {
        editorName: name,
        recordId: params?.recordId ?? null,
        itemId: itemId ?? params?.itemId ?? null,
    };
}

/** A write causes no render, unless `hasWriteFailed` changes. */
export function useDraft(target, title) {
    const store = use(StoreContext);
    const { discardDraft, saveDraft } = useActions();
    const pendingChangesRef = useRef(null);
    const hasWriteFailed = useAppStore(
        ({ draftSaveErrors }) => getDraftKey(target) in draftSaveErrors,
    );

    function readChanges() {
        const draft = store.getState().drafts[getDraftKey(target)];

        return draft?.values.changes ?? [];
    }

    function writeChanges(changes) {
        pendingChangesRef.current = null;

        if (isEqual(changes, readChanges())) {
            return;
        }

        if (changes.length > 0) {
            saveDraft(target, { title, changes });
        } else {
            discardDraft(target);
        }
    }

    function flushChanges() {
        if (pendingChangesRef.current !== null) {
            writeChanges(pendingChangesRef.current);
        }
    }

    /** Throttled, not debounced, so that continuous typing is also written. */
    function scheduleChanges(changes) {
        if (pendingChangesRef.current === null) {
            setTimeout(flushChanges, DRAFT_WRITE_DELAY_MS);
        }

        pendingChangesRef.current = changes;
    }

    const handleInterruption = useEffectEvent(flushChanges);

    // Timers stop in the background, where the system can end the process.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', () =>
            handleInterruption(),
        );

        return () => {
            subscription.remove();
            handleInterruption();
        };
    }, []);

    return { hasWriteFailed, readChanges, scheduleChanges, writeChanges };
}
