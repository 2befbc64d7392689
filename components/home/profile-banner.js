import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useActions, useAppStore } from '../../lib/store/store-context';
import { Card } from '../design-system/card';
import { IconButton } from '../design-system/icon-button';
import { ListRow } from '../design-system/list-row';
import { RADIUS, SPACING } from '../design-system/theme';
import { useAsyncAction } from '../design-system/use-async-action';
import { SaveErrorNotice } from '../forms/save-error-notice';

export function ProfileBanner() {
    const navigation = useNavigation();
    const { updateSettings } = useActions();
    const isVisible = useAppStore(
        ({ profile, settings }) =>
            profile === null && !settings.profileBannerDismissed,
    );
    const dismissal = useAsyncAction(() =>
        updateSettings({ profileBannerDismissed: true }),
    );

    if (!isVisible) {
        return null;
    }

    return (
        <>
            <Card style={styles.banner}>
                <ListRow
                    icon="car"
                    tone="accent"
                    title="Add your vehicle and policy"
                    subtitle="Saved once, filled into every record."
                    hasChevron={false}
                    style={styles.link}
                    onPress={() => navigation.navigate('Profile')}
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
