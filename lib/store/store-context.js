import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { selectRecentRecords, selectRecords } from './selectors';

export const StoreContext = createContext(null);

export function useAppStore(selector) {
    return useStore(use(StoreContext), selector);
}

export function useActions() {
    return useAppStore((state) => state.actions);
}

/** The real or the practice records, newest first. */
export function useRecords({ isPractice }) {
    return useAppStore(
        useShallow((state) => selectRecords(state, { isPractice })),
    );
}

/** Null while they load. They do not wait for the other records. */
export function useRecentRecords() {
    return useAppStore(
        useShallow((state) =>
            state.hasLoadedRecentRecords ? selectRecentRecords(state) : null,
        ),
    );
}

/** Keys of the drafts that can be opened: their record, if any, is loaded. */
export function useDraftKeys() {
    return useAppStore(
        useShallow(({ drafts, records }) =>
            Object.keys(drafts).filter((draftKey) => {
                const { recordId } = drafts[draftKey].target;

                return recordId === null || recordId in records;
            }),
        ),
    );
}
