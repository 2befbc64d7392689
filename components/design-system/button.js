import { Icon } from './icon';
import { Text } from './text';
import { AMBER, NEAR_BLACK, RADIUS, RED, SPACING, WHITE } from './theme';
import { TouchTarget } from './touch-target';
import { createStylesHook, useColors } from './use-theme';

const FILLED_LABEL_COLORS = { primary: NEAR_BLACK, danger: WHITE };

const TEXT_VARIANTS = {
    small: 'bodyStrong',
    medium: 'button',
    large: 'buttonLarge',
};

/**
 * `variant` is 'primary', 'danger', 'secondary' or 'link'. `tone` colors the
 * label of the last two. `size` is 'small', 'medium' or 'large'.
 */
export function Button({
    label,
    icon,
    variant = 'primary',
    size = 'medium',
    tone = 'text',
    style,
    ...props
}) {
    const styles = useStyles();
    const colors = useColors();
    const color = FILLED_LABEL_COLORS[variant] ?? colors[tone];

    return (
        <TouchTarget
            style={[styles.button, styles[size], styles[variant], style]}
            {...props}
        >
            {icon && <Icon name={icon} color={color} />}
            <Text variant={TEXT_VARIANTS[size]} isCentered style={{ color }}>
                {label}
            </Text>
        </TouchTarget>
    );
}

export function LinkButton({ tone = 'accent', ...props }) {
    return <Button variant="link" size="small" tone={tone} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.sm,
        maxWidth: '100%',
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.pill,
    },
    small: { paddingHorizontal: SPACING.lg },
    medium: { minHeight: 56, paddingHorizontal: SPACING.xxl },
    large: { minHeight: 64, paddingHorizontal: SPACING.xxl },
    primary: { backgroundColor: AMBER },
    danger: { backgroundColor: RED },
    secondary: {
        borderWidth: 1,
        borderColor: colors.controlBorder,
        backgroundColor: colors.surface,
    },
    link: { paddingHorizontal: 0 },
}));
