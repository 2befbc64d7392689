import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_NAME } from '../../lib/domain/brand';
import { PROFILE_TITLE } from '../../lib/domain/profile';
import { useActions } from '../../lib/store/store-context';
import { AppMark } from '../design-system/app-mark';
import { Button } from '../design-system/button';
import { IconButton } from '../design-system/icon-button';
import { PrivacyNote } from '../design-system/privacy-note';
import { Screen, ScreenScrollView } from '../design-system/screen';
import { Section } from '../design-system/section';
import { HEADER_FONT_SCALE, Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { openGuide } from '../navigation/open-guide';
import { DraftList } from '../records/draft-list';
import {
    UnreadablePreferencesNotices,
    UnreadableRecordsNotice,
    UnsavedProgressNotice,
} from '../records/storage-notices';
import { HomeBanner } from './home-banner';
import { RecentRecords } from './recent-records';
import { StartButton } from './start-button';

export function HomeScreen({ navigation }) {
    const insets = useSafeAreaInsets();
    const { startRecord } = useActions();

    function startGuide({ isPractice }) {
        openGuide(navigation, startRecord({ isPractice }));
    }

    return (
        <Screen>
            <View
                style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
            >
                <AppMark size={34} />
                <Text
                    role="heading"
                    variant="title"
                    maxFontSizeMultiplier={HEADER_FONT_SCALE}
                    style={styles.title}
                >
                    {APP_NAME}
                </Text>
                <IconButton
                    label={PROFILE_TITLE}
                    icon="car"
                    onPress={() => navigation.navigate('Profile')}
                />
                <IconButton
                    label="Settings"
                    icon="settings"
                    onPress={() => navigation.navigate('Settings')}
                />
            </View>
            <ScreenScrollView>
                <View style={styles.actions}>
                    <StartButton
                        onPress={() => startGuide({ isPractice: false })}
                    />
                    <Button
                        label="Practice run"
                        icon="practice"
                        variant="secondary"
                        onPress={() => startGuide({ isPractice: true })}
                    />
                    <UnsavedProgressNotice />
                    <UnreadableRecordsNotice />
                    <UnreadablePreferencesNotices />
                    <DraftList />
                    <HomeBanner />
                </View>
                <Section
                    title="Recent records"
                    action={{
                        label: 'All records',
                        onPress: () => navigation.navigate('Records'),
                    }}
                >
                    <RecentRecords />
                </Section>
                <View style={styles.footer}>
                    <PrivacyNote>
                        Works offline. Everything stays on this phone.
                    </PrivacyNote>
                </View>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: GUTTER,
        paddingRight: SPACING.xs,
        paddingBottom: SPACING.sm,
    },
    title: { flex: 1, paddingLeft: SPACING.md },
    actions: { gap: SPACING.md, paddingVertical: SPACING.sm },
    footer: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACING.lg },
});
