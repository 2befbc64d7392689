import { StyleSheet, View } from 'react-native';
import { ListCard } from '../design-system/card';
import { IconTile } from '../design-system/icon';
import { Screen, ScreenScrollView } from '../design-system/screen';
import { Text } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { ScreenHeader } from '../navigation/screen-header';

function Topic({ icon, title, children }) {
    return (
        <View style={styles.topic}>
            <IconTile name={icon} />
            <View style={styles.text}>
                <Text role="heading" aria-level={2} variant="bodyStrong">
                    {title}
                </Text>
                <Text variant="small" tone="muted">
                    {children}
                </Text>
            </View>
        </View>
    );
}

/** The privacy policy. docs/privacy.md says what enforces each statement. */
export function PrivacyScreen() {
    return (
        <Screen>
            <ScreenHeader title="Privacy" />
            <ScreenScrollView style={styles.content}>
                <Text variant="lead">
                    Scenekeep collects no data. What you record stays on this
                    phone until you share it, print it or save a copy.
                </Text>
                <ListCard>
                    <Topic icon="network" title="No account or network">
                        There is no sign-in, server, advertising, analytics or
                        crash reporting.
                    </Topic>
                    <Topic icon="lock" title="What is kept">
                        Your photos and what you type, including unsaved
                        changes, are kept in Scenekeep&apos;s private storage.
                        Anyone who can unlock this phone can open them.
                    </Topic>
                    <Topic icon="camera" title="Camera and photos">
                        Photos are not added to your photo library and carry no
                        location. Scenekeep does not use your location,
                        microphone or contacts. From your photo library it
                        receives only the photos you choose, and removes their
                        location.
                    </Topic>
                    <Topic icon="share" title="Sharing">
                        You choose who gets a report or photos. License and
                        insurance photos leave only with the report, and you can
                        leave any photo out. The app or printer you choose then
                        has its own copy.
                    </Topic>
                    <Topic icon="mobile" title="Backups">
                        Records are left out of this phone&apos;s backups and do
                        not move to a new phone by themselves. Save a copy of
                        each record before you change phones.
                    </Topic>
                    <Topic icon="savedCopy" title="Saved copies">
                        A copy holds the report, your typed details and the
                        full-size photos. It has no password, so anyone who has
                        the file can read it. A photo that may show a document
                        stays behind if you left it out of the report.
                    </Topic>
                    <Topic icon="delete" title="Deleting">
                        A record stays until you delete it. That also removes
                        its photos, report and unsaved changes. Removing the app
                        deletes everything. Copies that you saved elsewhere
                        stay.
                    </Topic>
                </ListCard>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.lg, paddingTop: GUTTER },
    topic: {
        flexDirection: 'row',
        gap: SPACING.md,
        paddingVertical: SPACING.lg,
    },
    text: { flex: 1, gap: SPACING.xs },
});
