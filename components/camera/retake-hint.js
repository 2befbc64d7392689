import { StyleSheet, View } from 'react-native';
import { HEADER_FONT_SCALE, Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { Thumbnail } from '../photos/thumbnail';

export function RetakeHint({ photo, size }) {
    return (
        <View style={styles.hint}>
            <Thumbnail photo={photo} size={size} />
            <Text
                variant="small"
                tone="muted"
                maxFontSizeMultiplier={HEADER_FONT_SCALE}
            >
                This photo stays until the new one is saved.
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    hint: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingHorizontal: GUTTER,
    },
});
