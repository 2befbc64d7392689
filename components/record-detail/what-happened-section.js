import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    CIRCUMSTANCES_TITLE,
    getCircumstanceFacts,
    getConditionFacts,
} from '../../lib/domain/circumstances';
import { formatZones, getDamageFacts } from '../../lib/domain/damage';
import { hasAnyValue } from '../../lib/domain/facts';
import { getAllVehicles } from '../../lib/domain/involved-vehicles';
import { getMovementFacts } from '../../lib/domain/movement';
import { createDamageDrawing } from '../../lib/drawing/damage-drawing';
import { createSketchDrawing } from '../../lib/drawing/sketch-drawing';
import { ListCard } from '../design-system/card';
import { DrawingView } from '../design-system/drawing-view';
import { ListRow } from '../design-system/list-row';
import { Section } from '../design-system/section';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { SketchFrame } from '../sketch/sketch-frame';
import { AllDetails } from './all-details';
import { CircumstancesSummary } from './circumstances-summary';
import { SummaryRow } from './summary-row';
import { useShortenedList } from './use-shortened-list';

const DAMAGE_PREVIEW_SCALE = 0.22;

function DamageSummary({ title, damage }) {
    const drawing = useMemo(() => createDamageDrawing(damage), [damage]);

    return (
        <View style={styles.damage}>
            <DrawingView drawing={drawing} scale={DAMAGE_PREVIEW_SCALE} />
            <View style={styles.damageText}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="small" tone="muted" numberOfLines={2}>
                    {formatZones(damage.zones) || damage.description}
                </Text>
            </View>
        </View>
    );
}

function SketchPreview({ record }) {
    const drawing = useMemo(
        () => createSketchDrawing(record.sketch, getAllVehicles(record)),
        [record],
    );

    return (
        <SketchFrame
            renderContent={(scale) => (
                <DrawingView drawing={drawing} scale={scale} />
            )}
        />
    );
}

function getFactGroups(record) {
    const { circumstances } = record;

    return [
        {
            id: 'circumstances',
            facts: [
                ...getCircumstanceFacts(circumstances),
                ...getConditionFacts(circumstances),
            ],
        },
        ...getAllVehicles(record).map(({ id, title, movement, damage }) => ({
            id,
            title,
            facts: [...getMovementFacts(movement), ...getDamageFacts(damage)],
        })),
    ];
}

export function WhatHappenedSection() {
    const record = useRecord();
    const openScreen = useOpenRecordScreen();
    const { circumstances, movements, sketch } = record;
    const isDescribed = hasAnyValue({ circumstances, movements });
    const { visibleItems: damagedVehicles, showAllButton } = useShortenedList(
        getAllVehicles(record).filter(({ damage }) => hasAnyValue(damage)),
        'damaged vehicles',
    );

    return (
        <Section title={CIRCUMSTANCES_TITLE}>
            <ListCard>
                {isDescribed ? (
                    <SummaryRow
                        accessibilityHint="Edits the description"
                        onPress={() => openScreen('CircumstancesEditor')}
                    >
                        <CircumstancesSummary record={record} />
                    </SummaryRow>
                ) : (
                    <ListRow
                        icon="notes"
                        title="Describe it"
                        subtitle="Your words, the road and the weather"
                        onPress={() => openScreen('CircumstancesEditor')}
                    />
                )}
                {damagedVehicles.length === 0 && (
                    <ListRow
                        icon="collision"
                        title="Mark the damage"
                        subtitle="Tap where each car was hit"
                        onPress={() => openScreen('DamageEditor')}
                    />
                )}
                {damagedVehicles.map(({ id, title, damage }) => (
                    <SummaryRow
                        key={id}
                        accessibilityHint="Edits the damage"
                        onPress={() =>
                            openScreen('DamageEditor', { vehicleId: id })
                        }
                    >
                        <DamageSummary title={title} damage={damage} />
                    </SummaryRow>
                ))}
                {showAllButton}
                {sketch ? (
                    <SummaryRow
                        aria-label="Edit sketch"
                        onPress={() => openScreen('SketchEditor')}
                    >
                        <SketchPreview record={record} />
                    </SummaryRow>
                ) : (
                    <ListRow
                        icon="route"
                        title="Sketch the scene"
                        subtitle="Drag the cars into position"
                        onPress={() => openScreen('SketchEditor')}
                    />
                )}
                {(isDescribed || damagedVehicles.length > 0) && (
                    <AllDetails
                        sectionTitle={CIRCUMSTANCES_TITLE}
                        getGroups={() => getFactGroups(record)}
                    />
                )}
            </ListCard>
        </Section>
    );
}

const styles = StyleSheet.create({
    damage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    damageText: { flex: 1 },
});
