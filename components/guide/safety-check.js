import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNextStep, SAFETY_STEP } from '../../lib/domain/capture-steps';
import { useActions } from '../../lib/store/store-context';
import { IconButton } from '../design-system/icon-button';
import { Screen } from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { useAndroidBack } from '../design-system/use-android-back';
import { PracticeBadge } from '../navigation/practice-marks';
import { useRecord } from '../navigation/record-scope';
import { EmergencyPrompt } from './emergency-prompt';
import { ExitSheet } from './exit-sheet';
import { PracticeCallSheet } from './practice-call-sheet';
import {
    InjuryPrompt,
    ReminderPrompt,
    SafePlacePrompt,
} from './safety-questions';
import { useDialer } from './use-dialer';
import { useTapLock } from './use-tap-lock';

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

export function SafetyCheck({ banner }) {
    const insets = useSafeAreaInsets();
    const record = useRecord();
    const { answerSafetyCheck, finishGuide, setCurrentStep } = useActions();
    const dialer = useDialer();
    const [promptName, setPromptName] = useState(
        getPromptAfterInjury(record.safety.injured),
    );
    const [openSheet, setOpenSheet] = useState(null);
    const isLocked = useTapLock(promptName);
    const isFirstPrompt = promptName === 'injury';

    function handleBack() {
        if (isFirstPrompt) {
            setOpenSheet('exit');
        } else {
            setPromptName(PREVIOUS_PROMPTS[promptName]);
        }
    }

    function handleInjuryAnswer(injured) {
        answerSafetyCheck(record.id, { injured, safePlace: null });
        setPromptName(getPromptAfterInjury(injured));
    }

    function handleSafePlaceAnswer(safePlace) {
        answerSafetyCheck(record.id, { safePlace });

        if (safePlace) {
            handleContinue();
        } else {
            setPromptName('reminder');
        }
    }

    function handleCall() {
        answerSafetyCheck(record.id, { callTapped: true });

        if (record.isPractice) {
            setOpenSheet('practiceCall');
        } else {
            dialer.openDialer();
        }
    }

    function handleContinue() {
        setCurrentStep(record.id, getNextStep(SAFETY_STEP));
    }

    useAndroidBack(handleBack);

    const sheets = {
        exit: (
            <ExitSheet
                onFinish={() => finishGuide(record.id)}
                onCancel={() => setOpenSheet(null)}
            />
        ),
        practiceCall: (
            <PracticeCallSheet
                dialer={dialer}
                onClose={() => setOpenSheet(null)}
            />
        ),
    };

    const promptProps = { banner, isLocked };
    const prompts = {
        injury: <InjuryPrompt {...promptProps} onAnswer={handleInjuryAnswer} />,
        emergency: (
            <EmergencyPrompt
                dialer={dialer}
                {...promptProps}
                onCall={handleCall}
                onContinue={handleContinue}
            />
        ),
        safePlace: (
            <SafePlacePrompt
                {...promptProps}
                onAnswer={handleSafePlaceAnswer}
            />
        ),
        reminder: (
            <ReminderPrompt {...promptProps} onContinue={handleContinue} />
        ),
    };

    return (
        <Screen sheet={sheets[openSheet]}>
            <View
                style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
            >
                <IconButton
                    label={isFirstPrompt ? 'Close' : 'Back'}
                    icon={isFirstPrompt ? 'close' : 'back'}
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
