import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatDate, toLocalTime } from '../../lib/domain/local-time';
import { useActions } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Card } from '../design-system/card';
import { IconTile } from '../design-system/icon';
import { IconButton } from '../design-system/icon-button';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { openGuide } from '../navigation/open-guide';
import { useRecord } from '../navigation/record-scope';
import { useTimeFormat } from '../navigation/region-scope';

export function ResumeBanner({ onDismiss }) {
    const navigation = useNavigation();
    const record = useRecord();
    const { startRecord } = useActions();
    const { formatLocalTime } = useTimeFormat();
    const startTime = toLocalTime(record.createdAt, record);
    const title = record.isPractice
        ? 'Continuing a practice run'
        : 'Continuing a record';
    const message = `Started ${formatDate(startTime)}, ${formatLocalTime(startTime)}`;

    useAnnouncement(`${title}. ${message}`);

    return (
        <Card style={styles.banner}>
            <View style={styles.row}>
                <IconTile name="clock" tone="accent" />
                <View style={styles.text}>
                    <Text variant="bodyStrong">{title}</Text>
                    <Text variant="small" tone="muted">
                        {message}
                    </Text>
                </View>
                <IconButton label="Dismiss" icon="close" onPress={onDismiss} />
            </View>
            <Button
                label="Start a new record"
                variant="secondary"
                size="small"
                onPress={() =>
                    openGuide(navigation, startRecord({ isPractice: false }))
                }
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    banner: { gap: SPACING.sm, padding: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    text: { flex: 1 },
});
