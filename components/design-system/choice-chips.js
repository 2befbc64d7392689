import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { SPACING } from './theme';

/** `choices` maps each value to its label. `children` follow the chips. */
export function ChoiceChips({ label, choices, value, onChange, children }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
            {[...choices].map(([choiceValue, choiceLabel]) => {
                const isSelected = choiceValue === value;

                return (
                    <Button
                        key={choiceLabel}
                        role="radio"
                        aria-checked={isSelected}
                        label={choiceLabel}
                        icon={isSelected ? 'check' : undefined}
                        variant={isSelected ? 'primary' : 'secondary'}
                        size="small"
                        style={styles.chip}
                        onPress={() => onChange(choiceValue)}
                    />
                );
            })}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    chip: { minWidth: 68 },
});
