import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { CAPTURE_STEPS } from '../../lib/domain/capture-steps';
import { Notice } from '../design-system/notice';
import { BLACK, GUTTER } from '../design-system/theme';
import { PhotoImage } from './photo-image';

/** Fills its parent. With `fillsWidth`, a taller photo pans vertically. */
export function ZoomablePhoto({ photo, fillsWidth }) {
    const [layout, setLayout] = useState({ width: 0, height: 0 });
    const [hasFailed, setHasFailed] = useState(false);
    const imageSize = fitContainer(photo.width / photo.height, {
        width: layout.width,
        height: fillsWidth ? Infinity : layout.height,
    });

    if (hasFailed) {
        return (
            <View style={[styles.container, styles.failure]}>
                <Notice title="Photo file missing or damaged" />
            </View>
        );
    }

    return (
        <View
            style={styles.container}
            onLayout={(event) => setLayout(event.nativeEvent.layout)}
        >
            <ResumableZoom extendGestures scaleMode="clamp">
                <PhotoImage
                    photo={photo}
                    accessible
                    accessibilityLabel={`Photo: ${CAPTURE_STEPS[photo.step].label}`}
                    allowDownscaling={false}
                    style={imageSize}
                    onError={() => setHasFailed(true)}
                />
            </ResumableZoom>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, overflow: 'hidden', backgroundColor: BLACK },
    failure: { justifyContent: 'center', padding: GUTTER },
});
