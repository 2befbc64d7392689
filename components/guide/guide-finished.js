import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getCameraPhotos } from '../../lib/domain/photos';
import { LateFailureNotice } from '../camera/capture-notices';
import { Button, LinkButton } from '../design-system/button';
import { ListCard } from '../design-system/card';
import { ActionBar, Screen, ScreenScrollView } from '../design-system/screen';
import { Section } from '../design-system/section';
import { LimitedFontScale } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { SceneActions } from '../help/scene-actions';
import { useEmergencyCall } from '../help/use-emergency-call';
import { PracticeBadge } from '../navigation/practice-marks';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { ImportRow } from '../photos/import-row';
import { ImportSheet } from '../photos/import-sheet';
import { DeleteRecordSheet } from '../records/delete-record-sheet';
import { UnsavedProgressNotice } from '../records/storage-notices';
import { FinishedSummary } from './finished-summary';

export function GuideFinished() {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const record = useRecord();
    const openScreen = useOpenRecordScreen();
    const call = useEmergencyCall();
    const [isDeleting, setIsDeleting] = useState(false);
    const [isImporting, setIsImporting] = useState(false);

    function openHome() {
        navigation.popTo('Home');
    }

    const deleteSheet = isDeleting && (
        <DeleteRecordSheet
            record={record}
            onDeleted={openHome}
            onCancel={() => setIsDeleting(false)}
        />
    );
    const importSheet = isImporting && (
        <ImportSheet onClose={() => setIsImporting(false)} />
    );

    return (
        <Screen sheet={deleteSheet || importSheet || call.practiceSheet}>
            <View
                style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
            >
                {record.isPractice && (
                    <LimitedFontScale>
                        <PracticeBadge />
                        <LinkButton
                            label="Delete this practice run"
                            tone="danger"
                            onPress={() => setIsDeleting(true)}
                        />
                    </LimitedFontScale>
                )}
            </View>
            <ScreenScrollView>
                <UnsavedProgressNotice />
                <LateFailureNotice />
                <FinishedSummary />
                {getCameraPhotos(record.photos).length === 0 && (
                    <View style={styles.importCard}>
                        <ListCard>
                            <ImportRow onPress={() => setIsImporting(true)} />
                        </ListCard>
                    </View>
                )}
                <Section title="While you are still here">
                    <SceneActions call={call} onOpenScreen={openScreen} />
                </Section>
            </ScreenScrollView>
            <ActionBar>
                <Button label="Done for now" size="large" onPress={openHome} />
                <Button
                    label="Add details now"
                    variant="secondary"
                    size="large"
                    onPress={() =>
                        navigation.replace('RecordDetail', {
                            recordId: record.id,
                        })
                    }
                />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: GUTTER,
    },
    importCard: { marginTop: SPACING.sm },
});
