import { StyleSheet, View } from 'react-native';
import { useAppStore, useRecords } from '../../lib/store/store-context';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { RecordRow } from '../records/record-row';
import { RecordsLoading } from '../records/records-loading';

const RECENT_RECORD_COUNT = 3;

export function RecentRecords() {
    const isLoading = useAppStore((state) => state.loadStatus === 'loading');
    const records = useRecords({ isPractice: false });

    if (isLoading) {
        return <RecordsLoading />;
    }

    if (records.length === 0) {
        return (
            <Card style={styles.empty}>
                <Text variant="bodyStrong" isCentered>
                    No records yet
                </Text>
                <Text variant="small" tone="muted" isCentered>
                    A practice run shows you how it works.
                </Text>
            </Card>
        );
    }

    return (
        <View style={styles.rows}>
            {records.slice(0, RECENT_RECORD_COUNT).map((record) => (
                <RecordRow key={record.id} record={record} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { paddingVertical: SPACING.xxl },
    rows: { gap: SPACING.sm },
});
