import { getElapsedSeconds } from '../domain/offsets';
import { isEditableStatus } from '../domain/read-status';
import { createRecord, hasAnswersOrPhotos } from '../domain/record';
import { selectOpenRecord } from './selectors';

const REPEATED_START_SECONDS = 2;

function isRepeatedStart(record, { isPractice, createdAt }) {
    const ageSeconds = getElapsedSeconds(record.createdAt, createdAt);

    return (
        record.isPractice === isPractice &&
        !hasAnswersOrPhotos(record) &&
        Math.abs(ageSeconds) < REPEATED_START_SECONDS
    );
}

/** These actions are synchronous: a full disk must not block the dialer. */
export function createGuideActions({ services, store, writer }) {
    const { clock, crypto } = services;

    function finishGuide(recordId) {
        writer.reviseOptimistically(recordId, { currentStep: null });
    }

    /** Does not replace a myDetails that the user has edited since. */
    function copyProfileWhenLoaded({ id, myDetails }) {
        const unsubscribe = store.subscribe(({ profile, profileStatus }) => {
            if (!isEditableStatus(profileStatus)) {
                return;
            }

            unsubscribe();

            if (profile && writer.findRecord(id)?.myDetails === myDetails) {
                writer.reviseOptimistically(id, { myDetails: profile });
            }
        });
    }

    /** Returns the record's id, which is the same one for a double tap. */
    function startRecord({ isPractice }) {
        const state = store.getState();
        const createdAt = clock.getTimestamp();
        const openRecord = selectOpenRecord(state);

        if (openRecord) {
            if (isRepeatedStart(openRecord, { isPractice, createdAt })) {
                return openRecord.id;
            }

            finishGuide(openRecord.id);
        }

        const record = createRecord({
            id: crypto.createId(),
            isPractice,
            createdAt,
            utcOffsetMinutes: clock.getUtcOffsetMinutes(),
            profile: state.profile,
        });

        writer.publishOptimistically(record);

        if (!isEditableStatus(state.profileStatus)) {
            copyProfileWhenLoaded(record);
        }

        return record.id;
    }

    function answerSafetyCheck(recordId, answers) {
        const { safety } = writer.getRecord(recordId);

        writer.reviseOptimistically(recordId, {
            safety: { ...safety, ...answers },
        });
    }

    function setCurrentStep(recordId, currentStep) {
        writer.reviseOptimistically(recordId, { currentStep });
    }

    return { answerSafetyCheck, finishGuide, setCurrentStep, startRecord };
}
