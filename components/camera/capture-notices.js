import { use } from 'react';
import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import {
    StorageTimeoutError,
    StorageWriteError,
} from '../../lib/domain/errors';
import { isCapturing } from '../../lib/domain/record';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { useAppStore } from '../../lib/store/store-context';
import { Notice } from '../design-system/notice';
import { useRecord } from '../navigation/record-scope';
import { getSaveErrorTitle, LIMIT_TITLES } from '../photos/save-messages';
import { CaptureFailureContext } from './camera-scope';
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

    if (step === currentStep) {
        return '';
    }

    return isCapturing(currentRecord)
        ? `Return to "${label}" to take it again.`
        : `It was "${label}".`;
}

/** Shows a photo's write that failed after the camera closed. */
export function LateFailureNotice() {
    const [failure] = use(CaptureFailureContext);
    const record = useRecord();

    return (
        failure && (
            <Notice
                title={getFailureTitle(failure.error)}
                message={getFailureHint(failure, record, null)}
            />
        )
    );
}

/** One notice for the last photo's `failure` and for an unsaved record. */
export function CaptureNotice({ failure, currentStep }) {
    const record = useRecord();
    const recordSaveError = useAppStore(
        (state) => state.recordSaveErrors[record.id],
    );

    if (failure) {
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
