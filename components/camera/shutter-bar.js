import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../design-system/button';
import { Icon } from '../design-system/icon';
import { useBottomPadding } from '../design-system/screen';
import { HEADER_FONT_SCALE, Text } from '../design-system/text';
import { NEAR_BLACK, RADIUS, SPACING, WHITE } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';

function SideButton({ button, stepKey }) {
    return (
        <View style={styles.side}>
            {button && (
                <Button
                    size="large"
                    variant="secondary"
                    controlKey={stepKey}
                    style={styles.sideButton}
                    {...button}
                />
            )}
        </View>
    );
}

/** `leftButton` and `rightButton` hold Button props. */
export function ShutterBar({
    stepKey,
    hasPhoto,
    isSaving,
    isDisabled,
    leftButton,
    rightButton,
    onShutterPress,
}) {
    const paddingBottom = useBottomPadding();
    const label = hasPhoto ? 'Add another' : 'Take photo';

    return (
        <View style={[styles.bar, { paddingBottom }]}>
            <View style={styles.row}>
                <SideButton button={leftButton} stepKey={stepKey} />
                <TouchTarget
                    aria-label={label}
                    aria-busy={isSaving}
                    isDisabled={isDisabled}
                    isLocked={isSaving}
                    style={styles.ring}
                    onPress={onShutterPress}
                >
                    <View aria-hidden style={styles.disc}>
                        {isSaving && <ActivityIndicator color={NEAR_BLACK} />}
                        {!isSaving && hasPhoto && (
                            <Icon name="add" size={24} color={NEAR_BLACK} />
                        )}
                    </View>
                </TouchTarget>
                <SideButton button={rightButton} stepKey={stepKey} />
            </View>
            <Text
                aria-hidden
                variant="smallStrong"
                tone={isDisabled ? 'muted' : 'text'}
                isCentered
                maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
                {isSaving ? 'Saving photo' : label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        gap: SPACING.xs,
        paddingTop: SPACING.sm,
        paddingHorizontal: SPACING.md,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl },
    side: { flex: 1 },
    sideButton: { paddingHorizontal: SPACING.xs },
    ring: {
        width: 84,
        height: 84,
        padding: SPACING.xs,
        borderWidth: 4,
        borderColor: WHITE,
        borderRadius: RADIUS.pill,
    },
    disc: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: WHITE,
    },
});
