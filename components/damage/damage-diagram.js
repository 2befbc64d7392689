import { useMemo } from 'react';
import { View } from 'react-native';
import { DAMAGE_LABELS, ZONE_CHOICES } from '../../lib/domain/damage';
import { CAR_VIEW_BOX } from '../../lib/drawing/car-body';
import { createDamageDrawing } from '../../lib/drawing/damage-drawing';
import { DAMAGE_ZONES } from '../../lib/drawing/damage-zones';
import { DrawingView } from '../design-system/drawing-view';
import { HEADER_FONT_SCALE, Text } from '../design-system/text';
import { RADIUS, SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { createStylesHook } from '../design-system/use-theme';

function SideLabel({ style, children }) {
    return (
        <Text
            aria-hidden
            variant="label"
            tone="muted"
            isCentered
            maxFontSizeMultiplier={HEADER_FONT_SCALE}
            style={style}
        >
            {children}
        </Text>
    );
}

function ZoneCheckbox({ zone, isMarked, onPress }) {
    const { x, y, width, height } = DAMAGE_ZONES[zone].target;

    return (
        <TouchTarget
            role="checkbox"
            aria-label={ZONE_CHOICES.get(zone)}
            aria-checked={isMarked}
            style={{
                position: 'absolute',
                left: x - CAR_VIEW_BOX.x,
                top: y - CAR_VIEW_BOX.y,
                width,
                height,
            }}
            onPress={onPress}
        />
    );
}

export function DamageDiagram({ zones, firstImpactZone, onToggleZone }) {
    const styles = useStyles();
    const drawing = useMemo(
        () => createDamageDrawing({ zones, firstImpactZone }),
        [zones, firstImpactZone],
    );

    return (
        <View style={styles.diagram}>
            <SideLabel>Front</SideLabel>
            <View style={styles.row}>
                <SideLabel style={styles.side}>Left</SideLabel>
                <View role="group" aria-label={DAMAGE_LABELS.zones}>
                    <DrawingView drawing={drawing} />
                    {Object.keys(DAMAGE_ZONES).map((zone) => (
                        <ZoneCheckbox
                            key={zone}
                            zone={zone}
                            isMarked={zones.includes(zone)}
                            onPress={() => onToggleZone(zone)}
                        />
                    ))}
                </View>
                <SideLabel style={styles.side}>Right</SideLabel>
            </View>
            <SideLabel>Rear</SideLabel>
        </View>
    );
}

const useStyles = createStylesHook((colors) => ({
    diagram: {
        gap: SPACING.xs,
        paddingVertical: SPACING.md,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: RADIUS.card,
        backgroundColor: colors.surfaceMuted,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    side: { flex: 1 },
}));
