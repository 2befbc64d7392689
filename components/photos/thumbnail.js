import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPhotoKind, getPhotoLabel } from '../../lib/domain/photo-subjects';
import { Icon } from '../design-system/icon';
import { OVERLAY, RADIUS, SPACING, WHITE } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { createStylesHook } from '../design-system/use-theme';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { PHOTO_ICONS } from './photo-icons';
import { PhotoImage } from './photo-image';

/** The placeholder icon shows when there is no `photo`, or no file for it. */
export function Thumbnail({ photo, size }) {
    const styles = useStyles();

    return (
        <View style={[styles.thumbnail, { width: size, height: size }]}>
            <Icon name="image" tone="controlBorder" />
            {photo && (
                <PhotoImage
                    photo={photo}
                    enforceEarlyResizing
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

/**
 * A thumbnail with its kind icon, which opens the photo viewer. A camera screen
 * passes its `cameraRouteKey`, and then handles the viewer's Retake itself.
 */
export const ThumbnailButton = memo(function ThumbnailButton({
    photo,
    size,
    cameraRouteKey,
}) {
    const styles = useStyles();
    const openScreen = useOpenRecordScreen();

    return (
        <TouchTarget
            aria-label={`View photo: ${getPhotoLabel(photo)}`}
            onPress={() =>
                openScreen('PhotoViewer', { itemId: photo.id, cameraRouteKey })
            }
        >
            <Thumbnail photo={photo} size={size} />
            <View style={styles.kindIcon}>
                <Icon
                    name={PHOTO_ICONS[getPhotoKind(photo)]}
                    size={12}
                    color={WHITE}
                />
            </View>
        </TouchTarget>
    );
});

const useStyles = createStylesHook((colors) => ({
    thumbnail: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADIUS.field,
        backgroundColor: colors.surfaceMuted,
    },
    kindIcon: {
        position: 'absolute',
        bottom: 3,
        left: 3,
        padding: SPACING.xs,
        borderRadius: RADIUS.pill,
        backgroundColor: OVERLAY,
    },
}));
