import {
    ACCIDENT_TIME_LABELS,
    ACCIDENT_TIME_TITLE,
    createAccidentTimeFormSchema,
    getAccidentTimeValues,
    MAX_REASON_LENGTH,
    resolveAccidentTime,
} from '../../lib/domain/accident-time';
import { formatWeekdayDate } from '../../lib/domain/local-time';
import { formatTimeShift, getOffsetSeconds } from '../../lib/domain/offsets';
import { getCameraPhotos } from '../../lib/domain/photos';
import { formatCount, joinNonEmpty } from '../../lib/domain/text-format';
import { useServices } from '../../lib/store/services-context';
import { useActions } from '../../lib/store/store-context';
import { Text } from '../design-system/text';
import { DateTimeField } from '../forms/date-time-field';
import { FormScreen } from '../forms/form-screen';
import { TextField } from '../forms/text-field';
import { useRecord } from '../navigation/record-scope';
import { useTimeFormat } from '../navigation/region-scope';

function describeEarlierPhotos(photos, accidentAt) {
    const photoCount = photos.filter(
        ({ capturedAt }) => getOffsetSeconds(accidentAt, capturedAt) < 0,
    ).length;

    return (
        photoCount > 0 &&
        `The timeline will show ${formatCount(photoCount, 'photo')} as taken before the accident.`
    );
}

export function AccidentTimeScreen() {
    const { clock } = useServices();
    const record = useRecord();
    const { editAccidentTime } = useActions();
    const { formatClockTime } = useTimeFormat();

    function getConfirmation(values) {
        const { accidentAt } = resolveAccidentTime(record, values, clock);

        return {
            icon: 'clock',
            tone: 'accent',
            title: `Change to ${formatWeekdayDate(values.date)}, ${formatClockTime(values.time)}?`,
            message: joinNonEmpty(
                [
                    `That is ${formatTimeShift(record.accidentAt, accidentAt)}.`,
                    describeEarlierPhotos(
                        getCameraPhotos(record.photos),
                        accidentAt,
                    ),
                    'You cannot change it again.',
                ],
                ' ',
            ),
            confirmLabel: 'Change time',
        };
    }

    function handleSave(values) {
        return editAccidentTime(record.id, {
            ...resolveAccidentTime(record, values, clock),
            reason: values.reason,
        });
    }

    return (
        <FormScreen
            title={ACCIDENT_TIME_TITLE}
            schema={createAccidentTimeFormSchema(record, clock)}
            defaultValues={getAccidentTimeValues(record)}
            getConfirmation={getConfirmation}
            onSave={handleSave}
        >
            <Text tone="muted">
                You can change the time once. Use the local time at the scene.
                The report also prints the original time and your reason.
            </Text>
            <DateTimeField
                name="date"
                label={ACCIDENT_TIME_LABELS.date}
                mode="date"
                dependentFieldNames={['time', 'reason']}
            />
            <DateTimeField
                name="time"
                label={ACCIDENT_TIME_LABELS.time}
                mode="time"
                dependentFieldNames={['date', 'reason']}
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
