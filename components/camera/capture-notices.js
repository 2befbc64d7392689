import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import {
    StorageTimeoutError,
    StorageWriteError,
} from '../../lib/domain/errors';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { useAppStore } from '../../lib/store/store-context';
import { Notice } from '../design-system/notice';
import { useRecord } from '../navigation/record-scope';
import { getSaveErrorTitle, LIMIT_TITLES } from '../photos/save-messages';
import { isCameraFailure } from './use-photo-capture';

export function LimitNotice({ limit }) {
    return (
        <Notice
            tone="accent"
            title={LIMIT_TITLES[limit]}
            message="Delete one to take another."
        />
    );
}

function getFailureTitle(error) {
    if (isCameraFailure(error)) {
        return 'The camera took no photo — try again';
    }

    if (error instanceof StorageTimeoutError) {
        return 'Photo not saved yet — storage is slow';
    }

    return getSaveErrorTitle(error);
}

function getFailureHint({ error, recordId, step }, currentRecord, currentStep) {
    const { label } = CAPTURE_STEPS[step];

    if (recordId !== currentRecord.id) {
        return `It was "${label}" in your previous record.`;
    }

    if (error instanceof StorageTimeoutError) {
        return 'It appears once it is saved.';
    }

    return step === currentStep ? '' : `Return to "${label}" to take it again.`;
}

function isSavedAfterTimeout(records, { error, recordId, step, capturedAt }) {
    return (
        error instanceof StorageTimeoutError &&
        records[recordId]?.photos.some(
            (photo) => photo.step === step && photo.capturedAt === capturedAt,
        )
    );
}

/** One notice for the last photo's `failure` and for an unsaved record. */
export function CaptureNotice({ failure, currentStep }) {
    const record = useRecord();
    const recordSaveError = useAppStore(
        (state) => state.recordSaveErrors[record.id],
    );
    const isPhotoUnsaved = useAppStore(
        ({ records }) =>
            failure !== null && !isSavedAfterTimeout(records, failure),
    );

    if (isPhotoUnsaved) {
        const sentences = [
            getFailureHint(failure, record, currentStep),
            recordSaveError &&
                'This record is not saved yet either, so keep Scenekeep open.',
        ];

        return (
            <Notice
                isSolid
                title={getFailureTitle(failure.error)}
                message={joinNonEmpty(sentences, ' ')}
            />
        );
    }

    return (
        recordSaveError && (
            <Notice
                isSolid
                title="This record is not saved yet"
                message={
                    recordSaveError instanceof StorageWriteError
                        ? 'Free some space without closing Scenekeep.'
                        : 'Keep Scenekeep open until it is saved.'
                }
            />
        )
    );
}
