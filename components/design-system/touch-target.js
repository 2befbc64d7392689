import { Pressable, StyleSheet } from 'react-native';
import { useTapGuard } from './tap-guard';
import { MIN_TOUCH_SIZE } from './theme';

/**
 * The base of every control: a role, the minimum size, pressed feedback and the
 * tap guard, which takes `controlKey`. `isLocked` ignores presses like
 * `isDisabled`, but without dimming.
 */
export function TouchTarget({
    role = 'button',
    isDisabled,
    isLocked,
    controlKey,
    style,
    onPress,
    ...props
}) {
    const pressProps = useTapGuard(onPress, controlKey);

    return (
        <Pressable
            role={role}
            disabled={Boolean(isDisabled || isLocked)}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                isDisabled && styles.disabled,
            ]}
            {...pressProps}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.35 },
});
