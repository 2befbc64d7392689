import { useState } from 'react';
import { SAFETY_STEP } from '../../lib/domain/capture-steps';
import { getElapsedSeconds } from '../../lib/domain/offsets';
import { isCapturing } from '../../lib/domain/record';
import { useServices } from '../../lib/store/services-context';
import { useRecord } from '../navigation/record-scope';
import { useAppForeground } from '../navigation/use-app-foreground';
import { CaptureStep } from './capture-step';
import { GuideFinished } from './guide-finished';
import { ResumeBanner } from './resume-banner';
import { SafetyCheck } from './safety-check';
import { useTapLock } from './use-tap-lock';

const STALE_GUIDE_SECONDS = 3600;

/** The record's currentStep, not the navigator, decides what the guide shows. */
export function GuideScreen({ route }) {
    const { clock } = useServices();
    const record = useRecord();
    const isLocked = useTapLock(record.currentStep);
    const [isResumed, setIsResumed] = useState(Boolean(route.params.isResumed));

    // An old record must not receive a new accident's photos unnoticed.
    useAppForeground(() => {
        const ageSeconds = getElapsedSeconds(
            record.createdAt,
            clock.getTimestamp(),
        );

        if (Math.abs(ageSeconds) > STALE_GUIDE_SECONDS) {
            setIsResumed(true);
        }
    });

    if (!isCapturing(record)) {
        return <GuideFinished isLocked={isLocked} />;
    }

    const banner = isResumed && (
        <ResumeBanner onDismiss={() => setIsResumed(false)} />
    );

    return record.currentStep === SAFETY_STEP ? (
        <SafetyCheck banner={banner} />
    ) : (
        <CaptureStep banner={banner} isLocked={isLocked} />
    );
}
