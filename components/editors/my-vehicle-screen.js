import {
    createProfileFormSchema,
    MY_DETAILS_TITLE,
    MY_VEHICLE_TITLE,
} from '../../lib/domain/profile';
import { isEditableStatus } from '../../lib/domain/read-status';
import { useServices } from '../../lib/store/services-context';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Text } from '../design-system/text';
import { ProfileFields } from '../forms/profile-fields';
import { RecordFieldEditor } from './record-field-editor';
import { SavedDetailsButton } from './saved-details-button';

function MyDetailsEditor({ title, createsProfile }) {
    const { clock } = useServices();
    const { saveProfile } = useActions();
    // A record that starts before the profile has loaded receives it later.
    const isLoading = useAppStore((state) => state.profileStatus === 'loading');

    return (
        <RecordFieldEditor
            title={title}
            fieldName="myDetails"
            schema={createProfileFormSchema(clock)}
            readStatus={isLoading ? 'loading' : 'loaded'}
            onSaved={createsProfile ? saveProfile : undefined}
        >
            <Text tone="muted">
                {createsProfile
                    ? 'Saved in this record, and filled into every new one.'
                    : 'Changes here apply to this record only.'}
            </Text>
            <SavedDetailsButton />
            <ProfileFields />
        </RecordFieldEditor>
    );
}

export function MyVehicleScreen() {
    return <MyDetailsEditor title={MY_VEHICLE_TITLE} />;
}

/** Opened from an empty "Show my details". It also creates a missing profile. */
export function FirstDetailsScreen() {
    const isProfileMissing = useAppStore(
        ({ profile, profileStatus }) =>
            profile === null && isEditableStatus(profileStatus),
    );

    return (
        <MyDetailsEditor
            title={MY_DETAILS_TITLE}
            createsProfile={isProfileMissing}
        />
    );
}
