import { View } from 'react-native';
import { PALETTE } from '../../lib/drawing/shapes';
import { DrawingView } from '../design-system/drawing-view';
import { Text } from '../design-system/text';
import { AMBER, NEAR_BLACK, RADIUS, SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { createStylesHook, useIsDarkTheme } from '../design-system/use-theme';

const DRAWING_SIZE = 26;
const PREVIEW_SIZE = 32;

/** A button that shows `drawing` above its label. */
export function SketchTile({ label, drawing, isSelected, style, ...props }) {
    const styles = useStyles();
    const isDarkTheme = useIsDarkTheme();
    const { width, height } = drawing.viewBox;

    return (
        <TouchTarget
            style={[styles.tile, isSelected && styles.selectedTile, style]}
            {...props}
        >
            <View
                style={[
                    styles.preview,
                    isDarkTheme && !isSelected && styles.lightBackground,
                ]}
            >
                <DrawingView
                    drawing={drawing}
                    scale={DRAWING_SIZE / Math.max(width, height)}
                />
            </View>
            <Text variant="caption" style={isSelected && styles.selectedLabel}>
                {label}
            </Text>
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        gap: SPACING.xs,
        padding: SPACING.xs,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.row,
        backgroundColor: colors.surface,
    },
    selectedTile: { borderColor: colors.text, backgroundColor: AMBER },
    selectedLabel: { color: NEAR_BLACK },
    preview: {
        width: PREVIEW_SIZE,
        height: PREVIEW_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS.field,
    },
    // Drawings have dark lines in both themes.
    lightBackground: { backgroundColor: PALETTE.road },
}));
