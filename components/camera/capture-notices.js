import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import {
    MAX_PHOTOS_PER_RECORD,
    MAX_PHOTOS_PER_STEP,
} from '../../lib/domain/photos';
import { Notice } from '../design-system/notice';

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

export function CaptureFailureNotice({ failure, currentStep }) {
    const { label } = CAPTURE_STEPS[failure.step];

    return (
        <Notice
            isSolid
            title={
                failure.isCameraFailure
                    ? 'The camera took no photo — try again'
                    : 'Photo not saved — free some space'
            }
            message={
                failure.step !== currentStep &&
                `Return to "${label}" to take it again.`
            }
        />
    );
}
