import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { countCharacters } from '../../lib/domain/normalization';
import { useTouchTracking } from '../design-system/tap-guard';
import { MAX_FONT_SCALE, Text } from '../design-system/text';
import { TYPOGRAPHY } from '../design-system/theme';
import { useColors } from '../design-system/use-theme';
import { FormField, useFieldStyles } from './form-field';

const VERBATIM = { autoCorrect: false, spellCheck: false };

const KEYBOARD_PROPS = {
    name: { ...VERBATIM, autoCapitalize: 'words' },
    identifier: { ...VERBATIM, autoCapitalize: 'characters' },
    phone: { ...VERBATIM, inputMode: 'tel' },
    email: { ...VERBATIM, autoCapitalize: 'none', inputMode: 'email' },
    digits: { ...VERBATIM, inputMode: 'numeric' },
    // A sentence wraps but has no line breaks, so Return closes the keyboard.
    sentence: { autoCapitalize: 'sentences', multiline: true },
    paragraphs: {
        autoCapitalize: 'sentences',
        multiline: true,
        enterKeyHint: 'enter',
        submitBehavior: 'newline',
    },
};

function CharacterCounter({ text, maxLength }) {
    const count = countCharacters(text);

    return (
        <Text
            variant="mono"
            style={styles.counter}
            tone={count > maxLength ? 'danger' : 'muted'}
        >
            {`${count} / ${maxLength}`}
        </Text>
    );
}

/**
 * `type` selects the keyboard. Return moves to the field `nextFieldName`.
 * `maxLength` only shows a counter, so that pasted text is never truncated.
 */
export function ControlledTextField({
    name,
    label,
    type,
    nextFieldName,
    maxLength,
    value,
    error,
    onChange,
    ...inputProps
}) {
    const fieldStyles = useFieldStyles();
    const colors = useColors();
    const { setFocus } = useFormContext();
    const [isFocused, setIsFocused] = useState(false);
    const { consumeAccidentalTouch, touchProps } = useTouchTracking();

    // A native field takes the focus by itself, so that can only be reverted.
    function handleFocus(event) {
        if (consumeAccidentalTouch()) {
            event.target.blur();
        } else {
            setIsFocused(true);
        }
    }

    // A touch on an autofocused field causes no focus event to consume it.
    function handleBlur() {
        consumeAccidentalTouch();
        setIsFocused(false);
    }

    return (
        <FormField
            name={name}
            label={label}
            error={error}
            counter={
                maxLength && (
                    <CharacterCounter text={value} maxLength={maxLength} />
                )
            }
        >
            <TextInput
                aria-label={label}
                value={value}
                // Autofill services must not store other people's details.
                autoComplete="off"
                importantForAutofill="no"
                enterKeyHint={nextFieldName ? 'next' : 'done'}
                submitBehavior={nextFieldName ? 'submit' : 'blurAndSubmit'}
                placeholderTextColor={colors.muted}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[
                    fieldStyles.box,
                    styles.input,
                    styles[type],
                    { color: colors.text },
                    isFocused && fieldStyles.focusedBox,
                    error && fieldStyles.invalidBox,
                ]}
                onChangeText={onChange}
                onFocus={handleFocus}
                onBlur={handleBlur}
                onSubmitEditing={
                    nextFieldName && (() => setFocus(nextFieldName))
                }
                {...touchProps}
                {...KEYBOARD_PROPS[type]}
                {...inputProps}
            />
        </FormField>
    );
}

/** A ControlledTextField whose value is the form's field `name`. */
export function TextField(props) {
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ name: props.name });

    return (
        <ControlledTextField
            {...props}
            ref={ref}
            value={value}
            error={error}
            onChange={onChange}
        />
    );
}

const styles = StyleSheet.create({
    counter: { flexShrink: 0 },
    input: { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: 17 },
    sentence: { minHeight: 80, textAlignVertical: 'top' },
    paragraphs: { minHeight: 160, textAlignVertical: 'top' },
});
