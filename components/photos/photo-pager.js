import { StyleSheet, View } from 'react-native';
import { getPhotoLabel } from '../../lib/domain/photo-subjects';
import { formatPhotoNumber } from '../../lib/domain/photos';
import { IconButton } from '../design-system/icon-button';
import { Text } from '../design-system/text';
import { useAnnouncement } from '../design-system/use-announcement';

/** The current photo's number, between buttons that do what a swipe does. */
export function PhotoPager({ photos, index, onSelectIndex }) {
    const photo = photos[index];
    const numberLabel = photo.isExcluded
        ? 'Left out of the report'
        : formatPhotoNumber(photo);

    useAnnouncement(`${numberLabel}: ${getPhotoLabel(photo)}`);

    return (
        <View style={styles.pager}>
            <IconButton
                label="Previous photo"
                icon="back"
                isDisabled={index === 0}
                onPress={() => onSelectIndex(index - 1)}
            />
            <Text variant="mono" isCentered>
                {numberLabel}
            </Text>
            <IconButton
                label="Next photo"
                icon="forward"
                isDisabled={index === photos.length - 1}
                onPress={() => onSelectIndex(index + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    pager: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});
