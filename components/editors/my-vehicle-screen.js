import { useFormContext, useWatch } from 'react-hook-form';
import {
    areProfilesEqual,
    MY_VEHICLE_TITLE,
    profileFormSchema,
} from '../../lib/domain/profile';
import { useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Text } from '../design-system/text';
import { ProfileFields } from '../forms/profile-fields';
import { RecordFieldEditor } from './record-field-editor';

function SavedDetailsButton() {
    const profile = useAppStore((state) => state.profile);
    const { reset } = useFormContext();
    const values = useWatch();

    if (profile === null || areProfilesEqual(profile, values)) {
        return null;
    }

    return (
        <Button
            label="Use my saved details"
            icon="car"
            variant="secondary"
            onPress={() => reset(profile, { keepDefaultValues: true })}
        />
    );
}

export function MyVehicleScreen() {
    return (
        <RecordFieldEditor
            title={MY_VEHICLE_TITLE}
            fieldName="myDetails"
            schema={profileFormSchema}
        >
            <Text tone="muted">Changes here apply to this record only.</Text>
            <SavedDetailsButton />
            <ProfileFields />
        </RecordFieldEditor>
    );
}
