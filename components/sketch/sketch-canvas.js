import { Pressable, StyleSheet, View } from 'react-native';
import { getItemTitles } from '../../lib/domain/sketch';
import { ROAD_DRAWINGS } from '../../lib/drawing/road-layouts';
import { DrawingView } from '../design-system/drawing-view';
import { useIsShortScreen } from '../design-system/screen';
import { SketchFrame } from './sketch-frame';
import { SketchItem } from './sketch-item';

export function SketchCanvas({ sketch, vehicles, selectedId, editor }) {
    const isShortScreen = useIsShortScreen();

    function renderContent(scale) {
        return (
            <View role="radiogroup" aria-label="Items in the sketch">
                <Pressable
                    accessible={false}
                    focusable={false}
                    onPress={() => editor.selectItem(null)}
                >
                    <DrawingView
                        drawing={ROAD_DRAWINGS[sketch.layout]}
                        scale={scale}
                    />
                </Pressable>
                {sketch.items.map((item) => (
                    <SketchItem
                        key={item.id}
                        item={item}
                        {...getItemTitles(item, vehicles)}
                        scale={scale}
                        isSelected={item.id === selectedId}
                        editor={editor}
                    />
                ))}
            </View>
        );
    }

    return (
        <View style={isShortScreen && styles.compact}>
            <SketchFrame renderContent={renderContent} />
        </View>
    );
}

const styles = StyleSheet.create({
    // Small enough for the toolbar and the palette to be visible with it.
    compact: { alignSelf: 'center', width: 272 },
});
