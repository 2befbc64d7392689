import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMPTY_PROFILE, PROFILE_TITLE } from '../../lib/domain/profile';
import { SETTINGS_LABELS } from '../../lib/domain/settings';
import { formatCount, joinNonEmpty } from '../../lib/domain/text-format';
import {
    useActions,
    useAppStore,
    useRecords,
} from '../../lib/store/store-context';
import { ListCard } from '../design-system/card';
import { ConfirmationSheet } from '../design-system/confirmation-sheet';
import { ListRow } from '../design-system/list-row';
import { Screen, ScreenScrollView } from '../design-system/screen';
import { Section } from '../design-system/section';
import { Text } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { ScreenHeader } from '../navigation/screen-header';
import { OpenCopySheet } from '../records/open-copy-sheet';
import { useOpenCopy } from '../records/use-open-copy';
import { AboutCard } from './about-card';

function describeProfile({ vehicleMake, vehicleModel, plate }) {
    const vehicle = joinNonEmpty([vehicleMake, vehicleModel], ' ');

    return joinNonEmpty([vehicle, plate]) || 'Filled into every new record';
}

function countRecordsAndPhotos(records) {
    const photoCount = records.flatMap((record) => record.photos).length;

    return [
        formatCount(records.length, 'record'),
        formatCount(photoCount, 'photo'),
    ];
}

function DeletePracticeRow({ onPress }) {
    const isLoading = useAppStore((state) => state.loadStatus === 'loading');
    const records = useRecords({ isPractice: true });
    const counts = countRecordsAndPhotos(records);
    const canDelete = !isLoading && records.length > 0;
    const lockedSubtitle = isLoading
        ? 'Loading records'
        : 'No practice records';

    return (
        <ListRow
            icon="delete"
            tone={canDelete ? 'danger' : 'muted'}
            title="Delete all practice records"
            subtitle={canDelete ? joinNonEmpty(counts) : lockedSubtitle}
            hasChevron={false}
            isLocked={!canDelete}
            onPress={() => onPress(counts)}
        />
    );
}

function DeletePracticeSheet({ counts, onClose }) {
    const { deletePracticeRecords } = useActions();

    async function handleConfirm() {
        await deletePracticeRecords();
        onClose();
    }

    return (
        <ConfirmationSheet
            title="Delete all practice records?"
            message={`${counts.join(' and ')} will be removed from this phone for good. Real records stay as they are.`}
            confirmLabel="Delete practice records"
            onConfirm={handleConfirm}
            onCancel={onClose}
        />
    );
}

export function SettingsScreen({ navigation }) {
    const profile = useAppStore((state) => state.profile);
    const { emergencyNumber } = useAppStore((state) => state.settings);
    const [countsToDelete, setCountsToDelete] = useState(null);
    const copyOpening = useOpenCopy();

    function renderSheet() {
        if (copyOpening.state) {
            return <OpenCopySheet {...copyOpening} />;
        }

        return (
            countsToDelete && (
                <DeletePracticeSheet
                    counts={countsToDelete}
                    onClose={() => setCountsToDelete(null)}
                />
            )
        );
    }

    return (
        <Screen sheet={renderSheet()}>
            <ScreenHeader title="Settings" />
            <ScreenScrollView style={styles.content}>
                <Section title="Be ready">
                    <ListCard>
                        <ListRow
                            icon="car"
                            title={PROFILE_TITLE}
                            subtitle={describeProfile(profile ?? EMPTY_PROFILE)}
                            onPress={() => navigation.navigate('Profile')}
                        />
                        <ListRow
                            icon="phone"
                            title={SETTINGS_LABELS.emergencyNumber}
                            subtitle="Opened by the call button"
                            value={emergencyNumber}
                            onPress={() =>
                                navigation.navigate('EmergencyNumber')
                            }
                        />
                    </ListCard>
                </Section>
                <Section title="Changing phones">
                    <ListCard>
                        <Text variant="small" tone="muted" style={styles.note}>
                            Records are left out of this phone&apos;s backups.
                            Before you change phones, open each record and tap
                            &quot;Save a copy&quot;.
                        </Text>
                        <ListRow
                            icon="openCopy"
                            title="Open a saved copy"
                            subtitle="Add a record from a file"
                            onPress={copyOpening.openCopy}
                        />
                    </ListCard>
                </Section>
                <Section title="Practice">
                    <ListCard>
                        <DeletePracticeRow onPress={setCountsToDelete} />
                    </ListCard>
                </Section>
                <Section title="About">
                    <View style={styles.cards}>
                        <AboutCard />
                        <ListCard>
                            <ListRow
                                icon="lock"
                                title="Privacy"
                                subtitle="What is kept, and what can leave"
                                onPress={() => navigation.navigate('Privacy')}
                            />
                        </ListCard>
                    </View>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    cards: { gap: SPACING.sm },
    content: { gap: SPACING.xs, paddingTop: SPACING.sm },
    note: { paddingVertical: SPACING.md },
});
