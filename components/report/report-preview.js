import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { getArchivePhotos } from '../../lib/domain/photos';
import { formatCount } from '../../lib/domain/text-format';
import { useServices } from '../../lib/store/services-context';
import { Button, LinkButton } from '../design-system/button';
import { ButtonRow } from '../design-system/button-row';
import { Notice } from '../design-system/notice';
import { PrivacyNote } from '../design-system/privacy-note';
import { ActionBar, Screen, useIsShortScreen } from '../design-system/screen';
import { StateMessage } from '../design-system/state-message';
import { LimitedFontScale } from '../design-system/text';
import { SPACING } from '../design-system/theme';
import { useAnnouncement } from '../design-system/use-announcement';
import { createStylesHook } from '../design-system/use-theme';
import { useRecord } from '../navigation/record-scope';
import { ScreenHeader } from '../navigation/screen-header';
import { ArchiveSheet } from './archive-sheet';
import { LostPhotosNotice } from './lost-photos-notice';
import {
    formatFileSize,
    REPORT_TITLE,
    SHARE_FAILURE_TITLE,
} from './report-labels';
import { useSystemDialog } from './use-system-dialog';

function ReportPages({ pdfPath }) {
    const { fileStorage, PdfViewer } = useServices();
    const [hasFailed, setHasFailed] = useState(false);

    // Android's viewer reloads whenever one of its props changes.
    const handleError = useCallback(() => setHasFailed(true), []);

    if (hasFailed) {
        return (
            <StateMessage
                icon="report"
                title="No preview available"
                message="The report is ready to share or print."
            />
        );
    }

    return (
        <PdfViewer uri={fileStorage.getUri(pdfPath)} onError={handleError} />
    );
}

export function ReportPreview() {
    const styles = useStyles();
    const { printer, sharing } = useServices();
    const record = useRecord();
    const isShortScreen = useIsShortScreen();
    const [isArchiveSheetOpen, setIsArchiveSheetOpen] = useState(false);
    const print = useSystemDialog(() => printer.printFile(record.pdfPath));
    const share = useSystemDialog(() =>
        sharing.shareFile(record.pdfPath, 'application/pdf'),
    );
    const isLocked = print.isRunning || share.isRunning;
    const { pageCount, byteCount } = record.pdfSummary;
    const hasArchivePhotos =
        getArchivePhotos(record, { includesExtraPhotos: true }).length > 0;

    useAnnouncement('Report ready');

    return (
        <Screen
            sheet={
                isArchiveSheetOpen && (
                    <ArchiveSheet
                        onClose={() => setIsArchiveSheetOpen(false)}
                    />
                )
            }
        >
            <ScreenHeader
                title={REPORT_TITLE}
                subtitle={`${formatCount(pageCount, 'page')} · ${formatFileSize(byteCount)}`}
            />
            <View style={styles.pages}>
                <ReportPages pdfPath={record.pdfPath} />
            </View>
            <ActionBar>
                <LimitedFontScale>
                    <LostPhotosNotice />
                    {print.error && (
                        <Notice title="Printing did not start. Try again." />
                    )}
                    {share.error && <Notice title={SHARE_FAILURE_TITLE} />}
                </LimitedFontScale>
                <View>
                    <ButtonRow>
                        <Button
                            label="Print"
                            icon="print"
                            variant="secondary"
                            isLocked={isLocked}
                            onPress={print.runAction}
                        />
                        <Button
                            label="Share"
                            icon="share"
                            isLocked={isLocked}
                            onPress={share.runAction}
                        />
                    </ButtonRow>
                    {hasArchivePhotos && (
                        <LinkButton
                            label="Share full-size photos"
                            isLocked={isLocked}
                            style={styles.archiveButton}
                            onPress={() => setIsArchiveSheetOpen(true)}
                        />
                    )}
                </View>
                {!isShortScreen && (
                    <PrivacyNote>
                        Nothing leaves this phone until you share it.
                    </PrivacyNote>
                )}
            </ActionBar>
        </Screen>
    );
}

const useStyles = createStylesHook((colors) => ({
    pages: { flex: 1, backgroundColor: colors.surfaceMuted },
    archiveButton: { marginBottom: -SPACING.sm },
}));
