import { useFormContext, useWatch } from 'react-hook-form';
import {
    areProfilesEqual,
    MY_DETAILS_TITLE,
    MY_VEHICLE_TITLE,
    profileFormSchema,
} from '../../lib/domain/profile';
import { useActions, useAppStore } from '../../lib/store/store-context';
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

function MyDetailsForm({
    hint = 'Changes here apply to this record only.',
    ...editorProps
}) {
    return (
        <RecordFieldEditor
            fieldName="myDetails"
            schema={profileFormSchema}
            {...editorProps}
        >
            <Text tone="muted">{hint}</Text>
            <SavedDetailsButton />
            <ProfileFields />
        </RecordFieldEditor>
    );
}

export function MyVehicleScreen() {
    return <MyDetailsForm title={MY_VEHICLE_TITLE} />;
}

/** Opened from an empty "Show my details". It also creates a missing profile. */
export function FirstDetailsScreen() {
    const hasProfile = useAppStore((state) => state.profile !== null);
    const { saveProfile } = useActions();

    if (hasProfile) {
        return <MyDetailsForm title={MY_DETAILS_TITLE} />;
    }

    return (
        <MyDetailsForm
            title={MY_DETAILS_TITLE}
            hint="Saved in this record, and filled into every new one."
            onSaved={saveProfile}
        />
    );
}
