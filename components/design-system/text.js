import { createContext, use } from 'react';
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

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the Text inside it to HEADER_FONT_SCALE, for an area of fixed size. */
export function LimitedFontScale({ children }) {
    return (
        <FontScaleLimitContext value={HEADER_FONT_SCALE}>
            {children}
        </FontScaleLimitContext>
    );
}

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
    const maxFontScale = Math.min(
        use(FontScaleLimitContext),
        MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
    );

    return (
        <NativeText
            maxFontSizeMultiplier={maxFontScale}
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
