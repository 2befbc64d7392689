import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, LinkButton } from '../design-system/button';
import { SPACING } from '../design-system/theme';
import { FormField } from './form-field';

/** `labels` maps each selectable value to its label. No selection is null. */
export function ChoiceField({ name, label, labels }) {
    const { value, onChange } = useController({ name }).field;

    return (
        <FormField name={name} label={label}>
            <View role="radiogroup" aria-label={label} style={styles.options}>
                {[...labels].map(([optionValue, optionLabel]) => {
                    const isSelected = optionValue === value;

                    return (
                        <Button
                            key={optionLabel}
                            role="radio"
                            aria-checked={isSelected}
                            label={optionLabel}
                            icon={isSelected ? 'check' : undefined}
                            variant={isSelected ? 'primary' : 'secondary'}
                            size="small"
                            style={styles.option}
                            onPress={() => onChange(optionValue)}
                        />
                    );
                })}
                {value !== null && (
                    <LinkButton
                        label="Clear"
                        aria-label={`Clear ${label}`}
                        onPress={() => onChange(null)}
                    />
                )}
            </View>
        </FormField>
    );
}

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    option: { minWidth: 68 },
});
