import DateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

// The native pickers exchange instants. In UTC, every wall-clock value is
// exactly one instant; the phone's zone can skip or repeat an hour.
const PICKER_TIME_ZONE = 'UTC';

function parseValue(mode, value) {
    return new Date(
        mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
    );
}

function formatValue(mode, date) {
    const [isoDate, isoTime] = date.toISOString().split('T');

    return mode === 'date' ? isoDate : isoTime.slice(0, 'HH:MM'.length);
}

function InlineDatePicker({ label, mode, onChange, value }) {
    const reportInitialValue = useEffectEvent(() => onChange(value));

    // The wheel has no confirm button, and sends no event until it moves.
    useEffect(() => {
        reportInitialValue();
    }, []);

    return (
        <DateTimePicker
            accessibilityLabel={label}
            display="spinner"
            mode={mode}
            onValueChange={(event, date) => onChange(formatValue(mode, date))}
            style={styles.inlinePicker}
            timeZoneName={PICKER_TIME_ZONE}
            value={parseValue(mode, value)}
        />
    );
}

// The library's Android component reopens the dialog, discarding the selection,
// whenever a callback prop changes. The imperative API opens it once.
function DialogDatePicker({ mode, onChange, onClose, onError, value }) {
    const getInitialDate = useEffectEvent(() => parseValue(mode, value));

    const handleResult = useEffectEvent((selectedDate) => {
        if (selectedDate) {
            onChange(formatValue(mode, selectedDate));
        }

        onClose();
    });

    const handleError = useEffectEvent((error) => {
        onError(error);
        onClose();
    });

    useEffect(() => {
        let isMounted = true;

        function reportResult(selectedDate) {
            // The cleanup's dismissal also produces a result.
            if (isMounted) {
                handleResult(selectedDate);
            }
        }

        DateTimePickerAndroid.open({
            mode,
            onDismiss: () => reportResult(null),
            onError: (error) => handleError(error),
            onValueChange: (event, date) => reportResult(date),
            timeZoneName: PICKER_TIME_ZONE,
            value: getInitialDate(),
        });

        return () => {
            isMounted = false;
            DateTimePickerAndroid.dismiss(mode).catch(() => {
                // Without an activity there is no dialog to dismiss.
            });
        };
    }, [mode]);

    return null;
}

// Without is24Hour or locale, both follow the phone's 12- or 24-hour setting.
export const DatePicker = Platform.select({
    android: DialogDatePicker,
    ios: InlineDatePicker,
});

const styles = StyleSheet.create({
    inlinePicker: { alignSelf: 'center' },
});
