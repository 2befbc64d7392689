import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAddedLater } from '../../lib/domain/offsets';
import { getPhotoLabel, isImported } from '../../lib/domain/photo-subjects';
import { formatPhotoNumber } from '../../lib/domain/photos';
import { Badge } from '../design-system/badge';
import { Chevron } from '../design-system/icon';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { useOpenRecordScreen } from '../navigation/record-scope';
import { ThumbnailButton } from '../photos/thumbnail';

export const PhotoRow = memo(function PhotoRow({ photo, timeLabel }) {
    const openScreen = useOpenRecordScreen();

    return (
        <View style={styles.row}>
            <ThumbnailButton photo={photo} size={60} />
            <TouchTarget
                accessibilityHint="Edits the caption and what the photo shows"
                style={styles.captionButton}
                onPress={() => openScreen('PhotoEditor', { itemId: photo.id })}
            >
                <View style={styles.text}>
                    <Text
                        variant="mono"
                        tone={isImported(photo) ? 'muted' : 'accent'}
                    >
                        {timeLabel}
                    </Text>
                    <View style={styles.titleRow}>
                        <Text variant="bodyStrong">{getPhotoLabel(photo)}</Text>
                        {!photo.isExcluded && (
                            <Text variant="badge" tone="muted">
                                {formatPhotoNumber(photo)}
                            </Text>
                        )}
                        {isAddedLater(photo) && <Badge label="added later" />}
                        {photo.isExcluded && (
                            <Badge label="left out of report" icon="hidden" />
                        )}
                    </View>
                    <Text variant="small" tone="muted" numberOfLines={2}>
                        {photo.caption || 'Add a caption'}
                    </Text>
                </View>
                <Chevron />
            </TouchTarget>
        </View>
    );
});

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: SPACING.md,
        paddingVertical: SPACING.md,
    },
    captionButton: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
    },
    text: { flex: 1 },
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: SPACING.sm,
    },
});
