import { SAFETY_STEP } from '../../lib/domain/capture-steps';
import { isCapturing } from '../../lib/domain/record';
import { useResumeBanner } from '../camera/use-resume-banner';
import { useRecord } from '../navigation/record-scope';
import { CaptureStep } from './capture-step';
import { GuideFinished } from './guide-finished';
import { SafetyCheck } from './safety-check';

/** The record's currentStep, not the navigator, decides what the guide shows. */
export function GuideScreen({ route }) {
    const record = useRecord();
    const resumeBanner = useResumeBanner(route.params.isResumed);

    if (!isCapturing(record)) {
        return <GuideFinished />;
    }

    return record.currentStep === SAFETY_STEP ? (
        <SafetyCheck resumeBanner={resumeBanner} />
    ) : (
        <CaptureStep resumeBanner={resumeBanner} />
    );
}
