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
import { createStylesHook } from './use-theme';

const ICON_COLORS = { overlay: WHITE, active: NEAR_BLACK };

/** `variant` is 'plain', 'outlined', 'overlay' (over a photo) or 'active'. */
export function IconButton({ label, icon, variant = 'plain', tone, ...props }) {
    const styles = useStyles();

    return (
        <TouchTarget
            aria-label={label}
            style={[styles.button, styles[variant]]}
            {...props}
        >
            <Icon
                name={icon}
                size={20}
                tone={tone}
                color={ICON_COLORS[variant]}
            />
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
    },
    outlined: {
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surface,
    },
    overlay: {
        borderWidth: 1,
        borderColor: DARK_COLORS.controlBorder,
        backgroundColor: OVERLAY,
    },
    active: { backgroundColor: AMBER },
}));
