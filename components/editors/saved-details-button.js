import { useFormContext, useWatch } from 'react-hook-form';
import { areProfilesEqual, listReplacedFacts } from '../../lib/domain/profile';
import { useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { useRequestConfirmation } from '../forms/confirmation-context';

/** Fills the form from the profile, and asks before it replaces any value. */
export function SavedDetailsButton() {
    const profile = useAppStore((state) => state.profile);
    const requestConfirmation = useRequestConfirmation();
    const { reset } = useFormContext();
    const values = useWatch();

    if (profile === null || areProfilesEqual(profile, values)) {
        return null;
    }

    function handlePress() {
        const labels = listReplacedFacts(values, profile).map(
            ({ label }) => label,
        );

        if (labels.length === 0) {
            reset(profile);

            return;
        }

        requestConfirmation({
            icon: 'car',
            tone: 'accent',
            title: 'Replace what is here?',
            message: `Your saved details will replace or clear: ${labels.join('; ')}.`,
            confirmLabel: 'Replace details',
            onConfirm: () => reset(profile),
        });
    }

    return (
        <Button
            label="Use my saved details"
            icon="car"
            variant="secondary"
            onPress={handlePress}
        />
    );
}
