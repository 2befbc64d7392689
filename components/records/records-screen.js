import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../lib/domain/text-format';
import {
    useActions,
    useAppStore,
    useRecords,
} from '../../lib/store/store-context';
import { Button, LinkButton } from '../design-system/button';
import { Screen } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { GUTTER, SPACING } from '../design-system/theme';
import { LoadingIndicator } from '../forms/loading-indicator';
import { openGuide } from '../navigation/open-guide';
import { ScreenHeader } from '../navigation/screen-header';
import { DeleteRecordSheet } from './delete-record-sheet';
import { OpenCopySheet } from './open-copy-sheet';
import { RecordList } from './record-list';
import { UnreadableRecordsNotice } from './storage-notices';
import { DeleteUnrecoverableSheet } from './unrecoverable-record';
import { useOpenCopy } from './use-open-copy';

function EmptyRecords({ navigation, onOpenCopy }) {
    const { startRecord } = useActions();

    return (
        <StateMessage
            icon="report"
            title="No records yet"
            message="A practice run shows you how it works."
        >
            <Button
                label="Practice run"
                icon="practice"
                variant="secondary"
                onPress={() =>
                    openGuide(navigation, startRecord({ isPractice: true }))
                }
            />
            <LinkButton
                label="Open a saved copy"
                icon="openCopy"
                onPress={onOpenCopy}
            />
        </StateMessage>
    );
}

export function RecordsScreen({ navigation }) {
    const loadStatus = useAppStore((state) => state.loadStatus);
    const realRecords = useRecords({ isPractice: false });
    const practiceRecords = useRecords({ isPractice: true });
    const unrecoverableRecords = useAppStore(
        (state) => state.unrecoverableRecords,
    );
    const [recordToDelete, setRecordToDelete] = useState(null);
    const [entryToDelete, setEntryToDelete] = useState(null);
    const copyOpening = useOpenCopy();
    const recordCount =
        realRecords.length +
        practiceRecords.length +
        unrecoverableRecords.length;

    function renderSheet() {
        if (copyOpening.state) {
            return <OpenCopySheet {...copyOpening} />;
        }

        if (entryToDelete) {
            return (
                <DeleteUnrecoverableSheet
                    entry={entryToDelete}
                    onClose={() => setEntryToDelete(null)}
                />
            );
        }

        return (
            recordToDelete && (
                <DeleteRecordSheet
                    record={recordToDelete}
                    onDeleted={() => setRecordToDelete(null)}
                    onCancel={() => setRecordToDelete(null)}
                />
            )
        );
    }

    function renderContent() {
        const notice = (
            <View style={styles.notice}>
                <UnreadableRecordsNotice />
            </View>
        );

        if (loadStatus === 'loading') {
            return <LoadingIndicator label="Loading records" />;
        }

        if (recordCount === 0) {
            return loadStatus === 'failed' ? (
                notice
            ) : (
                <EmptyRecords
                    navigation={navigation}
                    onOpenCopy={copyOpening.openCopy}
                />
            );
        }

        return (
            <RecordList
                header={notice}
                realRecords={realRecords}
                practiceRecords={practiceRecords}
                unrecoverableRecords={unrecoverableRecords}
                onDelete={setRecordToDelete}
                onDeleteUnrecoverable={setEntryToDelete}
            />
        );
    }

    return (
        <Screen sheet={renderSheet()}>
            <ScreenHeader
                title="Records"
                subtitle={
                    loadStatus === 'loaded' &&
                    recordCount > 0 &&
                    `${formatCount(recordCount, 'record')} · on this phone`
                }
            />
            {renderContent()}
        </Screen>
    );
}

const styles = StyleSheet.create({
    notice: {
        gap: SPACING.sm,
        paddingTop: SPACING.sm,
        paddingHorizontal: GUTTER,
    },
});
