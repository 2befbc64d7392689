import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import {
    createProfileFormSchema,
    EMPTY_PROFILE,
    PROFILE_TITLE,
} from '../../lib/domain/profile';
import { useServices } from '../../lib/store/services-context';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Button } from '../design-system/button';
import { Text } from '../design-system/text';
import { FormScreen } from '../forms/form-screen';
import { ProfileFields } from '../forms/profile-fields';
import { SHOW_DETAILS_LABEL } from '../help/scene-labels';

function ShowDetailsButton() {
    const navigation = useNavigation();
    const { getValues } = useFormContext();

    return (
        <Button
            label={SHOW_DETAILS_LABEL}
            icon="license"
            variant="secondary"
            onPress={() =>
                navigation.navigate('ShowDetails', { details: getValues() })
            }
        />
    );
}

export function ProfileScreen() {
    const profile = useAppStore((state) => state.profile);
    const profileStatus = useAppStore((state) => state.profileStatus);
    const { clock } = useServices();
    const { saveProfile } = useActions();

    return (
        <FormScreen
            title={PROFILE_TITLE}
            schema={createProfileFormSchema(clock)}
            defaultValues={profile ?? EMPTY_PROFILE}
            readStatus={profileStatus}
            onSave={saveProfile}
        >
            <Text tone="muted">
                Filled into every new record. Records you already have stay as
                they are.
            </Text>
            {profile && <ShowDetailsButton />}
            <ProfileFields />
        </FormScreen>
    );
}
