import { FlashList } from '@shopify/flash-list';
import { IMPORTED_PHOTOS_TITLE, PHOTOS_TITLE } from '../../lib/domain/photo';
import { getCameraPhotos, getImportedPhotos } from '../../lib/domain/photos';
import { formatCount } from '../../lib/domain/text-format';
import { Divider } from '../design-system/card';
import { Screen, useBottomPadding } from '../design-system/screen';
import { GUTTER } from '../design-system/theme';
import { useColors } from '../design-system/use-theme';
import { ScreenHeader } from '../navigation/screen-header';
import { useListedPhotos } from '../photos/use-listed-photos';
import { usePhotoTimeFormat } from '../photos/use-photo-time-format';
import { PhotoRow } from './photo-row';

function PhotoListScreen({ title, orderLabel, photos }) {
    const formatPhotoTime = usePhotoTimeFormat();
    const colors = useColors();
    const paddingBottom = useBottomPadding();

    return (
        <Screen style={{ backgroundColor: colors.surface }}>
            <ScreenHeader
                title={title}
                subtitle={`${formatCount(photos.length, 'photo')} · ${orderLabel}`}
            />
            <FlashList
                data={photos}
                keyExtractor={(photo) => photo.id}
                renderItem={({ item }) => (
                    <PhotoRow photo={item} timeLabel={formatPhotoTime(item)} />
                )}
                ItemSeparatorComponent={Divider}
                contentContainerStyle={{
                    paddingHorizontal: GUTTER,
                    paddingBottom,
                }}
            />
        </Screen>
    );
}

export function TimelineScreen() {
    const photos = getCameraPhotos(useListedPhotos());

    return (
        <PhotoListScreen
            title={PHOTOS_TITLE}
            orderLabel="in the order taken"
            photos={photos}
        />
    );
}

export function ImportedPhotosScreen() {
    const photos = getImportedPhotos(useListedPhotos());

    return (
        <PhotoListScreen
            title={IMPORTED_PHOTOS_TITLE}
            orderLabel="in the order added"
            photos={photos}
        />
    );
}
