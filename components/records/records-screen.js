import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/domain/text-format';
import {
    useActions,
    useAppStore,
    useRecords,
} from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Screen, useBottomPadding } from '../design-system/screen';
import { Section } from '../design-system/section';
import { StateMessage } from '../design-system/state-message';
import { GUTTER, SPACING } from '../design-system/theme';
import { openGuide } from '../navigation/open-guide';
import { ScreenHeader } from '../navigation/screen-header';
import { DeletableRecordRow } from './deletable-record-row';
import { DeleteRecordSheet } from './delete-record-sheet';
import { RecordsLoading } from './records-loading';
import { UnreadableRecordsNotice } from './storage-notices';

// A list item is a record, or the title of the section that follows.
function isSectionTitle(item) {
    return typeof item === 'string';
}

function toSectionItems(title, records) {
    return records.length > 0 ? [title, ...records] : [];
}

function RecordList({ items, onDelete }) {
    const paddingBottom = useBottomPadding();

    function renderItem({ item }) {
        if (isSectionTitle(item)) {
            return (
                <View style={styles.sectionTitle}>
                    <Section title={item} />
                </View>
            );
        }

        return <DeletableRecordRow record={item} onDelete={onDelete} />;
    }

    return (
        <FlashList
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => (isSectionTitle(item) ? item : item.id)}
            getItemType={(item) => (isSectionTitle(item) ? 'title' : 'record')}
            contentContainerStyle={{ paddingBottom }}
            maintainVisibleContentPosition={{ disabled: true }}
        />
    );
}

function EmptyRecords({ onPractice }) {
    const isLoading = useAppStore((state) => state.loadStatus === 'loading');

    if (isLoading) {
        return <RecordsLoading />;
    }

    return (
        <StateMessage
            icon="report"
            title="No records yet"
            message="A practice run shows you how it works."
        >
            <Button
                label="Practice run"
                icon="practice"
                variant="secondary"
                onPress={onPractice}
            />
        </StateMessage>
    );
}

export function RecordsScreen({ navigation }) {
    const { startRecord } = useActions();
    const realRecords = useRecords({ isPractice: false });
    const practiceRecords = useRecords({ isPractice: true });
    const [recordToDelete, setRecordToDelete] = useState(null);
    const recordCount = realRecords.length + practiceRecords.length;
    const items = [
        ...toSectionItems('Accidents', realRecords),
        ...toSectionItems('Practice', practiceRecords),
    ];

    function closeSheet() {
        setRecordToDelete(null);
    }

    return (
        <Screen
            sheet={
                recordToDelete && (
                    <DeleteRecordSheet
                        record={recordToDelete}
                        onDeleted={closeSheet}
                        onCancel={closeSheet}
                    />
                )
            }
        >
            <ScreenHeader
                title="Records"
                subtitle={
                    recordCount > 0 &&
                    `${formatCount(recordCount, 'record')} · on this phone`
                }
            />
            <View style={styles.notice}>
                <UnreadableRecordsNotice />
            </View>
            {recordCount > 0 ? (
                <RecordList items={items} onDelete={setRecordToDelete} />
            ) : (
                <EmptyRecords
                    onPractice={() =>
                        openGuide(navigation, startRecord({ isPractice: true }))
                    }
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    notice: { paddingTop: SPACING.sm, paddingHorizontal: GUTTER },
    sectionTitle: { paddingHorizontal: GUTTER },
});
