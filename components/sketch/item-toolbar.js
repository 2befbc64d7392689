import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
    getItemTitles,
    MAX_SKETCH_LABEL_LENGTH,
    ROTATION_STEP_DEGREES,
    SKETCH_LABELS,
} from '../../lib/domain/sketch';
import { IconButton } from '../design-system/icon-button';
import { HEADER_FONT_SCALE, Text } from '../design-system/text';
import { MIN_TOUCH_SIZE, SPACING } from '../design-system/theme';
import { ControlledTextField } from '../forms/text-field';
import { ROTATION_LABELS } from './item-accessibility';

function LabelField({ item, itemIndex, editor }) {
    const name = `sketch.items.${itemIndex}.text`;
    const { errors } = useFormState();

    return (
        <ControlledTextField
            name={name}
            label={SKETCH_LABELS.text}
            type="name"
            maxLength={MAX_SKETCH_LABEL_LENGTH}
            autoFocus={item.text === ''}
            value={item.text}
            error={get(errors, name)}
            onChange={(text) => editor.setLabelText(item.id, text)}
        />
    );
}

export function ItemToolbar({ sketch, vehicles, selectedId, editor }) {
    const itemIndex = sketch.items.findIndex(({ id }) => id === selectedId);
    const item = sketch.items[itemIndex];

    if (!item) {
        return (
            <View style={styles.toolbar}>
                <Text
                    variant="small"
                    tone="muted"
                    isCentered
                    style={styles.title}
                >
                    Drag a car into position. Select it to rotate it. Add more
                    from the row below.
                </Text>
            </View>
        );
    }

    return (
        <>
            <View style={styles.toolbar}>
                <View style={styles.title}>
                    <Text
                        variant="bodyStrong"
                        numberOfLines={1}
                        maxFontSizeMultiplier={HEADER_FONT_SCALE}
                    >
                        {getItemTitles(item, vehicles).title}
                    </Text>
                    <Text
                        variant="small"
                        tone="muted"
                        maxFontSizeMultiplier={HEADER_FONT_SCALE}
                    >
                        Drag to move
                    </Text>
                </View>
                <IconButton
                    label={ROTATION_LABELS.left}
                    icon="rotateLeft"
                    variant="outlined"
                    onPress={() =>
                        editor.rotateItem(item.id, -ROTATION_STEP_DEGREES)
                    }
                />
                <IconButton
                    label={ROTATION_LABELS.right}
                    icon="rotateRight"
                    variant="outlined"
                    onPress={() =>
                        editor.rotateItem(item.id, ROTATION_STEP_DEGREES)
                    }
                />
                <IconButton
                    label="Delete item"
                    icon="delete"
                    variant="outlined"
                    tone="danger"
                    onPress={() => editor.removeItem(item.id)}
                />
            </View>
            {item.type === 'label' && (
                <LabelField
                    key={item.id}
                    item={item}
                    itemIndex={itemIndex}
                    editor={editor}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    toolbar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        minHeight: MIN_TOUCH_SIZE,
    },
    title: { flex: 1 },
});
