import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, G, Path, Svg } from 'react-native-svg';
import { formatViewBox, PALETTE } from '../../lib/drawing/shapes';
import { Text } from './text';

// Wider than any drawing's text, so that the text never wraps.
const TEXT_BOX_EMS = 30;
const LINE_HEIGHT_EMS = 1.4;

function ClippedGroup({ clipPath, children }) {
    const id = useId();

    return (
        <>
            <Defs>
                <ClipPath id={id}>
                    <Path d={clipPath} />
                </ClipPath>
            </Defs>
            <G clipPath={`url(#${id})`}>{children}</G>
        </>
    );
}

function renderShape(shape, index) {
    // A native node must not be reused for another shape: iOS keeps a removed
    // transform or dash array, and Android keeps a replaced clip path.
    const key = `${index} ${shape.path ?? shape.clipPath ?? Boolean(shape.transform)}`;

    if (shape.path) {
        return (
            <Path
                key={key}
                d={shape.path}
                fill={shape.fill}
                stroke={shape.stroke}
                strokeWidth={shape.strokeWidth}
                strokeDasharray={shape.dashArray}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        );
    }

    const children = shape.children.map(renderShape);

    return shape.clipPath ? (
        <ClippedGroup key={key} clipPath={shape.clipPath}>
            {children}
        </ClippedGroup>
    ) : (
        <G key={key} transform={shape.transform}>
            {children}
        </G>
    );
}

// react-native-svg draws text glyph by glyph, which breaks joined scripts.
function DrawingText({ text, x, y, rotation, fontSize, viewBox, scale }) {
    const width = TEXT_BOX_EMS * fontSize * scale;
    const lineHeight = LINE_HEIGHT_EMS * fontSize * scale;

    return (
        <Text
            variant="button"
            isCentered
            allowFontScaling={false}
            style={{
                position: 'absolute',
                left: (x - viewBox.x) * scale - width / 2,
                top: (y - viewBox.y) * scale - lineHeight / 2,
                width,
                color: PALETTE.outline,
                fontSize: fontSize * scale,
                lineHeight,
                transform: [{ rotate: `${rotation}deg` }],
            }}
        >
            {text}
        </Text>
    );
}

/** Decorative. `scale` is in points for each unit of the drawing's viewBox. */
export const DrawingView = memo(function DrawingView({ drawing, scale = 1 }) {
    const { viewBox, shapes, texts } = drawing;

    return (
        <View aria-hidden style={styles.container}>
            <Svg
                width={viewBox.width * scale}
                height={viewBox.height * scale}
                viewBox={formatViewBox(viewBox)}
            >
                {shapes.map(renderShape)}
            </Svg>
            {texts.map((text, index) => (
                <DrawingText
                    key={index}
                    {...text}
                    viewBox={viewBox}
                    scale={scale}
                />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
