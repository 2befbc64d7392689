import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { sortNewestFirst } from '../domain/record';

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
        useShallow((state) =>
            sortNewestFirst(
                Object.values(state.records).filter(
                    (record) => record.isPractice === isPractice,
                ),
            ),
        ),
    );
}
