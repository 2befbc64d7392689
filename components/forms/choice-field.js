import { useController } from 'react-hook-form';
import { LinkButton } from '../design-system/button';
import { ChoiceChips } from '../design-system/choice-chips';
import { FormField } from './form-field';

/**
 * `choices` maps each selectable value to its label. No selection is null, and
 * shows `fallbackValue` as selected.
 */
export function ChoiceField({ name, label, choices, fallbackValue = null }) {
    const { value, onChange } = useController({ name }).field;

    return (
        <FormField name={name} label={label}>
            <ChoiceChips
                label={label}
                choices={choices}
                value={value ?? fallbackValue}
                onChange={onChange}
            >
                {value !== null && (
                    <LinkButton
                        // Not "Clear", which is also a weather choice.
                        label="Reset"
                        aria-label={`Reset ${label}`}
                        onPress={() => onChange(null)}
                    />
                )}
            </ChoiceChips>
        </FormField>
    );
}
