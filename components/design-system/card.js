import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from './theme';
import { createStylesHook } from './use-theme';

function getCardStyle(colors) {
    return {
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.card,
        backgroundColor: colors.surface,
    };
}

/** A card that is itself one pressable row. */
export function getRowCardStyle(colors) {
    return {
        ...getCardStyle(colors),
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        borderRadius: RADIUS.row,
    };
}

export function Card({ style, children }) {
    const styles = useStyles();

    return <View style={[styles.card, style]}>{children}</View>;
}

export function Divider() {
    const styles = useStyles();

    return <View style={styles.divider} />;
}

/** A card with a divider between each two children. */
export function ListCard({ children }) {
    const styles = useStyles();

    return (
        <View style={styles.listCard}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    card: { ...getCardStyle(colors), padding: SPACING.lg },
    listCard: { ...getCardStyle(colors), paddingHorizontal: SPACING.lg },
    divider: { height: 1, backgroundColor: colors.border },
}));
