import { View } from 'react-native';
import { Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { createStylesHook } from '../design-system/use-theme';
import { useFormLayout } from './form-layout';

/** The label and inline error around one control. */
export function FormField({ name, label, error, counter, children }) {
    const styles = useFieldStyles();
    const { setFieldOffset } = useFormLayout();

    useAnnouncement(error && `${label}: ${error.message}`);

    return (
        <View
            style={styles.field}
            onLayout={(event) =>
                setFieldOffset(name, event.nativeEvent.layout.y)
            }
        >
            <View style={styles.labelRow}>
                <Text variant="smallStrong">{label}</Text>
                {counter}
            </View>
            {children}
            {error && (
                <Text role="alert" variant="smallStrong" tone="danger">
                    {error.message}
                </Text>
            )}
        </View>
    );
}

export const useFieldStyles = createStylesHook((colors) => ({
    field: { gap: SPACING.sm },
    labelRow: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: SPACING.sm,
    },
    box: {
        minHeight: 52,
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.md,
        borderWidth: 1,
        borderColor: colors.controlBorder,
        borderRadius: RADIUS.field,
        backgroundColor: colors.surface,
    },
    focusedBox: getEmphasisStyle(colors.text),
    invalidBox: getEmphasisStyle(colors.danger),
}));

// An outline thickens the border without moving the content.
function getEmphasisStyle(color) {
    return {
        borderColor: color,
        outlineColor: color,
        outlineStyle: 'solid',
        outlineWidth: 1,
    };
}
