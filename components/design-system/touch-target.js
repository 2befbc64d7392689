import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from './theme';

/**
 * The base of every control: a role, the minimum size and pressed feedback.
 * `isLocked` ignores presses like `isDisabled`, but without dimming.
 */
export function TouchTarget({
    role = 'button',
    isDisabled,
    isLocked,
    style,
    ...props
}) {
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
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.65 },
    disabled: { opacity: 0.35 },
});
