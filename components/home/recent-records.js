import { StyleSheet, View } from 'react-native';
import { useAppStore, useRecentRecords } from '../../lib/store/store-context';
import { Card } from '../design-system/card';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { LoadingIndicator } from '../forms/loading-indicator';
import { RecordRow } from '../records/record-row';

export function RecentRecords() {
    const records = useRecentRecords();
    const hasUnreadRecords = useAppStore(
        ({ loadStatus, unrecoverableRecords }) =>
            loadStatus === 'failed' || unrecoverableRecords.length > 0,
    );

    if (records === null) {
        return <LoadingIndicator label="Loading records" />;
    }

    if (records.length === 0 && !hasUnreadRecords) {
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
            {records.map((record) => (
                <RecordRow key={record.id} record={record} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    empty: { paddingVertical: SPACING.xxl },
    rows: { gap: SPACING.sm },
});
