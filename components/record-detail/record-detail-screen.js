import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, getAccidentLocalTime } from '../../lib/domain/local-time';
import { formatCount } from '../../lib/domain/text-format';
import { useActions } from '../../lib/store/store-context';
import { Button, LinkButton } from '../design-system/button';
import { ActionBar, Screen, ScreenScrollView } from '../design-system/screen';
import { GUTTER, SPACING } from '../design-system/theme';
import { useOpenRecordScreen, useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import { useGoBack } from '../navigation/use-go-back';
import { ImportSheet } from '../photos/import-sheet';
import { DeleteRecordSheet } from '../records/delete-record-sheet';
import { DraftList } from '../records/draft-list';
import { StatusBadge } from '../records/status-badge';
import { SaveCopySection } from '../saved-copy/save-copy-section';
import { SaveCopySheet } from '../saved-copy/save-copy-sheet';
import { AccidentTimeCard } from './accident-time-card';
import { AddMoreSection } from './add-more-section';
import { CompletionPrompt } from './completion-prompt';
import {
    ClaimSection,
    LocationSection,
    MyVehicleSection,
    NotesSection,
    OtherPartySections,
    PoliceSection,
    SafetySection,
} from './detail-sections';
import {
    PartiesSection,
    PeopleSection,
    WitnessesSection,
} from './list-sections';
import { LostDetailsNotice } from './lost-details-notice';
import { PhotosSection } from './photos-section';
import { WhatHappenedSection } from './what-happened-section';

export function RecordDetailScreen() {
    const record = useRecord();
    const openScreen = useOpenRecordScreen();
    const goBack = useGoBack();
    const { scheduleReportCopies } = useActions();
    const [openSheet, setOpenSheet] = useState(null);
    const date = formatDate(getAccidentLocalTime(record));

    // A restored record has no copies yet, and a process death can interrupt them.
    useEffect(() => {
        scheduleReportCopies(record.id);
    }, [record.id, scheduleReportCopies]);

    function closeSheet() {
        setOpenSheet(null);
    }

    const sheets = {
        delete: (
            <DeleteRecordSheet
                record={record}
                onDeleted={goBack}
                onCancel={closeSheet}
            />
        ),
        import: <ImportSheet onClose={closeSheet} />,
        saveCopy: <SaveCopySheet key={record.revision} onClose={closeSheet} />,
    };

    return (
        <Screen sheet={sheets[openSheet]}>
            <ScreenHeader
                title="Accident record"
                subtitle={`${date} · ${formatCount(record.photos.length, 'photo')}`}
                accessory={<StatusBadge record={record} />}
            />
            <ScreenScrollView style={styles.content}>
                <LostDetailsNotice />
                <AccidentTimeCard />
                <DraftList rowStyle={styles.draftRow} />
                <CompletionPrompt />
                <SafetySection safety={record.safety} />
                <PhotosSection onImport={() => setOpenSheet('import')} />
                <WhatHappenedSection />
                <OtherPartySections record={record} />
                <PartiesSection parties={record.additionalParties} />
                <WitnessesSection witnesses={record.witnesses} />
                <PeopleSection record={record} />
                <PoliceSection police={record.police} />
                <ClaimSection claim={record.claim} />
                <LocationSection locationText={record.locationText} />
                <NotesSection notes={record.notes} />
                <MyVehicleSection myDetails={record.myDetails} />
                <AddMoreSection />
                <SaveCopySection onSaveCopy={() => setOpenSheet('saveCopy')} />
                <LinkButton
                    label="Delete record"
                    icon="delete"
                    tone="danger"
                    style={styles.deleteButton}
                    onPress={() => setOpenSheet('delete')}
                />
            </ScreenScrollView>
            <ActionBar>
                <Button
                    label="Preview report"
                    icon="report"
                    onPress={() => openScreen('Report')}
                />
            </ActionBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.xs, paddingTop: GUTTER, paddingBottom: GUTTER },
    draftRow: { marginTop: SPACING.sm },
    deleteButton: { marginTop: SPACING.xl },
});
