import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../design-system/button';
import { IconButton } from '../design-system/icon-button';
import { SPACING } from '../design-system/theme';
import { DarkThemeContext } from '../design-system/use-theme';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { ZoomablePhoto } from './zoomable-photo';

/** Zoomable photos above a form, for the user to type from. */
export function ReferencePhotos({ photos }) {
    const openScreen = useOpenRecordScreen();
    const [index, setIndex] = useState(0);
    const photo = photos[index];

    if (!photo) {
        return null;
    }

    const positionLabel = `${index + 1} of ${photos.length}`;

    return (
        <DarkThemeContext value={true}>
            <View style={styles.container}>
                <ZoomablePhoto key={photo.id} photo={photo} fillsWidth />
                <View style={styles.controls}>
                    {photos.length > 1 && (
                        <Button
                            label={positionLabel}
                            aria-label={`Next photo, showing ${positionLabel}`}
                            icon="image"
                            variant="secondary"
                            size="small"
                            onPress={() =>
                                setIndex((index + 1) % photos.length)
                            }
                        />
                    )}
                    <IconButton
                        label="View full screen"
                        icon="expand"
                        variant="overlay"
                        onPress={() =>
                            openScreen('PhotoViewer', {
                                itemId: photo.id,
                                isReadOnly: true,
                            })
                        }
                    />
                </View>
            </View>
        </DarkThemeContext>
    );
}

const styles = StyleSheet.create({
    container: { height: 190 },
    controls: {
        position: 'absolute',
        right: 8,
        bottom: 8,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
    },
});
