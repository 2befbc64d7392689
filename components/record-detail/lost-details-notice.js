import { StyleSheet, View } from 'react-native';
import { useActions } from '../../lib/store/store-context';
import { ActionNotice } from '../design-system/action-notice';
import { SPACING } from '../design-system/theme';
import { useAsyncAction } from '../design-system/use-async-action';
import { SaveErrorNotice } from '../forms/save-error-notice';
import { useRecord } from '../navigation/record-scope';

/** Shown for a record that was rebuilt from sidecars, until it is dismissed. */
export function LostDetailsNotice() {
    const { hasLostDetails, id } = useRecord();
    const { updateRecord } = useActions();
    const dismissal = useAsyncAction(() =>
        updateRecord(id, { hasLostDetails: false }),
    );

    if (!hasLostDetails) {
        return null;
    }

    return (
        <View style={styles.notices}>
            <ActionNotice
                title="The details were lost"
                message="Only the photos could be recovered. Check the accident time too."
                action={{ label: 'Dismiss', onPress: dismissal.runAction }}
            />
            {dismissal.error && <SaveErrorNotice error={dismissal.error} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notices: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
