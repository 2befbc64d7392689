import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT_CHOICES, SKETCH_LABELS } from '../../lib/domain/sketch';
import { LAYOUT_ICONS } from '../../lib/drawing/layout-icons';
import { SPACING } from '../design-system/theme';
import { SketchTile } from './sketch-tile';

export const LayoutPicker = memo(function LayoutPicker({ layout, onChange }) {
    return (
        <View
            role="radiogroup"
            aria-label={SKETCH_LABELS.layout}
            style={styles.tiles}
        >
            {[...LAYOUT_CHOICES].map(([value, label]) => (
                <SketchTile
                    key={value}
                    role="radio"
                    aria-checked={value === layout}
                    label={label}
                    drawing={LAYOUT_ICONS[value]}
                    isSelected={value === layout}
                    onPress={() => onChange(value)}
                />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
