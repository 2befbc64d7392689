import { useState } from 'react';
import { View } from 'react-native';
import { CANVAS_SIZE } from '../../lib/domain/sketch';
import { PALETTE } from '../../lib/drawing/shapes';
import { RADIUS } from '../design-system/theme';
import { createStylesHook } from '../design-system/use-theme';

/** A square as wide as its parent. `renderContent` takes the canvas's scale. */
export function SketchFrame({ renderContent }) {
    const styles = useStyles();
    const [width, setWidth] = useState(CANVAS_SIZE);

    return (
        <View style={styles.frame}>
            <View
                style={styles.canvas}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                {renderContent(width / CANVAS_SIZE)}
            </View>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    frame: {
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.row,
        backgroundColor: PALETTE.ground,
    },
    canvas: { aspectRatio: 1, overflow: 'hidden' },
}));
