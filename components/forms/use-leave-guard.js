import {
    useNavigation,
    usePreventRemove,
    useRoute,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back any navigation that would discard unsaved changes. */
export function useLeaveGuard(hasUnsavedChanges) {
    const navigation = useNavigation();
    const route = useRoute();
    const hasLeftRef = useRef(false);
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasUnsavedChanges, ({ data }) => {
        if (hasLeftRef.current) {
            navigation.dispatch(data.action);

            return;
        }

        // The icon shortcut can have opened the guide on top of this form.
        if (!navigation.isFocused()) {
            navigation.popTo(route.name, route.params);
        }

        setBlockedAction(data.action);
    });

    function leaveForm() {
        hasLeftRef.current = true;
        navigation.goBack();
    }

    return {
        isBlocking: blockedAction !== null,
        hasLeft: () => hasLeftRef.current,
        leaveForm,
        discardChanges: () => navigation.dispatch(blockedAction),
        keepEditing: () => setBlockedAction(null),
    };
}
