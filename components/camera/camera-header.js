import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../design-system/button';
import { IconButton } from '../design-system/icon-button';
import { SPACING } from '../design-system/theme';
import { PracticeBadge } from '../navigation/practice-marks';
import { useRecord } from '../navigation/record-scope';

/** `button` holds Button props. */
export function CameraHeader({
    button,
    hasTorch,
    isTorchOn,
    onTorchChange,
    onBack,
}) {
    const insets = useSafeAreaInsets();
    const { isPractice } = useRecord();

    return (
        <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
            <IconButton
                label="Back"
                icon="back"
                variant="overlay"
                onPress={onBack}
            />
            {hasTorch && (
                <IconButton
                    role="switch"
                    aria-checked={isTorchOn}
                    label="Light"
                    icon="torch"
                    variant={isTorchOn ? 'active' : 'overlay'}
                    onPress={() => onTorchChange(!isTorchOn)}
                />
            )}
            <View style={styles.center}>{isPractice && <PracticeBadge />}</View>
            {button && <Button variant="secondary" size="small" {...button} />}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.sm,
    },
    center: { flexGrow: 1, alignItems: 'center' },
});
