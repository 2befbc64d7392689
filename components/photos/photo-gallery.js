import { Gallery } from 'react-native-zoom-toolkit';
import { GUTTER, MOTION_DURATION_MS } from '../design-system/theme';
import { FittedPhoto } from './fitted-photo';
import { PhotoViewport } from './photo-viewport';

// The current photo and its neighbors. Each takes about 20 MB when decoded.
const MOUNTED_PHOTO_COUNT = 3;

/** A drag pans a zoomed photo up to its edge, and then moves to the next one. */
export function PhotoGallery({ ref, photos, index, onIndexChange }) {
    return (
        <PhotoViewport>
            {(size) => (
                <Gallery
                    ref={ref}
                    data={photos}
                    keyExtractor={(photo) => photo.id}
                    renderItem={(photo, photoIndex) => (
                        <FittedPhoto
                            photo={photo}
                            maxSize={size}
                            isOffscreen={photoIndex !== index}
                        />
                    )}
                    initialIndex={index}
                    windowSize={MOUNTED_PHOTO_COUNT}
                    gap={GUTTER}
                    scaleMode="clamp"
                    snapTimingConfig={{ duration: MOTION_DURATION_MS }}
                    tapOnEdgeToItem={false}
                    onIndexChange={onIndexChange}
                />
            )}
        </PhotoViewport>
    );
}
