import { FlashList } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../design-system/screen';
import { Section } from '../design-system/section';
import { GUTTER } from '../design-system/theme';
import { DeletableRecordRow } from './deletable-record-row';
import { UnrecoverableRecordRow } from './unrecoverable-record';

function toSectionItems(title, type, values) {
    if (values.length === 0) {
        return [];
    }

    return [
        { key: title, type: 'title', value: title },
        ...values.map((value) => ({ key: value.id, type, value })),
    ];
}

export function RecordList({
    header,
    realRecords,
    practiceRecords,
    unrecoverableRecords,
    onDelete,
    onDeleteUnrecoverable,
}) {
    const paddingBottom = useBottomPadding();
    const closeSwipedRowRef = useRef(null);

    // At most one row stays open.
    const handleSwipe = useCallback((closeRow) => {
        if (closeSwipedRowRef.current !== closeRow) {
            closeSwipedRowRef.current?.();
            closeSwipedRowRef.current = closeRow;
        }
    }, []);

    function renderItem({ item: { type, value } }) {
        if (type === 'title') {
            return (
                <View style={styles.sectionTitle}>
                    <Section title={value} />
                </View>
            );
        }

        if (type === 'unrecoverable') {
            return (
                <UnrecoverableRecordRow
                    entry={value}
                    onDelete={onDeleteUnrecoverable}
                />
            );
        }

        return (
            <DeletableRecordRow
                record={value}
                onDelete={onDelete}
                onSwipe={handleSwipe}
            />
        );
    }

    return (
        <FlashList
            data={[
                ...toSectionItems(
                    'Could not be opened',
                    'unrecoverable',
                    unrecoverableRecords,
                ),
                ...toSectionItems('Accidents', 'record', realRecords),
                ...toSectionItems('Practice', 'record', practiceRecords),
            ]}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            ListHeaderComponent={header}
            contentContainerStyle={{ paddingBottom }}
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}

const styles = StyleSheet.create({
    sectionTitle: { paddingHorizontal: GUTTER },
});
