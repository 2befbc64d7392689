import { Text as NativeText, StyleSheet } from 'react-native';
import { applyTextDirection } from '../../lib/domain/text-direction';
import { TYPOGRAPHY } from './theme';
import { useColors } from './use-theme';

export const MAX_FONT_SCALE = 2;

// A header does not scroll, so its text grows less than the content's.
export const HEADER_FONT_SCALE = 1.3;

// Type that is large already grows less, so that a word still fits a line.
const MAX_FONT_SCALES = {
    buttonLarge: 1.6,
    display: 1.5,
    monoDisplay: 1.4,
    prompt: 1.6,
    title: 1.6,
};

/**
 * `variant` names a TYPOGRAPHY style, and `tone` a theme color. Pass typed text
 * as a single string child, so that a right-to-left script keeps its order.
 */
export function Text({
    variant = 'body',
    tone = 'text',
    isCentered,
    style,
    children,
    ...props
}) {
    const colors = useColors();

    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
            style={[
                styles.base,
                styles[variant],
                isCentered && styles.centered,
                { color: colors[tone] },
                style,
            ]}
            {...props}
        >
            {typeof children === 'string'
                ? applyTextDirection(children)
                : children}
        </NativeText>
    );
}

const styles = StyleSheet.create({
    ...TYPOGRAPHY,
    base: { flexShrink: 1, textAlign: 'left' },
    centered: { textAlign: 'center' },
});
