import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { Icon } from '../design-system/icon';
import { IconButton } from '../design-system/icon-button';
import { useIsShortScreen } from '../design-system/screen';
import { HEADER_FONT_SCALE, Text } from '../design-system/text';
import { DARK_COLORS, SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { DarkThemeContext } from '../design-system/use-theme';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { FittedPhoto } from './fitted-photo';
import { PhotoViewport } from './photo-viewport';

const PHOTO_HEIGHT = 190;

// On a 640 pt screen, this leaves one field above a 290 pt keyboard.
const COMPACT_PHOTO_HEIGHT = 140;

function NextPhotoButton({ position, photoCount, onPress }) {
    return (
        <TouchTarget
            aria-label={`Next photo, showing ${position} of ${photoCount}`}
            style={styles.nextButton}
            onPress={onPress}
        >
            <Icon name="images" size={20} />
            <Text
                variant="mono"
                maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >{`${position}/${photoCount}`}</Text>
        </TouchTarget>
    );
}

/** Zoomable photos above a form, for the user to type from. */
export function ReferencePhotos({ photos }) {
    const openScreen = useOpenRecordScreen();
    const height = useIsShortScreen() ? COMPACT_PHOTO_HEIGHT : PHOTO_HEIGHT;
    const [index, setIndex] = useState(0);
    const photo = photos[index];

    if (!photo) {
        return null;
    }

    return (
        <DarkThemeContext value={true}>
            <View style={[styles.container, { height }]}>
                <PhotoViewport>
                    {({ width }) => (
                        <ResumableZoom
                            key={photo.id}
                            extendGestures
                            scaleMode="clamp"
                        >
                            <FittedPhoto
                                photo={photo}
                                // A taller photo pans vertically.
                                maxSize={{ width, height: Infinity }}
                            />
                        </ResumableZoom>
                    )}
                </PhotoViewport>
                <View style={styles.controls}>
                    <IconButton
                        label="View full screen"
                        icon="expand"
                        onPress={() =>
                            openScreen('PhotoViewer', {
                                itemId: photo.id,
                                isReadOnly: true,
                            })
                        }
                    />
                    {photos.length > 1 && (
                        <NextPhotoButton
                            position={index + 1}
                            photoCount={photos.length}
                            onPress={() =>
                                setIndex((index + 1) % photos.length)
                            }
                        />
                    )}
                </View>
            </View>
        </DarkThemeContext>
    );
}

const styles = StyleSheet.create({
    container: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderColor: DARK_COLORS.border,
        backgroundColor: DARK_COLORS.surface,
    },
    controls: { justifyContent: 'space-evenly', paddingHorizontal: SPACING.xs },
    nextButton: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
    },
});
