import { StorageWriteError } from '../../lib/domain/errors';
import { formatCount } from '../../lib/domain/text-format';
import { useAppStore } from '../../lib/store/store-context';
import { Notice } from '../design-system/notice';
import {
    READ_FAILURE_MESSAGES,
    RetryReadsButton,
} from '../forms/read-failures';

export function UnsavedProgressNotice() {
    const errors = Object.values(
        useAppStore((state) => state.recordSaveErrors),
    );
    const isDiskFull = errors.some(
        (error) => error instanceof StorageWriteError,
    );

    return (
        errors.length > 0 && (
            <Notice
                title="Your latest answers are not saved yet"
                message={
                    isDiskFull
                        ? 'Free some space without closing Scenekeep. They are saved when you come back.'
                        : 'Keep Scenekeep open. It will try to save them again.'
                }
            />
        )
    );
}

function ReadFailureNotice({
    subject,
    readStatus,
    message = READ_FAILURE_MESSAGES[readStatus],
}) {
    return (
        Boolean(message) && (
            <>
                <Notice
                    tone="accent"
                    title={`${subject} could not be opened`}
                    message={message}
                />
                {readStatus === 'read_failed' && (
                    <RetryReadsButton variant="secondary" size="small" />
                )}
            </>
        )
    );
}

export function UnreadableRecordsNotice() {
    const hasFailed = useAppStore((state) => state.loadStatus === 'failed');
    const entries = useAppStore((state) => state.unrecoverableRecords);

    if (hasFailed) {
        return (
            <ReadFailureNotice
                subject="Your records"
                readStatus="read_failed"
            />
        );
    }

    if (entries.length === 0) {
        return null;
    }

    const { reason } =
        entries.find((entry) => entry.reason === 'read_failed') ?? entries[0];

    return (
        <ReadFailureNotice
            subject={formatCount(entries.length, 'record')}
            readStatus={reason}
            message={
                reason === 'damaged'
                    ? 'Nothing was deleted. Other records are not affected.'
                    : undefined
            }
        />
    );
}

export function UnreadablePreferencesNotices() {
    const profileStatus = useAppStore((state) => state.profileStatus);
    const settingsStatus = useAppStore((state) => state.settingsStatus);

    return (
        <>
            <ReadFailureNotice
                subject="Your emergency number"
                readStatus={settingsStatus}
            />
            <ReadFailureNotice
                subject="Your vehicle and policy"
                readStatus={profileStatus}
            />
        </>
    );
}
