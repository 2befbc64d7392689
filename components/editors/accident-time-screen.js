import {
    ACCIDENT_TIME_LABELS,
    ACCIDENT_TIME_TITLE,
    createAccidentTimeFormSchema,
    isAccidentTimeChanged,
    MAX_REASON_LENGTH,
} from '../../lib/domain/accident-time';
import {
    formatIsoDate,
    formatTime,
    formatUtcOffset,
    getAccidentLocalTime,
    toTimestamp,
} from '../../lib/domain/local-time';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { Text } from '../design-system/text';
import { DateTimeField } from '../forms/date-time-field';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useRecord } from '../navigation/record-scope';

const CONFIRMATION = {
    icon: 'clock',
    tone: 'accent',
    title: 'Change the accident time?',
    message:
        'You cannot change it again. The timeline is recalculated from the new time.',
    confirmLabel: 'Change time',
};

export function AccidentTimeScreen() {
    const { clock } = useServices();
    const record = useRecord();
    const { editAccidentTime } = useActions();
    const localTime = getAccidentLocalTime(record);

    // A reason with an unchanged minute does not use up the single edit.
    async function handleSave(values) {
        if (isAccidentTimeChanged(record, values)) {
            await editAccidentTime(record.id, {
                accidentAt: toTimestamp(
                    `${values.date}T${values.time}:00`,
                    record,
                ),
                reason: values.reason,
            });
        }
    }

    return (
        <FormScreen
            title={ACCIDENT_TIME_TITLE}
            schema={createAccidentTimeFormSchema(record, clock)}
            defaultValues={{
                date: formatIsoDate(localTime),
                time: formatTime(localTime),
                reason: '',
            }}
            getConfirmation={(values) =>
                isAccidentTimeChanged(record, values) && CONFIRMATION
            }
            onSave={handleSave}
        >
            <Text tone="muted">
                You can change the time once. The report also prints the
                original time and your reason. Times are in{' '}
                {formatUtcOffset(record.utcOffsetMinutes)}.
            </Text>
            <DateTimeField
                name="date"
                label={ACCIDENT_TIME_LABELS.date}
                mode="date"
            />
            <DateTimeField
                name="time"
                label={ACCIDENT_TIME_LABELS.time}
                mode="time"
            />
            <TextField
                name="reason"
                label={ACCIDENT_TIME_LABELS.reason}
                type="sentence"
                maxLength={MAX_REASON_LENGTH}
            />
        </FormScreen>
    );
}
