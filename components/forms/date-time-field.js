import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDate, getToday } from '../../lib/domain/local-time';
import { useServices } from '../../lib/store/services-context';
import { LinkButton } from '../design-system/button';
import { Icon } from '../design-system/icon';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { TouchTarget } from '../design-system/touch-target';
import { useTimeFormat } from '../navigation/region-scope';
import { FormField, useFieldStyles } from './form-field';
import { useFormLayout } from './form-layout';

const MODE_ICONS = { date: 'calendar', time: 'clock' };

/**
 * Opens the system picker. Only a date can be `isClearable`, to null. A change
 * also validates the fields `dependentFieldNames` again.
 */
export function DateTimeField({
    name,
    label,
    mode,
    isClearable,
    dependentFieldNames,
}) {
    const fieldStyles = useFieldStyles();
    const { clock, DatePicker, reportError } = useServices();
    const { scrollToField } = useFormLayout();
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ name, rules: { deps: dependentFieldNames } });
    const [isOpen, setIsOpen] = useState(false);
    const { formatClockTime } = useTimeFormat();
    const formatValue = mode === 'date' ? formatDate : formatClockTime;
    const valueText = value === null ? 'Choose a date' : formatValue(value);

    function togglePicker() {
        Keyboard.dismiss();
        setIsOpen(!isOpen);
    }

    function handleClear() {
        setIsOpen(false);
        onChange(null);
    }

    return (
        <FormField name={name} label={label} error={error}>
            <View style={styles.row}>
                <TouchTarget
                    aria-label={`${label}: ${valueText}`}
                    aria-expanded={isOpen}
                    style={[
                        fieldStyles.box,
                        styles.button,
                        isOpen && fieldStyles.focusedBox,
                        error && fieldStyles.invalidBox,
                    ]}
                    onPress={togglePicker}
                >
                    <Text tone={value === null ? 'muted' : 'text'}>
                        {valueText}
                    </Text>
                    <Icon name={MODE_ICONS[mode]} tone="muted" />
                </TouchTarget>
                {isClearable && value !== null && (
                    <LinkButton
                        label="Clear"
                        aria-label={`Clear ${label}`}
                        onPress={handleClear}
                    />
                )}
            </View>
            {isOpen && (
                // An inline picker can open below the visible part of the form.
                <View onLayout={() => scrollToField(name)}>
                    <DatePicker
                        mode={mode}
                        label={label}
                        value={value ?? getToday(clock)}
                        onChange={onChange}
                        onClose={() => setIsOpen(false)}
                        onError={reportError}
                    />
                </View>
            )}
        </FormField>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    button: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
});
