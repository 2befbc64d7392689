import { useState } from 'react';
import { View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { getPhotoLabel } from '../../lib/domain/photo-subjects';
import { Notice } from '../design-system/notice';
import { GUTTER } from '../design-system/theme';
import { PhotoImage } from './photo-image';

/**
 * A photo at full resolution, as large as `maxSize` allows. A screen reader
 * ignores it while it `isOffscreen`.
 */
export function FittedPhoto({ photo, maxSize, isOffscreen = false }) {
    const [hasFailed, setHasFailed] = useState(false);

    if (hasFailed) {
        return (
            <View style={{ width: maxSize.width, padding: GUTTER }}>
                {!isOffscreen && (
                    <Notice title="Photo file missing or damaged" />
                )}
            </View>
        );
    }

    return (
        <View aria-hidden={isOffscreen}>
            <PhotoImage
                photo={photo}
                accessible
                accessibilityLabel={`Photo: ${getPhotoLabel(photo)}`}
                allowDownscaling={false}
                style={fitContainer(photo.width / photo.height, maxSize)}
                onError={() => setHasFailed(true)}
            />
        </View>
    );
}
