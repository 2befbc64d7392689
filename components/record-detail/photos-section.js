import { LinkButton } from '../design-system/button';
import { Card, ListCard } from '../design-system/card';
import { Section } from '../design-system/section';
import { Text } from '../design-system/text';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { TimelineRow } from './timeline-row';

// A longer timeline has its own screen, which limits the height of this one.
const MAX_INLINE_PHOTO_COUNT = 10;
const PREVIEW_PHOTO_COUNT = 5;

function Timeline({ photos, onShowAll }) {
    if (photos.length === 0) {
        return (
            <Card>
                <Text tone="muted">No photos yet</Text>
            </Card>
        );
    }

    const isTruncated = photos.length > MAX_INLINE_PHOTO_COUNT;
    const visiblePhotos = isTruncated
        ? photos.slice(0, PREVIEW_PHOTO_COUNT)
        : photos;

    return (
        <ListCard>
            {visiblePhotos.map((photo) => (
                <TimelineRow key={photo.id} photo={photo} />
            ))}
            {isTruncated && (
                <LinkButton
                    label={`Show all ${photos.length} photos`}
                    onPress={onShowAll}
                />
            )}
        </ListCard>
    );
}

export function PhotosSection() {
    const { photos } = useRecord();
    const openScreen = useOpenRecordScreen();

    return (
        <Section
            title="Photos"
            action={{
                label: 'Add more photos',
                onPress: () => openScreen('ExtraPhotos'),
            }}
        >
            <Timeline
                photos={photos}
                onShowAll={() => openScreen('Timeline')}
            />
        </Section>
    );
}
