import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from '../date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    DateTimePickerAndroid: {
        dismiss: jest.fn(async () => true),
        open: jest.fn(),
    },
    default: 'DateTimePicker',
}));

const handleChange = jest.fn();
const handleClose = jest.fn();
const handleError = jest.fn();

function createPicker(props) {
    return (
        <DatePicker
            label="Accident time"
            mode="time"
            onChange={handleChange}
            onClose={handleClose}
            onError={handleError}
            value="14:05"
            {...props}
        />
    );
}

function getPickerOptions() {
    return Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.root.props;
}

// The native pickers display `value` in timeZoneName, or else in the phone's
// zone. The Swedish locale formats as ISO 8601.
function getDisplayedValue(phoneTimeZone) {
    const { mode, timeZoneName, value } = getPickerOptions();

    return value.toLocaleString('sv-SE', {
        [`${mode}Style`]: 'short',
        timeZone: timeZoneName ?? phoneTimeZone,
    });
}

function advanceSelection(minutes) {
    const { onValueChange, value } = getPickerOptions();
    const timestamp = value.getTime() + minutes * 60_000;

    onValueChange({ nativeEvent: { timestamp } }, new Date(timestamp));
}

beforeEach(() => jest.clearAllMocks());

test.each([
    ['date', '2027-12-31', 'Pacific/Kiritimati'],
    ['date', '2027-09-05', 'America/Santiago'],
    ['time', '02:30', 'America/New_York'],
    ['time', '00:00', 'Asia/Kathmandu'],
])('displays the %s %s unchanged in %s', (mode, value, phoneTimeZone) => {
    render(createPicker({ mode, value }));

    expect(getDisplayedValue(phoneTimeZone)).toBe(value);
});

test.each([
    {
        expected: '2028-02-29',
        minutes: 1440,
        mode: 'date',
        value: '2028-02-28',
    },
    { expected: '02:30', minutes: 60, mode: 'time', value: '01:30' },
])('reports the selected $mode', ({ expected, minutes, mode, value }) => {
    render(createPicker({ mode, value }));

    advanceSelection(minutes);

    expect(handleChange).toHaveBeenLastCalledWith(expected);
});

if (Platform.OS === 'ios') {
    test('labels the inline picker', () => {
        render(createPicker());

        expect(screen.getByLabelText('Accident time')).toBeOnTheScreen();
    });

    test('reports the displayed value before the wheel moves', () => {
        render(createPicker({ mode: 'date', value: '2027-01-08' }));

        expect(handleChange.mock.calls).toEqual([['2027-01-08']]);
    });

    test('stays open after a selection', () => {
        render(createPicker());

        advanceSelection(1);

        expect(handleClose).not.toHaveBeenCalled();
    });
}

if (Platform.OS === 'android') {
    test('calls onClose after a selection', () => {
        render(createPicker());

        advanceSelection(1);

        expect(handleClose).toHaveBeenCalledTimes(1);
    });

    test.each(['onDismiss', 'onError'])(
        'closes without a change after %s',
        (callbackName) => {
            render(createPicker());

            getPickerOptions()[callbackName]();

            expect(handleClose).toHaveBeenCalledTimes(1);
            expect(handleChange).not.toHaveBeenCalled();
        },
    );

    test('forwards the error of a dialog that cannot open', () => {
        const error = new Error('No current activity');
        render(createPicker());

        getPickerOptions().onError(error);

        expect(handleError).toHaveBeenCalledWith(error);
    });

    test('does not reopen the dialog when props change', () => {
        render(createPicker());

        screen.rerender(createPicker({ onChange: jest.fn(), value: '09:00' }));

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('reports to the latest onChange', () => {
        const handleLatestChange = jest.fn();
        render(createPicker());
        screen.rerender(createPicker({ onChange: handleLatestChange }));

        advanceSelection(1);

        expect(handleLatestChange).toHaveBeenCalledWith('14:06');
    });

    test('dismisses the dialog when it unmounts', () => {
        render(createPicker());

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    });

    test('ignores the dismissal of the dialog of a previous mode', () => {
        render(createPicker());
        const previousOptions = getPickerOptions();
        screen.rerender(createPicker({ mode: 'date', value: '2027-01-08' }));

        previousOptions.onDismiss();

        expect(handleClose).not.toHaveBeenCalled();
    });
}
