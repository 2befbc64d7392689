import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../design-system/button';
import { IconButton } from '../design-system/icon-button';
import { LimitedFontScale } from '../design-system/text';
import { SPACING } from '../design-system/theme';

/** `button` holds Button props. */
export function CameraHeader({
    stepKey,
    button,
    hasTorch,
    isTorchOn,
    onTorchChange,
    onHelpPress,
    onBack,
}) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
            <IconButton
                label="Back"
                icon="back"
                variant="overlay"
                controlKey={stepKey}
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
            <View style={styles.buttons}>
                <LimitedFontScale>
                    <Button
                        label="Help"
                        icon="help"
                        variant="secondary"
                        size="small"
                        style={styles.button}
                        onPress={onHelpPress}
                    />
                    {button && (
                        <Button
                            variant="secondary"
                            size="small"
                            style={styles.button}
                            controlKey={stepKey}
                            {...button}
                        />
                    )}
                </LimitedFontScale>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.sm,
    },
    // Narrow padding keeps the header on one row with large text.
    button: { flexGrow: 1, maxWidth: 128, paddingHorizontal: SPACING.sm },
    buttons: {
        flexGrow: 1,
        maxWidth: 224,
        justifyContent: 'flex-end',
        flexDirection: 'row',
        gap: SPACING.sm,
        marginLeft: 'auto',
    },
});
