import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import {
    AMBER,
    DARK_COLORS,
    NEAR_BLACK,
    OVERLAY,
    RADIUS,
    WHITE,
} from './theme';
import { TouchTarget } from './touch-target';

const ICON_COLORS = { overlay: WHITE, active: NEAR_BLACK };

/** `variant` is 'plain', 'overlay' (over a photo) or 'active'. */
export function IconButton({ label, icon, variant = 'plain', ...props }) {
    return (
        <TouchTarget
            aria-label={label}
            style={[styles.button, styles[variant]]}
            {...props}
        >
            <Icon name={icon} size={20} color={ICON_COLORS[variant]} />
        </TouchTarget>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
    overlay: {
        borderWidth: 1,
        borderColor: DARK_COLORS.controlBorder,
        backgroundColor: OVERLAY,
    },
    active: { backgroundColor: AMBER },
});
