import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BLACK } from '../design-system/theme';

/** Fills its parent, clips a zoomed photo, and passes its size to `children`. */
export function PhotoViewport({ children }) {
    const [size, setSize] = useState({ width: 0, height: 0 });

    return (
        <View
            style={styles.viewport}
            onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
            {children(size)}
        </View>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden', backgroundColor: BLACK },
});
