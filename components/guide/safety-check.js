import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNextStep, SAFETY_STEP } from '../../lib/domain/capture-steps';
import { useActions } from '../../lib/store/store-context';
import { ResumeBanner } from '../camera/resume-banner';
import { IconButton } from '../design-system/icon-button';
import { Screen } from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { useAndroidBack } from '../design-system/use-android-back';
import { useEmergencyCall } from '../help/use-emergency-call';
import { PracticeBadge } from '../navigation/practice-marks';
import { useRecord } from '../navigation/record-scope';
import { EmergencyPrompt } from './emergency-prompt';
import { ExitSheet } from './exit-sheet';
import {
    InjuryPrompt,
    ReminderPrompt,
    SafePlacePrompt,
} from './safety-questions';

const PREVIOUS_PROMPTS = {
    emergency: 'injury',
    safePlace: 'injury',
    reminder: 'safePlace',
};

function getPromptAfterInjury(injured) {
    if (injured === null) {
        return 'injury';
    }

    return injured === 'no' ? 'safePlace' : 'emergency';
}

export function SafetyCheck({ resumeBanner }) {
    const insets = useSafeAreaInsets();
    const record = useRecord();
    const { answerSafetyCheck, finishGuide, setCurrentStep } = useActions();
    const call = useEmergencyCall();
    const [promptName, setPromptName] = useState(
        getPromptAfterInjury(record.safety.injured),
    );
    const [isExitSheetOpen, setIsExitSheetOpen] = useState(false);
    const isFirstPrompt = promptName === 'injury';

    function openPrompt(name) {
        resumeBanner.dismiss();
        setPromptName(name);
    }

    function handleBack() {
        if (isFirstPrompt) {
            setIsExitSheetOpen(true);
        } else {
            openPrompt(PREVIOUS_PROMPTS[promptName]);
        }
    }

    function handleInjuryAnswer(injured) {
        answerSafetyCheck(record.id, { injured, safePlace: null });
        openPrompt(getPromptAfterInjury(injured));
    }

    function handleSafePlaceAnswer(safePlace) {
        answerSafetyCheck(record.id, { safePlace });

        if (safePlace) {
            handleContinue();
        } else {
            openPrompt('reminder');
        }
    }

    function handleCall() {
        resumeBanner.dismiss();
        call.startCall();
    }

    function handleContinue() {
        resumeBanner.dismiss();
        setCurrentStep(record.id, getNextStep(SAFETY_STEP));
    }

    useAndroidBack(handleBack);

    const exitSheet = isExitSheetOpen && (
        <ExitSheet
            onFinish={() => finishGuide(record.id)}
            onCancel={() => setIsExitSheetOpen(false)}
        />
    );
    const banner = resumeBanner.isVisible && (
        <ResumeBanner onDismiss={resumeBanner.dismiss} />
    );
    const prompts = {
        injury: <InjuryPrompt banner={banner} onAnswer={handleInjuryAnswer} />,
        emergency: (
            <EmergencyPrompt
                dialer={call.dialer}
                banner={banner}
                onCall={handleCall}
                onContinue={handleContinue}
            />
        ),
        safePlace: (
            <SafePlacePrompt banner={banner} onAnswer={handleSafePlaceAnswer} />
        ),
        reminder: (
            <ReminderPrompt banner={banner} onContinue={handleContinue} />
        ),
    };

    return (
        <Screen sheet={exitSheet || call.practiceSheet}>
            <View
                style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
            >
                <IconButton
                    label={isFirstPrompt ? 'Close' : 'Back'}
                    icon={isFirstPrompt ? 'close' : 'back'}
                    controlKey={promptName}
                    onPress={handleBack}
                />
                {record.isPractice && <PracticeBadge />}
            </View>
            {prompts[promptName]}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: SPACING.xs,
        paddingRight: GUTTER,
    },
});
