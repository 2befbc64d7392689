import { StyleSheet } from 'react-native';
import { IMPORTED_PHOTOS_TITLE, PHOTOS_TITLE } from '../../lib/domain/photo';
import { getCameraPhotos, getImportedPhotos } from '../../lib/domain/photos';
import { LinkButton } from '../design-system/button';
import { ListCard } from '../design-system/card';
import { Section } from '../design-system/section';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { ImportRow } from '../photos/import-row';
import { useListedPhotos } from '../photos/use-listed-photos';
import { usePhotoTimeFormat } from '../photos/use-photo-time-format';
import { PhotoRow } from './photo-row';

// A longer list has its own screen, which limits the height of this one.
const MAX_INLINE_PHOTO_COUNT = 10;
const PREVIEW_PHOTO_COUNT = 5;

/** `children` follow the rows. */
function PhotoCard({ photos, pluralNoun, onShowAll, children }) {
    const formatPhotoTime = usePhotoTimeFormat();
    const isTruncated = photos.length > MAX_INLINE_PHOTO_COUNT;
    const visiblePhotos = isTruncated
        ? photos.slice(0, PREVIEW_PHOTO_COUNT)
        : photos;

    return (
        <ListCard>
            {visiblePhotos.map((photo) => (
                <PhotoRow
                    key={photo.id}
                    photo={photo}
                    timeLabel={formatPhotoTime(photo)}
                />
            ))}
            {isTruncated && (
                <LinkButton
                    label={`Show all ${photos.length} ${pluralNoun}`}
                    onPress={onShowAll}
                />
            )}
            {children}
        </ListCard>
    );
}

/** The timeline, then a separate section for imported photos. */
export function PhotosSection({ onImport }) {
    const openScreen = useOpenRecordScreen();
    const photos = useListedPhotos();
    const cameraPhotos = getCameraPhotos(photos);
    const importedPhotos = getImportedPhotos(photos);
    const hasImportedPhotos = importedPhotos.length > 0;

    return (
        <>
            <Section
                title={PHOTOS_TITLE}
                action={{
                    label: 'Add more photos',
                    onPress: () => openScreen('ExtraPhotos'),
                }}
            >
                <PhotoCard
                    photos={cameraPhotos}
                    pluralNoun="photos"
                    onShowAll={() => openScreen('Timeline')}
                >
                    {cameraPhotos.length === 0 && (
                        <Text tone="muted" style={styles.emptyText}>
                            {hasImportedPhotos
                                ? 'None taken with Scenekeep'
                                : 'No photos yet'}
                        </Text>
                    )}
                    {!hasImportedPhotos && <ImportRow onPress={onImport} />}
                </PhotoCard>
            </Section>
            {hasImportedPhotos && (
                <Section title={IMPORTED_PHOTOS_TITLE}>
                    <PhotoCard
                        photos={importedPhotos}
                        pluralNoun="imported photos"
                        onShowAll={() => openScreen('ImportedPhotos')}
                    >
                        <ImportRow onPress={onImport} />
                    </PhotoCard>
                </Section>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    emptyText: { paddingVertical: SPACING.lg },
});
