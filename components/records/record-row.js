import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatDate, getAccidentLocalTime } from '../../lib/domain/local-time';
import { findCoverPhoto } from '../../lib/domain/photos';
import { isCapturing } from '../../lib/domain/record';
import { formatCount } from '../../lib/domain/text-format';
import { Badge } from '../design-system/badge';
import { getRowCardStyle } from '../design-system/card';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { createStylesHook } from '../design-system/use-theme';
import { PracticeBadge } from '../navigation/practice-marks';
import { useTimeFormat } from '../navigation/region-scope';
import { Thumbnail } from '../photos/thumbnail';
import { StatusBadge } from './status-badge';

function RecordSummary({ record, coverPhoto }) {
    const styles = useStyles();
    const { formatLocalTime } = useTimeFormat();
    const localTime = getAccidentLocalTime(record);
    const photoCount = formatCount(record.photos.length, 'photo');

    return (
        <>
            <Thumbnail photo={coverPhoto} size={52} />
            <View style={styles.content}>
                <View style={styles.line}>
                    <Text variant="bodyStrong">{formatDate(localTime)}</Text>
                    <StatusBadge record={record} />
                </View>
                {record.locationText !== '' && (
                    <Text variant="small" numberOfLines={1}>
                        {record.locationText}
                    </Text>
                )}
                <View style={styles.line}>
                    <Text variant="mono" tone="muted">
                        {`${formatLocalTime(localTime)} · ${photoCount}`}
                    </Text>
                    {record.isPractice && <PracticeBadge />}
                    {record.restoredAt !== null && <Badge label="Restored" />}
                </View>
            </View>
        </>
    );
}

/** Looks like RecordRow, and is not a button. */
export function RecordCard({ record, coverPhoto }) {
    const styles = useStyles();

    return (
        <View accessible style={styles.row}>
            <RecordSummary record={record} coverPhoto={coverPhoto} />
        </View>
    );
}

export function RecordRow({ record, ...props }) {
    const styles = useStyles();
    const navigation = useNavigation();

    function openRecord() {
        if (isCapturing(record)) {
            navigation.navigate('Guide', {
                recordId: record.id,
                isResumed: true,
            });
        } else {
            navigation.navigate('RecordDetail', { recordId: record.id });
        }
    }

    return (
        <TouchTarget style={styles.row} onPress={openRecord} {...props}>
            <RecordSummary
                record={record}
                coverPhoto={findCoverPhoto(record.photos)}
            />
        </TouchTarget>
    );
}

const useStyles = createStylesHook((colors) => ({
    row: { ...getRowCardStyle(colors), padding: SPACING.md },
    content: { flex: 1, gap: SPACING.xs },
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: SPACING.xs,
    },
}));
