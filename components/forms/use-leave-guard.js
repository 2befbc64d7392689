import {
    useFocusEffect,
    useNavigation,
    usePreventRemove,
} from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** Prevents going back while `hasUnsavedChanges`, until leaveForm is called. */
export function useLeaveGuard(hasUnsavedChanges) {
    const navigation = useNavigation();
    /** @type {['editing' | 'leave_requested' | 'leaving', Function]} */
    const [status, setStatus] = useState('editing');

    usePreventRemove(hasUnsavedChanges && status !== 'leaving', ({ data }) => {
        // The shortcut resets the stack. The draft keeps the changes.
        if (data.action.type === 'RESET') {
            navigation.dispatch(data.action);
        } else {
            setStatus('leave_requested');
        }
    });

    // A save can resolve while another screen is focused, which must stay open.
    useFocusEffect(
        useCallback(() => {
            if (status === 'leaving') {
                navigation.goBack();
            }
        }, [navigation, status]),
    );

    return {
        isLeaveRequested: status === 'leave_requested',
        keepEditing: () => setStatus('editing'),
        leaveForm: () => setStatus('leaving'),
    };
}
