import { View } from 'react-native';
import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import { SUBJECT_CHOICES } from '../../lib/domain/photo-subjects';
import { Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { AMBER, OVERLAY, RADIUS, SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { createStylesHook } from '../design-system/use-theme';
import { PracticeBadge } from '../navigation/practice-marks';
import { useRecord } from '../navigation/record-scope';
import { PHOTO_ICONS } from '../photos/photo-icons';

/** `subject` is that of the photo being retaken, if it has one. */
export function StepPrompt({ step, subject }) {
    const styles = useStyles();
    const { isPractice } = useRecord();
    const prompt = subject
        ? `Retake: ${SUBJECT_CHOICES.get(subject)}`
        : CAPTURE_STEPS[step].prompt;

    useAnnouncement(prompt);

    return (
        <View style={styles.container}>
            <View style={styles.prompt}>
                <Icon
                    name={PHOTO_ICONS[subject ?? step]}
                    size={21}
                    color={AMBER}
                />
                <Text role="heading" variant="prompt">
                    {prompt}
                </Text>
            </View>
            {isPractice && <PracticeBadge />}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    container: {
        alignItems: 'flex-start',
        gap: SPACING.sm,
        margin: SPACING.md,
        marginBottom: SPACING.xs,
        // A pinch that starts on the prompt must reach the viewfinder.
        pointerEvents: 'none',
    },
    prompt: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        padding: SPACING.md,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.sheet,
        backgroundColor: OVERLAY,
    },
}));
