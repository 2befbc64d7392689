import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isEditableStatus } from '../../lib/domain/read-status';
import { findRegionalNumber } from '../../lib/domain/settings';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Card } from '../design-system/card';
import { IconButton } from '../design-system/icon-button';
import { ListRow } from '../design-system/list-row';
import { RADIUS, SPACING } from '../design-system/theme';
import { useAsyncAction } from '../design-system/use-async-action';
import { SaveErrorNotice } from '../forms/save-error-notice';
import { useRegion } from '../navigation/region-scope';

/** Dismissing it sets the setting `dismissalSettingName`. */
function Banner({ routeName, dismissalSettingName, ...rowProps }) {
    const navigation = useNavigation();
    const { updateSettings } = useActions();
    const dismissal = useAsyncAction(() =>
        updateSettings({ [dismissalSettingName]: true }),
    );

    return (
        <>
            <Card style={styles.banner}>
                <ListRow
                    {...rowProps}
                    tone="accent"
                    hasChevron={false}
                    style={styles.link}
                    onPress={() => navigation.navigate(routeName)}
                />
                <IconButton
                    label="Dismiss"
                    icon="close"
                    onPress={dismissal.runAction}
                />
            </Card>
            {dismissal.error && <SaveErrorNotice error={dismissal.error} />}
        </>
    );
}

/** At most one banner: the profile's, or else the region's emergency number. */
export function HomeBanner() {
    const profile = useAppStore((state) => state.profile);
    const settings = useAppStore((state) => state.settings);
    const isLoaded = useAppStore(
        ({ profileStatus, settingsStatus }) =>
            isEditableStatus(profileStatus) && settingsStatus === 'loaded',
    );
    const regionalNumber = findRegionalNumber(useRegion().regionCode);

    if (!isLoaded) {
        return null;
    }

    // Distinct keys, so that a double tap on Dismiss does not dismiss both.
    if (profile === null && !settings.profileBannerDismissed) {
        return (
            <Banner
                key="profile"
                icon="car"
                title="Add your vehicle and policy"
                subtitle="Saved once, filled into every record."
                routeName="Profile"
                dismissalSettingName="profileBannerDismissed"
            />
        );
    }

    if (
        !regionalNumber ||
        regionalNumber.emergencyNumber === settings.emergencyNumber ||
        settings.emergencyBannerDismissed
    ) {
        return null;
    }

    return (
        <Banner
            key="emergencyNumber"
            icon="phone"
            title={`Use ${regionalNumber.emergencyNumber} for emergencies?`}
            subtitle={`It is the number in ${regionalNumber.countryName}. Yours is set to ${settings.emergencyNumber}.`}
            routeName="EmergencyNumber"
            dismissalSettingName="emergencyBannerDismissed"
        />
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: 0,
        paddingLeft: SPACING.lg,
        borderRadius: RADIUS.row,
    },
    link: { flex: 1 },
});
