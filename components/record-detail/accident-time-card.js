import { StyleSheet } from 'react-native';
import { ACCIDENT_TIME_TITLE } from '../../lib/domain/accident-time';
import { formatWeekdayDate, toLocalTime } from '../../lib/domain/local-time';
import { Card } from '../design-system/card';
import { Section } from '../design-system/section';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { useTimeFormat } from '../navigation/region-scope';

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
                    // The reason has its own line, and so its own direction.
                    <Text variant="small" tone="muted">
                        {`Edited. Originally ${formatAccidentTime(edit.original)}. Reason:\n${edit.reason}`}
                    </Text>
                )}
            </Section>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: 0 },
    time: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
