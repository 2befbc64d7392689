import { View } from 'react-native';
import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import { Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { AMBER, OVERLAY, RADIUS } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { createStylesHook } from '../design-system/use-theme';
import { STEP_ICONS } from '../photos/step-icons';

export function StepPrompt({ step }) {
    const styles = useStyles();
    const { prompt } = CAPTURE_STEPS[step];

    useAnnouncement(prompt);

    return (
        <View style={styles.capsule}>
            <Icon name={STEP_ICONS[step]} size={21} color={AMBER} />
            <Text role="heading" variant="prompt">
                {prompt}
            </Text>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    capsule: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        margin: 10,
        paddingHorizontal: 14,
        paddingVertical: 11,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.sheet,
        backgroundColor: OVERLAY,
    },
}));
