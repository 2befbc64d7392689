import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import {
    StorageTimeoutError,
    StorageWriteError,
} from '../../lib/domain/errors';
import {
    MAX_PHOTOS_PER_RECORD,
    MAX_PHOTOS_PER_STEP,
} from '../../lib/domain/photos';
import { joinNonEmpty } from '../../lib/domain/text-format';
import { useAppStore } from '../../lib/store/store-context';
import { Notice } from '../design-system/notice';
import { useRecord } from '../navigation/record-scope';
import { isCameraFailure } from './use-photo-capture';

const LIMIT_TITLES = {
    step: `This step has its limit of ${MAX_PHOTOS_PER_STEP} photos`,
    record: `This record has its limit of ${MAX_PHOTOS_PER_RECORD} photos`,
};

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

    if (error instanceof StorageWriteError) {
        return 'Photo not saved — free some space';
    }

    if (error instanceof StorageTimeoutError) {
        return 'Photo not saved yet — storage is slow';
    }

    return 'Photo not saved — try again';
}

function getFailureHint({ error, step }, currentStep) {
    if (error instanceof StorageTimeoutError) {
        return 'It appears once it is saved.';
    }

    return step === currentStep
        ? ''
        : `Return to "${CAPTURE_STEPS[step].label}" to take it again.`;
}

function isSavedAfterTimeout(record, { error, step, capturedAt }) {
    return (
        error instanceof StorageTimeoutError &&
        record.photos.some(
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

    if (failure && !isSavedAfterTimeout(record, failure)) {
        const sentences = [
            getFailureHint(failure, currentStep),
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
