import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_SKETCH_ITEM_COUNT, SYMBOL_CHOICES } from '../../lib/domain/sketch';
import { createItemDrawing } from '../../lib/drawing/sketch-drawing';
import { Notice } from '../design-system/notice';
import { ScrollingRow } from '../forms/scrolling-row';
import { SketchTile } from './sketch-tile';

const PREVIEW_FIELDS = { x: 0, y: 0, rotation: 0, text: 'A' };

const PaletteTile = memo(function PaletteTile({
    type,
    vehicleId,
    title,
    shortTitle,
    onAdd,
}) {
    return (
        <SketchTile
            label={title}
            aria-label={`Add ${title.toLowerCase()}`}
            drawing={createItemDrawing(
                { ...PREVIEW_FIELDS, type, vehicleId },
                shortTitle,
            )}
            style={styles.tile}
            onPress={() => onAdd({ type, vehicleId })}
        />
    );
});

/** A tile for every symbol, and for each vehicle that is not in the sketch. */
export function ItemPalette({ items, vehicles, onAdd }) {
    if (items.length >= MAX_SKETCH_ITEM_COUNT) {
        return (
            <Notice
                tone="accent"
                title={`This sketch has its limit of ${MAX_SKETCH_ITEM_COUNT} items`}
                message="Delete one to add another."
            />
        );
    }

    const absentVehicles = vehicles.filter(({ id }) =>
        items.every(({ vehicleId }) => vehicleId !== id),
    );

    return (
        <ScrollingRow>
            {absentVehicles.map(({ id, title, shortTitle }) => (
                <PaletteTile
                    key={id}
                    type="vehicle"
                    vehicleId={id}
                    title={title}
                    shortTitle={shortTitle}
                    onAdd={onAdd}
                />
            ))}
            {[...SYMBOL_CHOICES].map(([type, title]) => (
                <PaletteTile
                    key={type}
                    type={type}
                    title={title}
                    onAdd={onAdd}
                />
            ))}
        </ScrollingRow>
    );
}

const styles = StyleSheet.create({
    // At this width the last visible tile is clipped, which shows that the row scrolls.
    tile: { minWidth: 60 },
});
