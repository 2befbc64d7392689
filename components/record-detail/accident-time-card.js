import { StyleSheet, View } from 'react-native';
import {
    ACCIDENT_TIME_LABELS,
    ACCIDENT_TIME_TITLE,
} from '../../lib/domain/accident-time';
import { formatWeekdayDate, toLocalTime } from '../../lib/domain/local-time';
import { Card } from '../design-system/card';
import { Section } from '../design-system/section';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { useTimeFormat } from '../navigation/region-scope';

// The reason is a Text of its own, so that it has its own direction.
function EditSummary({ originalTime, reason }) {
    return (
        <>
            <Text
                variant="small"
                tone="muted"
            >{`Edited. Originally ${originalTime}.`}</Text>
            <View style={styles.reason}>
                <Text
                    variant="small"
                    tone="muted"
                >{`${ACCIDENT_TIME_LABELS.reason}:`}</Text>
                <Text variant="small" tone="muted">
                    {reason}
                </Text>
            </View>
        </>
    );
}

export function AccidentTimeCard() {
    const record = useRecord();
    const openScreen = useOpenRecordScreen();
    const { formatLocalTime } = useTimeFormat();
    const edit = record.accidentAtEdited;
    const editAction = {
        label: 'Edit',
        'aria-label': 'Edit accident time',
        onPress: () => openScreen('AccidentTimeEditor'),
    };

    function formatAccidentTime(timestamp) {
        const localTime = toLocalTime(timestamp, record);

        return `${formatWeekdayDate(localTime)}, ${formatLocalTime(localTime)}`;
    }

    return (
        <Card style={styles.card}>
            <Section
                title={ACCIDENT_TIME_TITLE}
                action={edit === null && editAction}
            >
                <Text variant="title" style={styles.time}>
                    {formatAccidentTime(record.accidentAt)}
                </Text>
                {edit && (
                    <EditSummary
                        originalTime={formatAccidentTime(edit.original)}
                        reason={edit.reason}
                    />
                )}
            </Section>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: 0 },
    reason: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
    time: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
