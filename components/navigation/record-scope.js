import {
    useIsFocused,
    useNavigation,
    useRoute,
} from '@react-navigation/native';
import { createContext, use, useCallback, useDeferredValue } from 'react';
import { useAppStore } from '../../lib/store/store-context';
import { useRetainedValue } from './use-retained-value';

const RecordContext = createContext(undefined);

/** Provides the record that a route's recordId param names. */
export function RecordScope({ recordId, children }) {
    const record = useAppStore((state) => state.records[recordId]);
    // A covered screen renders afterwards, so it cannot delay a new thumbnail.
    const deferredRecord = useDeferredValue(record);
    const displayedRecord = useIsFocused() ? record : deferredRecord;

    return (
        <RecordContext value={useRetainedValue(displayedRecord)}>
            {children}
        </RecordContext>
    );
}

export function useRecord() {
    return use(RecordContext);
}

/** The item of record[listName] that the route's itemId param names, if any. */
export function useRecordItem(listName) {
    const { itemId } = useRoute().params;

    return useRetainedValue(
        useRecord()[listName].find(({ id }) => id === itemId),
    );
}

/** Returns a function that opens another screen of the same record. */
export function useOpenRecordScreen() {
    const navigation = useNavigation();
    const { recordId } = useRoute().params;

    return useCallback(
        (routeName, params) =>
            navigation.navigate(routeName, { recordId, ...params }),
        [navigation, recordId],
    );
}
