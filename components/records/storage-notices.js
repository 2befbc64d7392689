import { formatCount } from '../../lib/domain/text-format';
import { useAppStore } from '../../lib/store/store-context';
import { Notice } from '../design-system/notice';

const UNREADABLE_MESSAGE =
    'Nothing was deleted. Restart or update Scenekeep to try again.';

export function UnsavedProgressNotice() {
    const hasUnsavedProgress = useAppStore((state) => state.hasUnsavedProgress);

    return (
        hasUnsavedProgress && (
            <Notice
                title="Your latest answers are not saved yet"
                message="Free some space without closing Scenekeep. They are saved when you come back."
            />
        )
    );
}

export function UnreadableRecordsNotice() {
    const hasFailed = useAppStore((state) => state.loadStatus === 'failed');
    const count = useAppStore((state) => state.unreadableRecordCount);

    if (!hasFailed && count === 0) {
        return null;
    }

    const subject = hasFailed ? 'Your records' : formatCount(count, 'record');

    return (
        <Notice
            tone="accent"
            title={`${subject} could not be opened`}
            message={UNREADABLE_MESSAGE}
        />
    );
}

export function UnreadablePreferencesNotice() {
    const isUnreadable = useAppStore((state) => state.hasUnreadablePreferences);

    return (
        isUnreadable && (
            <Notice
                tone="accent"
                title="Your saved details or settings could not be opened"
                message={UNREADABLE_MESSAGE}
            />
        )
    );
}
