import { FlashList } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACING } from '../design-system/theme';
import { ThumbnailButton } from './thumbnail';

const THUMBNAIL_MARGIN = SPACING.xs;

/** With `followsNewest`, the strip scrolls to each photo as it is added. */
export function PhotoStrip({ photos, size, cameraRouteKey, followsNewest }) {
    const listRef = useRef(null);

    function handleContentSizeChange() {
        if (followsNewest) {
            listRef.current?.scrollToEnd({ animated: false });
        }
    }

    return (
        <View style={{ height: size }}>
            <FlashList
                ref={listRef}
                horizontal
                data={photos}
                keyExtractor={(photo) => photo.id}
                renderItem={({ item }) => (
                    <View style={styles.item}>
                        <ThumbnailButton
                            photo={item}
                            size={size}
                            cameraRouteKey={cameraRouteKey}
                        />
                    </View>
                )}
                contentContainerStyle={styles.content}
                maintainVisibleContentPosition={{ disabled: true }}
                showsHorizontalScrollIndicator={false}
                onContentSizeChange={handleContentSizeChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: GUTTER - THUMBNAIL_MARGIN },
    item: { paddingHorizontal: THUMBNAIL_MARGIN },
});
