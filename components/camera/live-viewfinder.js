import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from '../../lib/store/services-context';
import { DARK_COLORS } from '../design-system/theme';
import { PinchZoom, useZoomScale } from './pinch-zoom';

export const CAMERA_START_TIMEOUT_MS = 15_000;

// iOS crops a photo to the viewfinder's shape, so this is the sensor's shape.
const ASPECT_RATIO = 3 / 4;

// Only the first outcome counts, since iOS reports ready after an error too.
function endStartupWith(outcome) {
    return (status) => (status === 'starting' ? outcome : status);
}

/** Sets the status to 'ready' or 'failed', and to 'starting' on unmount. */
export function LiveViewfinder({
    stepKey,
    status,
    setStatus,
    ...viewfinderProps
}) {
    const { Viewfinder } = useServices().camera;
    const maxHeight = useSafeAreaFrame().width / ASPECT_RATIO;
    const [zoomScale, setZoomScale] = useZoomScale(stepKey);

    useEffect(() => {
        const timer = setTimeout(
            () => setStatus(endStartupWith('failed')),
            CAMERA_START_TIMEOUT_MS,
        );

        return () => {
            clearTimeout(timer);
            setStatus('starting');
        };
    }, [setStatus]);

    return (
        <View style={[StyleSheet.absoluteFill, styles.container]}>
            <View style={[styles.viewfinder, { maxHeight }]}>
                <Viewfinder
                    {...viewfinderProps}
                    zoomScale={zoomScale}
                    onReady={() => setStatus(endStartupWith('ready'))}
                    onError={() => setStatus('failed')}
                />
            </View>
            {status === 'ready' && (
                <PinchZoom scale={zoomScale} setScale={setZoomScale} />
            )}
            {status === 'failed' && (
                <View style={[StyleSheet.absoluteFill, styles.cover]} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center' },
    cover: { backgroundColor: DARK_COLORS.background },
    viewfinder: { flex: 1, aspectRatio: ASPECT_RATIO, overflow: 'hidden' },
});
